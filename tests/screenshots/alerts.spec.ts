import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import { getAlertCard } from "../support/alertScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getChoice } from "../support/locators";
import { storeMessage } from "../support/storeMessage";
import { LONG_NAME } from "./longNames";

test("alerts", async ({ server, team, crm: _crm, phone, page }) => {
  const { context } = server;
  await seedCompetitors(server, team);
  await phone.signIn(team.rep, { path: "alerts" });
  await expect(getAlertCard(page, "Tessel pilot")).toBeVisible();
  const messages = [
    ["tomas", "Legal has approved it, and we’re ready to move forward and sign."],
    ["mei", "Unless the export issue is fixed, we won’t renew in March."],
  ] as const;
  for (const [customer, text] of messages) {
    await storeMessage(context, team.rep, text, { customer });
    await expect(getAlertCard(page, text)).toBeVisible();
  }
  await phone.capture("alerts/list");

  await getAlertCard(page, "Termination risk").getByText("Mei Chen").click();
  await expect(page.getByText("Confidence")).toBeVisible();
  await phone.capture("alerts/detail");
  await getButton(page, "Snooze 1 day").last().click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await phone.capture("alerts/undo");

  await getAlertCard(page, "Tessel pilot").getByText("Tessel pilot").click();
  await expect(page.getByText("Close date", { exact: true })).toBeVisible();
  await phone.capture("alerts/detail-at-risk");
  await getButton(page, "Acknowledge").last().click();

  await getChoice(page, "Risks").click();
  await phone.capture("alerts/filter-empty");
  await getButton(page, "Handled alerts").click();
  await expect(getAlertCard(page, "Snoozed until")).toBeVisible();
  await phone.capture("alerts/handled");
  await getAlertCard(page, "Snoozed until").getByText("Mei Chen").click();
  await expect(page.getByText("Confidence")).toBeVisible();
  await phone.capture("alerts/detail-snoozed");

  await phone.launch({ path: "alerts/missing" });
  await expect(page.getByText("This alert is gone")).toBeVisible();
  await phone.capture("alerts/detail-missing");
});

test("a manager's alerts on a small phone", async ({ server, team, phone, page }) => {
  await seedCompetitors(server, team);
  await page.setViewportSize({ width: 360, height: 780 });
  await phone.signIn(team.manager, { path: "alerts" });
  await expect(page.getByText("All clear")).toBeVisible();
  await phone.capture("alerts/empty");
  await getButton(page, "Handled alerts").click();
  await expect(page.getByText("Nothing handled yet")).toBeVisible();
  await phone.capture("alerts/handled-empty");
  await getButton(page, "Back").click();

  const summary = "They want to add 25 seats in March. Finance is also looking at Brightpath.";
  await storeMessage(server.context, team.rep, summary, {
    kind: "call",
    matchedRecordName: LONG_NAME,
  });
  await expect(page.getByTestId("alert-card")).toHaveCount(2);
  await expect(getAlertCard(page, "Sam Rivera")).toHaveCount(2);
  await phone.capture("alerts/manager");
  await phone.setOnline(false);
  await phone.capture("alerts/offline");
  await phone.setOnline(true);
  await getAlertCard(page, "Competitor mention").getByText(LONG_NAME).click();
  await expect(page.getByText("Trend, accounts and quotes")).toBeVisible();
  await phone.capture("alerts/detail-competitor");

  await page.route("**/google.firestore.v1.Firestore/**", () => undefined);
  await phone.launch({ path: "alerts" });
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await phone.capture("alerts/loading");
  await phone.setOnline(false);
  await expect(page.getByText("Alerts load when")).toBeVisible();
  await phone.capture("alerts/unavailable");
});
