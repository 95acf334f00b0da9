import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import { connectSalesforce } from "@ringnote/dev/seed/connectSalesforce";
import { createTeam } from "@ringnote/dev/seed/createTeam";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { seedMeetings } from "@ringnote/dev/seed/meetings";
import { seedCrmHistory, storeInteractions } from "@ringnote/dev/seed/seedHistory";
import { seedMailboxes } from "@ringnote/dev/seed/seedMailboxes";
import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { captureWithText } from "../support/accountScreens";
import { getActivityRow } from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getTextField, getVisibleText } from "../support/locators";
import { seedMentions } from "./seedMentions";
import { storeLedgers } from "./storeLedgers";

const LOCAL_HOUR = 14;
const SUMMARY =
  "Wants 25 seats from March. Legal is reviewing the DPA. Send the revised quote by Friday.";
const { priya } = CUSTOMERS;

/** Returns a time zone in which it is `LOCAL_HOUR` now. The sign of an `Etc/GMT` offset is inverted. */
const getAfternoonTimezone = () => {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 35) % 24) - 11;
  return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
};

const timezone = getAfternoonTimezone();
test.use({ timezoneId: timezone });

test("the README's gallery", async ({ server, domain, phone, page, createPhone }) => {
  const team = await createTeam(server, { domain, timezone });
  const crm = await connectSalesforce(server, team);
  await seedCompetitors(server, team);
  const history = await seedCrmHistory(server, team, crm);
  await storeLedgers(server, team, history);
  await storeInteractions(
    server,
    team,
    history.filter(
      ({ source, startedAt }) => source === "device" && startedAt > Date.now() - 2 * HOUR_MS,
    ),
  );
  seedMeetings(server, team);
  await seedMailboxes(server, team);

  await phone.signIn(team.rep);
  await expect(getActivityRow(page, "Security review")).toContainText("Synced", {
    timeout: 120_000,
  });
  await phone.device.addCall({
    phoneNumber: priya.phone,
    durationSec: 7 * 60,
    startedAt: Date.now() - 7 * MINUTE_MS,
  });
  await getTextField(page, "Summary").fill(SUMMARY);
  await captureWithText(phone, "$48,000", "gallery/summary");
  await getButton(page, "Close").click({ position: { x: 10, y: 10 } });
  await phone.capture("gallery/activity");

  await getButton(page, "Add").click();
  await getButton(page, "Save & log").click();
  await expect(getActivityRow(page, "7 min").first()).toContainText("Synced");
  await expect(page.getByText("Saved.")).toBeHidden();
  await getActivityRow(page, "7 min").first().click();
  await captureWithText(phone, "Captured on this phone", "gallery/call");

  await phone.launch({ path: "briefing" });
  await expect(getVisibleText(page, "Ready to sign")).toBeVisible();
  await captureWithText(phone, "emailed", "gallery/briefing");
  await page.getByRole("tab", { name: "Alerts" }).click();
  await captureWithText(phone, "Acknowledge", "gallery/alerts");

  const managerPhone = await createPhone();
  await managerPhone.signIn(team.manager, { path: "reports" });
  await captureWithText(managerPhone, "Activities per day", "gallery/reports");
  await seedMentions(server, team, crm);
  await managerPhone.launch({ path: "competitors/brightpath?periodDays=30" });
  await expect(managerPhone.page.getByTestId("quote-row").first()).toBeVisible();
  await managerPhone.capture("gallery/competitor");
});
