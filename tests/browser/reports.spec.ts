import type { Team } from "@ringnote/dev/seed/createTeam";
import { removeMemberOperation } from "@ringnote/domains/accounts/operations";
import { getReportOperation } from "@ringnote/domains/reports/operations";
import { DAY_MS, HOUR_MS } from "@ringnote/domains/shared/durations";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import { expect, test, type BrowserServer } from "../support/browserFixtures";
import { buildLoggedInteraction } from "../support/buildLoggedInteraction";
import type { Phone } from "../support/createPhoneDriver";
import { getButton, getChoice } from "../support/locators";

/** Stores two calls of Sam and one of Ingrid, and waits until reports count them. */
const storeCalls = async (server: BrowserServer, team: Team) => {
  for (const member of [team.rep, team.rep, team.secondRep]) {
    const call = buildLoggedInteraction(member, { startedAt: Date.now() - HOUR_MS });
    await getInteractionCollection(server.context, team.workspaceId).doc(call.id).set(call);
  }
  const readReport = () =>
    server.call(getReportOperation, team.manager, { periodDays: 7, memberId: null });
  await expect.poll(async () => (await readReport()).activity.count).toBe(3);
};

const openTab = ({ page }: Phone, name: string) => page.getByRole("tab", { name }).click();

const getActivityCount = ({ page }: Phone, count: number) =>
  page.getByRole("button", { name: `Activities · ${count} ·` });

test("acceptance check 9: an opportunity idle for 15 days raises an alert, and Snooze hides it for a day", async ({
  team,
  crm: _crm,
  phone,
}) => {
  const { page } = phone;
  const card = page.getByTestId("alert-card").filter({ hasText: "Tessel pilot" });
  await phone.signIn(team.rep);
  await openTab(phone, "Alerts");
  await expect(card).toContainText("Opportunity at risk");
  await expect(card).toContainText(/No activity for 1[45] days/);

  await card.getByRole("button", { name: "Snooze 1 day" }).click();
  await expect(page.getByText("All clear")).toBeVisible();

  const snoozedAt = Date.now();
  await page.clock.setSystemTime(snoozedAt + DAY_MS - HOUR_MS);
  await phone.launch({ path: "alerts" });
  await expect(page.getByText("All clear")).toBeVisible();

  await page.clock.setSystemTime(snoozedAt + DAY_MS + HOUR_MS);
  await phone.launch({ path: "alerts" });
  await expect(card).toBeVisible();
});

test("an at-risk alert opens its opportunity in Salesforce", async ({ team, crm, phone, page }) => {
  await phone.signIn(team.rep, { path: "alerts" });

  await page.getByText("Tessel pilot").click();
  await page.getByRole("button", { name: "Open in Salesforce" }).click();

  const { openedUrls } = await phone.device.getOutput();
  expect(openedUrls).toEqual([expect.stringContaining(`/${crm.opportunityIds.tessel}`)]);
});

test("acceptance check 10: a rep sees only their own figures, and a manager sees each rep", async ({
  server,
  team,
  phone,
  createPhone,
}) => {
  await storeCalls(server, team);

  await phone.signIn(team.rep);
  await openTab(phone, "Reports");
  await expect(getActivityCount(phone, 2)).toBeVisible();
  await expect(phone.page.getByText(/Ingrid Sollis|Whole team/)).toHaveCount(0);

  const managerPhone = await createPhone();
  await managerPhone.signIn(team.manager);
  await openTab(managerPhone, "Reports");
  await expect(getActivityCount(managerPhone, 3)).toBeVisible();
  await expect(managerPhone.page.getByRole("button", { name: "Sam Rivera · 2 ·" })).toBeVisible();
  await expect(
    managerPhone.page.getByRole("button", { name: "Ingrid Sollis · 1 ·" }),
  ).toBeVisible();
});

test("the member filter returns to the whole team when that member is removed", async ({
  server,
  team,
  phone,
  page,
}) => {
  await storeCalls(server, team);
  await phone.signIn(team.manager, { path: "reports" });
  await getButton(page, "Whole team").click();
  await getChoice(page, team.thirdRep.displayName).click();
  await expect(page.getByText("Nothing to report yet")).toBeVisible();

  await server.call(removeMemberOperation, team.admin, { memberId: team.thirdRep.id });

  await expect(getActivityCount(phone, 3)).toBeVisible();
});

test("a figure opens the rows behind it, which share as CSV", async ({ server, team, phone }) => {
  await storeCalls(server, team);
  await phone.signIn(team.rep);
  await openTab(phone, "Reports");

  await getActivityCount(phone, 2).click();
  await expect(phone.page.getByText("2 in total")).toBeVisible();
  await phone.page.getByRole("button", { name: "Share as CSV" }).click();

  const [file] = (await phone.device.getOutput()).sharedFiles;
  expect(file?.content.match(/^Priya Raman,Larkfield Logistics,Sam Rivera,/gm)).toHaveLength(2);
});

test("the last report opens offline after a restart, with its age", async ({
  server,
  team,
  phone,
}) => {
  await storeCalls(server, team);
  await phone.signIn(team.rep);
  await openTab(phone, "Reports");
  await expect(getActivityCount(phone, 2)).toBeVisible();

  await phone.launch({ path: "reports", isOnline: false });

  await expect(getActivityCount(phone, 2)).toBeVisible();
  await expect(phone.page.getByText(/^Last updated/)).toBeVisible();
});
