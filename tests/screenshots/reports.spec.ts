import type { Page } from "@playwright/test";
import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import { seedHistory } from "@ringnote/dev/seed/seedHistory";
import { getReportOperation } from "@ringnote/domains/reports/operations";
import { expect, test } from "../support/browserFixtures";

const scrollToHeading = (page: Page, name: string) =>
  page
    .getByRole("heading", { name })
    .evaluate((heading) => heading.parentElement!.parentElement!.scrollIntoView());

test("reports with history", async ({ server, team, crm, phone, createPhone }) => {
  await seedCompetitors(server, team);
  const interactionCount = await seedHistory(server, team, crm);
  await expect
    .poll(
      async () =>
        (await server.call(getReportOperation, team.manager, { periodDays: 90, memberId: null }))
          .activity.count,
      { timeout: 200_000, intervals: [3000] },
    )
    .toBe(interactionCount);
  await server.runSchedule();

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

test("reports without data", async ({ team, phone }) => {
  const { page } = phone;
  await phone.signIn(team.manager);
  await page.getByRole("tab", { name: "Reports" }).click();
  await expect(page.getByText("Nothing needs attention")).toBeVisible();
  await phone.capture("reports/empty");

  await page.route("**/us-central1/api", () => undefined);
  await page.getByRole("radio", { name: "30 days" }).click();
  await phone.capture("reports/loading");

  await phone.setOnline(false);
  await page.getByRole("radio", { name: "90 days" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await phone.capture("reports/error");
});
