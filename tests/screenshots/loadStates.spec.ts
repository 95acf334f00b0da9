import type { Page } from "@playwright/test";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { captureWithText } from "../support/accountScreens";
import { openEmptyActivity } from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getVisibleText, pressRow } from "../support/locators";

const FIRESTORE_URL_PATTERN = "**/google.firestore.v1.Firestore/**";
const FUNCTION_URL_PATTERN = "**/us-central1/*";

const waitForSkeleton = (page: Page) =>
  expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();

test("screens whose data does not arrive, online and offline", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.admin);
  await page.route(FIRESTORE_URL_PATTERN, () => undefined);
  await page.route(FUNCTION_URL_PATTERN, () => undefined);

  const paths = {
    activity: "activity",
    briefing: "briefing",
    suggestions: "suggestions",
    record: `records/${crm.recordIds.priya}`,
    team: "team",
    connections: "settings/connections",
    competitors: "team/competitors",
  };
  for (const [name, path] of Object.entries(paths)) {
    await phone.launch({ path });
    await waitForSkeleton(page);
    await phone.capture(`loading/${name}`);
    await phone.launch({ path, isOnline: false });
    await captureWithText(phone, "You’re offline", `offline/${name}`);
  }
});

test("screens whose request fails", async ({ phone, page, team, crm }) => {
  await openEmptyActivity(phone, team.admin);
  await page.route(FUNCTION_URL_PATTERN, (route) =>
    route.fulfill({
      status: 500,
      json: { error: { status: "INTERNAL", message: "Injected failure" } },
    }),
  );

  const paths = {
    record: `records/${crm.recordIds.priya}`,
    reports: "reports",
    brief: "briefs/1",
  };
  for (const [name, path] of Object.entries(paths)) {
    await phone.launch({ path });
    await captureWithText(phone, "Retry", `error/${name}`);
  }
  await phone.launch({ path: "team" });
  await pressRow(page, "Sync health");
  await captureWithText(phone, "Retry", "error/sync-health");
});

test("Activity when its query is refused", async ({ phone, page, team }) => {
  // The rules refuse a query on a collection that they do not name.
  await page.route(FIRESTORE_URL_PATTERN, (route) =>
    route.continue({ postData: route.request().postData()?.replaceAll("interactions", "unknown") }),
  );
  await phone.signIn(team.rep);

  await expect(getButton(page, "Retry")).toBeVisible();
  await phone.capture("error/activity");
});

test("a record that is on the phone, offline", async ({ phone, page, team, crm }) => {
  await openEmptyActivity(phone, team.rep);
  await phone.launch({ path: `records/${crm.recordIds.priya}` });
  await expect(getVisibleText(page, "Open opportunities")).toBeVisible();

  await phone.launch({ path: `records/${crm.recordIds.priya}`, isOnline: false });
  await captureWithText(phone, CUSTOMERS.priya.name, "offline/record-stored");
});
