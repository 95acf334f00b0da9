import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import {
  dialRecord,
  fillManualCall,
  openEmptyActivity,
  saveSummary,
} from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getTextField } from "../support/locators";

const { priya } = CUSTOMERS;
const SUMMARY = "Wants 25 seats from March.";

test("on iOS, a text is logged by hand", async ({ phone, page, team, crm }) => {
  await openEmptyActivity(phone, team.rep, { platform: "ios" });

  await fillManualCall(page, priya.name, SUMMARY);
  await page.getByRole("radio", { name: "Text", exact: true }).click();
  await page.getByRole("radio", { name: "Received" }).click();
  await getButton(page, "Save & log").click();

  await expect
    .poll(() => crm.org.listRecords("Task"))
    .toMatchObject([{ Subject: `Text from ${priya.name}`, Description: SUMMARY }]);
});

test("on iOS, a dialed call is logged with the duration that the rep corrects", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep, { platform: "ios" });

  await dialRecord(phone, priya.name, 3.5 * MINUTE_MS);
  await expect(getTextField(page, "Summary")).toBeFocused();
  await expect(getTextField(page, "Duration in minutes")).toHaveValue("4");
  await getTextField(page, "Duration in minutes").fill("2,5");
  await saveSummary(page, SUMMARY);

  await expect
    .poll(() => crm.org.listRecords("Task"))
    .toMatchObject([
      { WhoId: crm.recordIds.priya, CallDurationInSeconds: 150, Description: SUMMARY },
    ]);
  await expect(page.getByRole("button").filter({ hasText: SUMMARY })).toBeVisible();
});

test("on iOS, “I didn’t call” logs nothing", async ({ phone, page, team, crm: _crm }) => {
  await openEmptyActivity(phone, team.rep, { platform: "ios" });
  await dialRecord(phone, priya.name, MINUTE_MS);

  await getButton(page, "I didn’t call").click();
  await expect(getButton(page, "Save & log")).toBeHidden();
  await phone.launch({ platform: "ios" });

  await expect(page.getByText("No activity yet")).toBeVisible();
  await expect(getButton(page, "Save & log")).toBeHidden();
});
