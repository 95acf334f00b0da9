import { connectSlack, createSlackTeam } from "@ringnote/dev/seed/connectSlack";
import { readMember } from "@ringnote/functions/core/documents";
import { confirmDialog } from "../support/accountScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getVisibleText, pressRow } from "../support/locators";
import { answerSlackConsent, openChatPage, sendCommand } from "../support/slackScreens";

test("an admin adds Slack from Team, and the bot answers a rep", async ({
  server,
  phone,
  page,
  browser,
  team,
}) => {
  const slack = createSlackTeam(server, team);
  await phone.signIn(team.admin, { path: "team" });

  await pressRow(page, "Slack");
  await answerSlackConsent(page, "Allow");
  await expect(getVisibleText(page, "5 of 5 members linked")).toBeVisible();

  const chatPage = await browser.newPage();
  await openChatPage(chatPage, slack.chatPageUrl);
  await sendCommand(chatPage, "report 7");
  await expect(chatPage.getByText("Your report, last 7 days")).toBeVisible();
  await chatPage.close();
});

test("an admin chooses a member's Slack user", async ({ server, phone, page, team }) => {
  const slack = await connectSlack(server, team);
  await phone.signIn(team.admin, { path: "team/slack" });

  await pressRow(page, team.rep.displayName);
  await pressRow(page, "Noor Haddad");

  await expect(getVisibleText(page, "Slack user updated")).toBeVisible();
  expect(await readMember(server.context, team.rep.id)).toMatchObject({
    chatUserId: slack.userIds.outsider,
  });
});

test("an admin disconnects Slack", async ({ server, phone, page, team }) => {
  const slack = await connectSlack(server, team);
  await phone.signIn(team.admin, { path: "team/slack" });

  await pressRow(page, "Disconnect Slack");
  await confirmDialog(page, "Disconnect");

  await expect(getVisibleText(page, "Slack is disconnected")).toBeVisible();
  await expect(getButton(page, "Add to Slack")).toBeVisible();
  expect(slack.state.installation).toBeNull();
});
