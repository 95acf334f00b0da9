import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import { answerConsent } from "../support/accountScreens";
import {
  fillManualCall,
  getActivityRow,
  openEmptyActivity,
  openRecord,
  saveSummary,
} from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getTextField } from "../support/locators";

const { priya } = CUSTOMERS;
const SUMMARY = "Wants 25 seats from March.";

test("acceptance check 1: a call logs with its summary after typing and one tap", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);

  await phone.device.addCall({ phoneNumber: priya.phone, durationSec: 30 });
  await expect(getTextField(page, "Summary")).toBeFocused();
  await page.keyboard.type(SUMMARY);
  await getButton(page, "Save & log").click();

  await expect(getActivityRow(page, priya.name)).toContainText("Synced");
  expect(crm.org.listRecords("Task")).toMatchObject([
    {
      WhoId: crm.recordIds.priya,
      WhatId: crm.opportunityIds.larkfield,
      OwnerId: crm.userIds.rep,
      CallDurationInSeconds: 30,
      Description: SUMMARY,
    },
  ]);
});

test("acceptance check 2: a 5-second call is Ignored and stays out of Salesforce", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);

  await phone.device.addCall({ phoneNumber: priya.phone, durationSec: 5 });
  // The later call's Task shows that a sync has run since the short call.
  await phone.device.addCall({ phoneNumber: CUSTOMERS.mei.phone, type: "missed", durationSec: 0 });

  await expect(getActivityRow(page, CUSTOMERS.mei.name)).toContainText("Synced");
  await expect(getActivityRow(page, priya.name)).toContainText(/Too short to log.*Ignored/);
  expect(crm.org.listRecords("Task")).toMatchObject([{ WhoId: crm.recordIds.mei }]);
});

test("acceptance check 3: a call logged offline syncs once after reconnecting", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);
  await fillManualCall(page, priya.name, SUMMARY);

  await phone.setOnline(false);
  await getButton(page, "Save & log").click();
  await expect(page.getByText("You’re offline")).toBeVisible();
  await expect(getActivityRow(page, priya.name)).toContainText("Pending");
  expect(crm.org.listRecords("Task")).toEqual([]);
  await phone.setOnline(true);

  await expect(getActivityRow(page, priya.name)).toContainText("Synced", { timeout: MINUTE_MS });
  expect(crm.org.listRecords("Task")).toMatchObject([{ Description: SUMMARY }]);
});

test("acceptance check 6: without the call permission, a banner shows and manual logging works", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep, { permissions: { calls: "blocked" } });

  await expect(page.getByText("Call capture is off")).toBeVisible();
  await getButton(page, "Open settings").click();
  await fillManualCall(page, priya.name, SUMMARY);
  await getButton(page, "Save & log").click();

  await expect(getActivityRow(page, priya.name)).toContainText("Synced");
  expect((await phone.device.getOutput()).settingsOpenCount).toBe(1);
  expect(crm.org.listRecords("Task")).toMatchObject([
    { WhoId: crm.recordIds.priya, Description: SUMMARY },
  ]);
});

test("acceptance check 11: calls stay Pending while the token is revoked, and sync after a reconnect", async ({
  phone,
  page,
  createPhone,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);
  crm.org.revokeTokens();

  await phone.device.addCall({ phoneNumber: priya.phone });
  await saveSummary(page, SUMMARY);
  await expect(page.getByText("Reconnect Salesforce")).toBeVisible();
  await expect(getActivityRow(page, priya.name)).toContainText("Pending");
  const adminPhone = await createPhone();
  await openEmptyActivity(adminPhone, team.admin);
  await getButton(adminPhone.page, "Reconnect").click();
  await answerConsent(adminPhone.page, "Reconnect Salesforce", team.admin.email);

  await expect(getActivityRow(page, priya.name)).toContainText("Synced");
  await expect(page.getByText("Reconnect Salesforce")).toBeHidden();
  expect(crm.org.listRecords("Task")).toMatchObject([{ Description: SUMMARY }]);
});

test("a matched call logs with zero taps once its prompt has timed out", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);

  await phone.device.addCall({ phoneNumber: priya.phone, isSilent: true });
  await phone.advanceTime(31 * MINUTE_MS);
  await phone.device.requestScan();

  await expect(getActivityRow(page, priya.name)).toContainText("Synced");
  expect(crm.org.listRecords("Task")).toMatchObject([{ WhoId: crm.recordIds.priya }]);
});

test("a half-typed summary survives a restart", async ({ phone, page, team, crm: _crm }) => {
  await openEmptyActivity(phone, team.rep);
  await phone.device.addCall({ phoneNumber: priya.phone });
  await getTextField(page, "Summary").fill("Wants 25 se");

  await phone.launch();

  await expect(getTextField(page, "Summary")).toHaveValue("Wants 25 se");
});

test("Later holds a call until its summary is added from the banner", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);
  await phone.device.addCall({ phoneNumber: priya.phone });

  await getButton(page, "Later").click();
  await expect(getActivityRow(page, priya.name)).toContainText(/Needs a summary.*Pending/);
  await getButton(page, "Add").click();
  await saveSummary(page, SUMMARY);

  await expect(getActivityRow(page, priya.name)).toContainText("Synced");
  expect(crm.org.listRecords("Task")).toMatchObject([{ Description: SUMMARY }]);
});

test("editing a synced call updates its Task and adds one follow-up Task", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);
  await phone.device.addCall({ phoneNumber: priya.phone });
  await saveSummary(page, "First version");
  await expect(getActivityRow(page, priya.name)).toContainText("Synced");

  await getActivityRow(page, priya.name).click();
  await page.getByRole("combobox", { name: "Outcome" }).selectOption("Follow up");
  await page.getByRole("radio", { name: "Next week" }).click();
  await saveSummary(page, SUMMARY);

  await expect
    .poll(() => crm.org.listRecords("Task"))
    .toMatchObject([
      { Description: SUMMARY, IsClosed: true },
      { WhoId: crm.recordIds.priya, IsClosed: false },
    ]);
});

test("the opportunity that the rep chooses becomes the Task's related record", async ({
  phone,
  page,
  server,
  team,
  crm,
}) => {
  const opportunityId = crm.org.insertRecord("Opportunity", {
    Name: "Larkfield add-on",
    AccountId: crm.accountIds.larkfield,
    OwnerId: crm.userIds.rep,
    StageName: "Proposal",
    CloseDate: "2099-01-01",
  });
  await refreshCrmData(server.context, team.workspaceId);
  await openEmptyActivity(phone, team.rep);
  await phone.device.addCall({ phoneNumber: priya.phone, type: "missed", durationSec: 0 });
  await expect(getActivityRow(page, priya.name)).toContainText("Synced");
  await getActivityRow(page, priya.name).click();

  await getButton(page, /Opportunity/).click();
  await page.getByRole("radio", { name: /Larkfield add-on/ }).click();

  await expect.poll(() => crm.org.listRecords("Task")).toMatchObject([{ WhatId: opportunityId }]);
});

test("Remove from Salesforce deletes the Task and leaves the call Ignored", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);
  await phone.device.addCall({ phoneNumber: priya.phone, type: "missed", durationSec: 0 });
  await expect(getActivityRow(page, priya.name)).toContainText("Synced");
  await getActivityRow(page, priya.name).click();

  await getButton(page, "More actions").click();
  await getButton(page, /Remove from Salesforce/).click();
  await getButton(page, "Remove").click();

  await expect(getButton(page, "Log anyway")).toBeVisible();
  await expect.poll(() => crm.org.listRecords("Task")).toEqual([]);
});

test("a manager reads a rep's call from the record's history and cannot edit it", async ({
  phone,
  page,
  createPhone,
  team,
  crm: _crm,
}) => {
  await openEmptyActivity(phone, team.rep);
  await phone.device.addCall({ phoneNumber: priya.phone });
  await saveSummary(page, SUMMARY);
  await expect(getActivityRow(page, priya.name)).toContainText("Synced");

  const managerPhone = await createPhone();
  await openEmptyActivity(managerPhone, team.manager);
  await openRecord(managerPhone.page, priya.name);
  await managerPhone.page.getByText(SUMMARY).click();

  await expect(managerPhone.page.getByText("From Sam Rivera’s activity")).toBeVisible();
  await expect(getButton(managerPhone.page, "Save & log")).toBeHidden();
});
