import type { Page } from "@playwright/test";
import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import { createMember } from "@ringnote/dev/seed/createTeam";
import { seedCrmHistory } from "@ringnote/dev/seed/seedHistory";
import { captureWithText } from "../support/accountScreens";
import { expect, test } from "../support/browserFixtures";
import { LONG_NAME } from "./longNames";
import { seedMentions } from "./seedMentions";
import { storeLedgers } from "./storeLedgers";

const FIRST_NAMES = ["Ava", "Bruno", "Chloe", "Dev", "Elena", "Farid", "Greta", "Hugo"];
const LAST_NAMES = ["Adler", "Brandt", "Costa", "Duval", "Eze", "Fontaine"];

/** With the three reps of the team, 50. */
const ADDED_REP_NAMES = [
  ...LAST_NAMES.flatMap((lastName) =>
    FIRST_NAMES.map((firstName) => `${firstName} ${lastName}`),
  ).slice(0, 46),
  LONG_NAME,
];

const scrollToHeading = (page: Page, name: string) =>
  page
    .getByRole("heading", { name })
    .evaluate((heading) => heading.parentElement!.parentElement!.scrollIntoView());

test("reports with history", async ({ server, team, crm, phone, createPhone }) => {
  await seedCompetitors(server, team);
  await storeLedgers(server, team, await seedCrmHistory(server, team, crm));
  await seedMentions(server, team, crm);

  const { page } = phone;
  await phone.signIn(team.manager);
  await page.getByRole("tab", { name: "Reports" }).click();
  await expect(page.getByText("Needs attention")).toBeVisible();
  await phone.capture("reports/team");
  await scrollToHeading(page, "Activities per day");
  await phone.capture("reports/activity");
  await scrollToHeading(page, "Pipeline by stage");
  await phone.capture("reports/pipeline");
  await scrollToHeading(page, "Account engagement");
  await phone.capture("reports/accounts");

  for (const periodDays of [30, 90]) {
    await page.getByRole("radio", { name: `${periodDays} days` }).click();
    await scrollToHeading(page, periodDays === 30 ? "Activities per day" : "Activities per week");
    await phone.capture(`reports/${periodDays}-days`);
  }

  const lists = {
    waiting: /customers? waiting/,
    members: "See all · Activities per rep per day",
    responses: "See all · Median response time",
    opportunities: "See all · Pipeline by stage",
    accounts: "See all · Account engagement",
    leads: "See all · Untouched leads",
  };
  for (const [list, name] of Object.entries(lists)) {
    await page.getByRole("button", { name }).click();
    await expect(page.getByRole("button", { name: "Back" })).toBeVisible();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    await phone.capture(`reports/list-${list}`);
    await page.getByRole("button", { name: "Back" }).click();
  }

  await page.getByRole("button", { name: "Whole team" }).click();
  await phone.capture("reports/member-filter");

  const repPhone = await createPhone();
  await repPhone.page.setViewportSize({ width: 360, height: 740 });
  await repPhone.signIn(team.rep);
  await repPhone.page.getByRole("tab", { name: "Reports" }).click();
  await expect(repPhone.page.getByText("Needs attention")).toBeVisible();
  await repPhone.setOnline(false);
  await repPhone.capture("reports/rep-offline-narrow");
});

test("a team of 50 reps at 90 days", async ({ server, team, crm, phone, page }) => {
  const history = await seedCrmHistory(server, team, crm);
  const reps = await Promise.all(
    ADDED_REP_NAMES.map((displayName, index) =>
      createMember(server, {
        workspaceId: team.workspaceId,
        role: "rep",
        displayName,
        email: `rep${index}@${team.domain}`,
      }),
    ),
  );
  // Each added rep repeats a different share of the team's history.
  const addedHistory = reps.flatMap(({ id: memberId }, repIndex) =>
    history
      .filter((_interaction, index) => (index * 37 + repIndex * 11) % 100 < 10 + repIndex)
      .map((interaction) => ({ ...interaction, id: `${memberId}-${interaction.id}`, memberId })),
  );
  await storeLedgers(server, team, [...history, ...addedHistory]);

  await phone.signIn(team.manager, { path: "reports" });
  await page.getByRole("radio", { name: "90 days" }).click();
  await captureWithText(phone, "Activities per week", "reports/large-team");
  await scrollToHeading(page, "Activities per week");
  await phone.capture("reports/large-team-activity");
  await page.getByRole("button", { name: "See all · Activities per rep per day" }).click();
  await phone.capture("reports/large-team-members");
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Whole team" }).click();
  await phone.capture("reports/large-team-filter");
});

test("reports without data", async ({ team, phone }) => {
  const { page } = phone;
  await phone.signIn(team.manager);
  await page.getByRole("tab", { name: "Reports" }).click();
  await expect(page.getByText("Nothing to report yet")).toBeVisible();
  await phone.capture("reports/empty");

  await page.route("**/us-central1/api", () => undefined);
  await page.getByRole("radio", { name: "30 days" }).click();
  await phone.capture("reports/loading");

  await phone.setOnline(false);
  await page.getByRole("radio", { name: "90 days" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await phone.capture("reports/offline");
});
