import { TEST_PASSWORD } from "@ringnote/dev/seed/createTeam";
import { expect, test } from "../support/browserFixtures";
import { getButton, getTextField } from "../support/locators";

test("a notification tapped before the tabs exist opens its screen above Activity", async ({
  phone,
  page,
  team,
}) => {
  await phone.launch();
  await phone.device.respondToNotification({ action: "open", path: "log" });

  await getTextField(page, "Work email").fill(team.rep.email);
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
  await getButton(page, "Sign in").click();
  await expect(page.getByRole("heading", { name: "Log a call" })).toBeVisible();
  await getButton(page, "Back").click();

  await expect(page.getByRole("heading", { name: "Activity" })).toBeVisible();
});

test("a link opened while signed out opens its screen after sign-in", async ({
  phone,
  page,
  team,
}) => {
  await phone.launch({ path: "settings" });

  await getTextField(page, "Work email").fill(team.rep.email);
  await page.getByLabel("Password", { exact: true }).fill(TEST_PASSWORD);
  await getButton(page, "Sign in").click();

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("leaving a form with typed text asks first", async ({ phone, page, team }) => {
  await phone.signIn(team.rep);
  await getButton(page, "Log a call").click();
  await getTextField(page, "Summary").fill("Wants 25 seats");

  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();

  await expect(getTextField(page, "Summary")).toHaveValue("Wants 25 seats");
});
