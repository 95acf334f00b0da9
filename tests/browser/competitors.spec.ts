import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import type { Member } from "@ringnote/domains/accounts/member";
import { getMentionCollection } from "@ringnote/functions/features/signals/mentionStore";
import { expect, test, type BrowserServer } from "../support/browserFixtures";
import { getButton, getTextField } from "../support/locators";
import { storeMessage, type MessageFields } from "../support/storeMessage";

/** Stores a message with one mention, and waits until the trigger has counted it. */
const receiveMention = async (
  server: BrowserServer,
  member: Member,
  text: string,
  fields?: MessageFields,
) => {
  const { id } = await storeMessage(server.context, member, text, fields);
  const mentions = getMentionCollection(server.context, member.workspaceId).where(
    "interactionId",
    "==",
    id,
  );
  await expect.poll(async () => (await mentions.get()).size).toBe(1);
};

test("marking an account's quote wrong corrects the ranking", async ({
  server,
  team,
  phone,
  page,
}) => {
  await seedCompetitors(server, team);
  await receiveMention(server, team.rep, "Brightpath quoted 15% less.");
  await receiveMention(server, team.secondRep, "We left Brightpath.", { customer: "mei" });
  await phone.signIn(team.manager, { path: "competitors" });
  await page.getByRole("button", { name: /^Brightpath · 2/ }).click();

  await getButton(page, "Halden Foods · 1").click();
  await getButton(page, "Actions for the quote from Halden Foods").click();
  await page.getByRole("button", { name: /^Mark wrong/ }).click();
  await getButton(page, "Back to Brightpath").click();
  await expect(page.getByTestId("quote-row")).toHaveText([/Brightpath quoted 15% less/]);

  await getButton(page, "Back").click();
  await expect(page.getByRole("button", { name: /^Brightpath · 1/ })).toBeVisible();
});

test("the shared CSV keeps a name that looks like a formula as text", async ({
  server,
  team,
  phone,
  page,
}) => {
  await seedCompetitors(server, team);
  await receiveMention(server, team.rep, "Corvane is cheaper.", { matchedRecordName: "=SUM(A1)" });
  await phone.signIn(team.rep, { path: "competitors/corvane" });

  await getButton(page, "Share as CSV").click();

  await expect
    .poll(async () => (await phone.device.getOutput()).sharedFiles[0]?.content)
    .toContain(
      `Corvane,Customer,Email,Larkfield Logistics,"'=SUM(A1)",,Sam Rivera,Corvane is cheaper.`,
    );
});

test("an admin adds a competitor with aliases and merges it", async ({
  server,
  team,
  phone,
  page,
}) => {
  await seedCompetitors(server, team);
  await phone.signIn(team.admin, { path: "team/competitors" });
  await getButton(page, "Add competitor").click();
  await getTextField(page, "Name").fill(" Veltrix ");
  await getTextField(page, "Other names").fill("VX Cloud,, veltrix");
  await getButton(page, "Save").click();

  await page.getByText("Also VX Cloud", { exact: true }).click();
  await page.getByText("Merge into another competitor").click();
  await page.getByRole("radio", { name: "Corvane" }).click();
  await getButton(page, "Merge").click();

  await expect(page.getByText("Also Veltrix, VX Cloud")).toBeVisible();
});
