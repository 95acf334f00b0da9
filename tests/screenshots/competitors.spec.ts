import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import { getCompetitorSettingsReference } from "@ringnote/functions/features/signals/competitorSettings";
import { expect, test } from "../support/browserFixtures";
import { getButton, getChoice, getTextField } from "../support/locators";
import { seedMentions } from "./seedMentions";

test("competitors", async ({ server, team, crm, phone, page }) => {
  await seedCompetitors(server, team);
  await seedMentions(server, team, crm);

  await phone.signIn(team.admin, { path: "reports" });
  await getButton(page, "See all competitors").evaluate((button) =>
    button.scrollIntoView({ block: "center" }),
  );
  await phone.capture("competitors/reports-card");
  await getButton(page, "See all competitors").click();
  await getChoice(page, "30 days").last().click();
  await page.getByText("Customers raised 9").waitFor();
  await phone.capture("competitors/list");

  await page.getByText("Customers raised 9").click();
  await expect(page.getByTestId("quote-row").first()).toBeVisible();
  await phone.capture("competitors/detail");
  await getButton(page, "See all 9 quotes").evaluate((button) =>
    button.scrollIntoView({ block: "end" }),
  );
  await phone.capture("competitors/detail-quotes");
  await page
    .getByText("By rep", { exact: true })
    .last()
    .evaluate((title) => title.scrollIntoView());
  await phone.capture("competitors/detail-breakdown");
  await getButton(page, "Halden Foods · 2").click();
  await expect(page.getByText("2 in total")).toBeVisible();
  await phone.capture("competitors/account-quotes");
  await getButton(page, "Actions for the quote from Halden Foods").first().click();
  await phone.capture("competitors/quote-actions");

  await phone.launch({ path: "competitors/dealwright?periodDays=7" });
  await expect(page.getByText("No customer raised Dealwright")).toBeVisible();
  await phone.capture("competitors/detail-empty");
  await phone.launch({ path: "competitors/brightpath?periodDays=90" });
  await expect(page.getByTestId("quote-row").first()).toBeVisible();
  await phone.setOnline(false);
  await phone.capture("competitors/detail-offline");

  await phone.launch({ path: "team/competitors" });
  await expect(getButton(page, "Track Quotaline")).toBeVisible();
  await phone.capture("competitors/tracked");
  await page.getByText("Also BP Suite").click();
  await getTextField(page, "Other names").fill("BP Suite, Corvane");
  await getButton(page, "Save").click();
  await expect(page.getByText("is already tracked")).toBeVisible();
  await phone.capture("competitors/form");
  await page.getByText("Merge into another competitor").click();
  await getChoice(page, "Corvane").click();
  await phone.capture("competitors/merge");

  await getCompetitorSettingsReference(server.context, team.workspaceId).update({
    recount: { names: [], cursor: null, checkedCount: 1400 },
  });
  await phone.launch({ path: "competitors" });
  await expect(page.getByText("Recounting past messages")).toBeVisible();
  await phone.capture("competitors/recounting");
});

test("competitors without data", async ({ team, phone, page }) => {
  await phone.signIn(team.admin, { path: "competitors" });
  await expect(page.getByText("No competitors tracked")).toBeVisible();
  await phone.capture("competitors/list-empty");
  await getButton(page, "Track competitors").click();
  await phone.capture("competitors/tracked-empty");
  await getButton(page, "Add competitor").click();
  await getButton(page, "Save").click();
  await phone.capture("competitors/form-invalid");

  await phone.launch({ path: "competitors/removed" });
  await expect(page.getByText("no longer tracked")).toBeVisible();
  await phone.capture("competitors/detail-removed");
  await page.route("**/api", () => undefined);
  await getChoice(page, "90 days").click();
  await phone.capture("competitors/detail-loading");
});
