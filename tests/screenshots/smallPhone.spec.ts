import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import { seedCrmHistory } from "@ringnote/dev/seed/seedHistory";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getMemberCollection } from "@ringnote/functions/core/documents";
import { captureWithText } from "../support/accountScreens";
import { getActivityRow } from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getVisibleText, pressRow } from "../support/locators";
import { importThreads } from "../support/suggestionScreens";
import { storeMessage } from "../support/storeMessage";
import { LONG_COMPANY, LONG_NAME } from "./longNames";
import { scaleText } from "./scaleText";
import { storeLedgers } from "./storeLedgers";

const { priya } = CUSTOMERS;
const EMAIL_TEXT = "Unless you match the price of Brightpath, we won’t renew in March.";

test.use({ viewport: { width: 360, height: 740 } });

for (const [directory, textScale] of [
  ["narrow", 1],
  ["large-text", 1.3],
] as const) {
  test(`60-character names at 360 points and a text scale of ${textScale}`, async ({
    server,
    team,
    crm,
    phone,
    page,
  }) => {
    const openPath = async (path: string) => {
      await phone.launch({ path });
      await scaleText(page, textScale);
    };
    const capture = (text: string, name: string) =>
      captureWithText(phone, text, `${directory}/${name}`);

    const [FirstName, ...lastNames] = LONG_NAME.split(" ");
    crm.org.updateRecord(crm.recordIds.priya, { FirstName, LastName: lastNames.join(" ") });
    crm.org.updateRecord(crm.accountIds.larkfield, { Name: LONG_COMPANY });
    crm.org.updateRecord(crm.opportunityIds.larkfield, { Name: LONG_COMPANY });
    await getMemberCollection(server.context)
      .doc(team.rep.id)
      .update({ displayName: LONG_NAME, role: "admin" });
    await seedCompetitors(server, team);
    await storeLedgers(server, team, await seedCrmHistory(server, team, crm));
    await storeMessage(server.context, team.rep, EMAIL_TEXT, {
      matchedRecordId: crm.recordIds.priya,
      recordIds: [crm.recordIds.priya],
      matchedRecordName: LONG_NAME,
      matchedCompany: LONG_COMPANY,
      accountId: crm.accountIds.larkfield,
    });
    server.fakes.google.calendar.createMeeting({
      title: `Renewal with ${LONG_COMPANY}`,
      organizer: toFakePerson(team.rep),
      attendees: [{ email: priya.email, name: LONG_NAME }],
      time: createTimedRange(Date.now() + 40 * MINUTE_MS, 45),
      conferenceUrl: "https://meet.fernhill.example/sales",
    });
    await importThreads(server, team.rep, [
      { name: LONG_NAME, address: "max@shipping-partners.example" },
    ]);
    await connectAccount(server, team.rep, "google");

    await phone.launch();
    await scaleText(page, textScale);
    await capture("Welcome to Ringnote", "sign-in");
    await phone.signIn(team.rep);
    await scaleText(page, textScale);
    await expect(getActivityRow(page, LONG_NAME).first()).toBeVisible();
    await phone.device.addCall({ phoneNumber: priya.phone, durationSec: 720 });
    await capture("Later", "post-call");
    await getButton(page, "Later").click();
    await capture("needs a summary", "activity");
    await getActivityRow(page, "Needs a summary").click();
    await capture("Save & log", "call");
    await openPath("log");
    await capture("Who with", "log-call");
    await openPath(`records/${crm.recordIds.priya}`);
    await capture("Open opportunities", "record");

    await openPath("briefing");
    await capture("closes", "briefing");
    await getButton(page, "Open brief").click();
    await capture("Attendees", "brief");

    await openPath("alerts");
    await capture("Termination risk", "alerts");
    await getVisibleText(page, "Termination risk").first().click();
    await capture("Confidence", "alert");

    await openPath("reports");
    await capture("Needs attention", "reports");
    for (const [title, name] of [
      ["Activities per day", "reports-activity"],
      ["Median response time", "reports-responses"],
    ] as const) {
      await page
        .getByRole("heading", { name: title })
        .evaluate((heading) => heading.scrollIntoView());
      await capture(title, name);
    }
    await getButton(page, "See all · Pipeline by stage").click();
    await capture("in total", "report-list");
    await openPath("competitors/brightpath");
    await capture("What customers said", "competitor");

    await openPath("more");
    await capture("Mailbox", "more");
    await pressRow(page, "Suggestions");
    await capture("Approve", "suggestions");
    await openPath("team");
    await capture("5 members", "team");
    await openPath("settings");
    await capture("Time zone", "settings");
  });
}
