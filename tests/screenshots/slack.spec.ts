import path from "node:path";
import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { connectSlack, createSlackTeam } from "@ringnote/dev/seed/connectSlack";
import { createMember } from "@ringnote/dev/seed/createTeam";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import { ROOT_DIRECTORY } from "@ringnote/dev/stack/directories";
import { getChatStatusOperation } from "@ringnote/domains/chat/operations";
import { DAY_MS, HOUR_MS } from "@ringnote/domains/shared/durations";
import { captureWithText, confirmDialog } from "../support/accountScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, pressRow } from "../support/locators";
import { answerSlackConsent, openChatPage, sendCommand } from "../support/slackScreens";
import { storeMessage } from "../support/storeMessage";
import { LONG_NAME } from "./longNames";

const MESSAGES = [
  {
    memberKey: "rep",
    customer: "priya",
    kind: "call",
    dayCount: 1,
    text: "Wants the revised quote by Friday. They are comparing us with Brightpath.",
  },
  {
    memberKey: "rep",
    customer: "priya",
    kind: "email",
    dayCount: 2,
    text: "We're ready to move forward and sign.",
  },
  {
    memberKey: "rep",
    customer: "tomas",
    kind: "email",
    dayCount: 40,
    text: "We are also evaluating Brightpath.",
  },
  {
    memberKey: "secondRep",
    customer: "henrik",
    kind: "email",
    dayCount: 4,
    text: "Corvane quoted us less.",
  },
] as const;

test("Slack in Team and Settings", async ({ server, phone, page, team, createPhone }) => {
  createSlackTeam(server, team);
  const unlinkedMember = await createMember(server, {
    workspaceId: team.workspaceId,
    role: "rep",
    displayName: LONG_NAME,
    email: `max@${team.domain}`,
  });
  await phone.signIn(team.admin, { path: "team" });
  await pressRow(page, "Slack");
  await captureWithText(phone, "Add to Slack", "slack/not-connected");
  await answerSlackConsent(page, "Cancel");
  await captureWithText(phone, "Access wasn’t allowed", "slack/denied");
  await answerSlackConsent(page, "Allow");
  await captureWithText(phone, "5 of 6 members linked", "slack/connected");
  await pressRow(page, team.rep.displayName);
  await captureWithText(phone, "Noor Haddad", "slack/user");
  await getButton(page, "Back").click();
  await pressRow(page, "Disconnect Slack");
  await captureWithText(phone, "stop for the whole team", "slack/disconnect");
  await confirmDialog(page, "Cancel");
  await getButton(page, "Back").click();
  await captureWithText(phone, "Signal detection", "slack/team");

  const repPhone = await createPhone();
  await repPhone.page.setViewportSize({ width: 360, height: 740 });
  await repPhone.signIn(unlinkedMember, { path: "settings/connections" });
  await captureWithText(repPhone, "Not linked", "slack/settings-not-linked");
});

test("a server without Slack", async ({ phone, page, team }) => {
  await page.route("**/api", (route) =>
    route.request().postData()?.includes(getChatStatusOperation.name)
      ? route.fulfill({ json: { result: { isConfigured: false, teamName: null } } })
      : route.fallback(),
  );
  await phone.signIn(team.admin, { path: "team/slack" });
  await captureWithText(phone, "Slack isn’t set up here", "slack/unavailable");
});

test("the bot's replies on the chat page", async ({ server, page, team, crm }) => {
  const slack = await connectSlack(server, team);
  await seedCompetitors(server, team);
  for (const { memberKey, customer, kind, dayCount, text } of MESSAGES) {
    const recordId = crm.recordIds[customer];
    const startedAt = Date.now() - dayCount * DAY_MS;
    await storeMessage(server.context, team[memberKey], text, {
      customer,
      kind,
      startedAt,
      matchedRecordId: recordId,
      recordIds: [recordId],
    });
  }
  server.fakes.google.calendar.createMeeting({
    title: "Contract walkthrough",
    organizer: toFakePerson(team.rep),
    attendees: [CUSTOMERS.priya, CUSTOMERS.owen],
    time: createTimedRange(Math.ceil(Date.now() / HOUR_MS + 1) * HOUR_MS, 45),
    timeZone: team.rep.timezone,
  });
  await connectAccount(server, team.rep, "google", "allow_calendar");
  const capture = async (expectedText: string, name: string) => {
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, `screenshots/slack/chat-${name}.png`),
    });
  };
  await page.setViewportSize({ width: 1000, height: 760 });

  await openChatPage(page, slack.chatPageUrl);
  await sendCommand(page, "brief Larkfield");
  await capture("Several people match", "help");
  await getButton(page, "Brief me").last().click();
  await capture("Last interactions", "brief");
  await sendCommand(page, "add lead Priya Raman at Larkfield, priya.raman@larkfield.example");
  await getButton(page, "Add lead").click();
  await capture("may already be in Salesforce", "form");
  await getButton(page, "Cancel").click();
  await server.runSchedule();
  await sendCommand(page, "brief");
  await capture("Who you’re meeting", "meeting");

  await page.getByRole("link", { name: "Marcus Bell" }).click();
  await sendCommand(page, "competitors 90");
  await expect(page.getByText("Competitor mentions")).toBeVisible();
  await sendCommand(page, "report");
  await page.setViewportSize({ width: 1000, height: 1000 });
  await capture("Team report", "report");
});
