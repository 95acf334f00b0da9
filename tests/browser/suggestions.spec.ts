import { expect, test } from "../support/browserFixtures";
import { ERIN, getSuggestionCard, importThreads } from "../support/suggestionScreens";

test.beforeEach(({ server, team, crm: _crm }) => importThreads(server, team.rep, [ERIN]));

test("an edited suggestion becomes a lead with the earlier emails", async ({
  phone,
  team,
  crm,
}) => {
  const { page } = phone;
  await phone.signIn(team.rep, { path: "more" });
  await page.getByRole("button", { name: /Suggestions.*1 to review/ }).click();

  await page.getByRole("button", { name: "Edit Erin Walsh" }).click();
  await page.getByLabel("Company").fill("Cobalt Marine");
  await page.getByRole("button", { name: "Save and approve" }).click();

  await expect(page.getByText("Nothing to review")).toBeVisible();
  const lead = crm.org.listRecords("Lead").at(-1)!;
  expect(lead).toMatchObject({ Name: "Erin Walsh", Company: "Cobalt Marine" });
  await expect
    .poll(() => crm.org.listRecords("Task").map(({ WhoId }) => WhoId))
    .toEqual([lead.Id, lead.Id]);
});

test("a dismissal can be undone", async ({ phone, team }) => {
  const { page } = phone;
  await phone.signIn(team.rep, { path: "suggestions" });

  await page.getByRole("button", { name: "Dismiss Erin Walsh" }).click();
  await expect(page.getByText("Nothing to review")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();

  await expect(getSuggestionCard(page, "Erin Walsh")).toBeVisible();
});
