import type { Page } from "@playwright/test";
import type { Crm } from "@ringnote/dev/seed/connectSalesforce";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import {
  getActivityRow,
  openEmptyActivity,
  openNewRecordForm,
  UNKNOWN_NUMBER,
} from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getTextField } from "../support/locators";

const fillLead = async (page: Page) => {
  await getTextField(page, "Last name").fill("Varga");
  await getTextField(page, "Company").fill("Oakline Dairy");
};

const listCreatedLeads = (crm: Crm) =>
  crm.org.listRecords("Lead").filter(({ LastName }) => LastName === "Varga");

test.beforeEach(async ({ phone, team, crm: _crm }) => {
  await openEmptyActivity(phone, team.rep);
});

test("acceptance check 4: creating a lead logs the unknown number's calls against it", async ({
  phone,
  page,
  crm,
}) => {
  await phone.device.addCall({ phoneNumber: UNKNOWN_NUMBER.e164, type: "missed", durationSec: 0 });
  await openNewRecordForm(phone);

  await fillLead(page);
  await getButton(page, "Save").click();
  await expect(page.getByText("Logged to Salesforce", { exact: true })).toBeVisible();
  await getButton(page, "Back").click();

  await expect(getActivityRow(page, "Varga")).toContainText(["Synced", "Synced"]);
  const leads = listCreatedLeads(crm);
  expect(leads).toMatchObject([{ Company: "Oakline Dairy", OwnerId: crm.userIds.rep }]);
  expect(crm.org.listRecords("Task")).toMatchObject([
    { WhoId: leads[0]!.Id },
    { WhoId: leads[0]!.Id },
  ]);
});

test("acceptance check 5: a blank company disables Save with an inline message", async ({
  phone,
  page,
}) => {
  await openNewRecordForm(phone);

  await getTextField(page, "Last name").fill("Varga");

  await expect(page.getByText("Enter the lead’s company.")).toBeVisible();
  await expect(getButton(page, "Save")).toBeDisabled();
});

test("a double tap on Save creates one lead", async ({ phone, page, crm }) => {
  await openNewRecordForm(phone);
  await fillLead(page);

  await getButton(page, "Save").dblclick();

  await expect(page.getByText("Logged to Salesforce", { exact: true })).toBeVisible();
  expect(listCreatedLeads(crm)).toHaveLength(1);
});

test("a Salesforce duplicate offers the existing record", async ({ phone, page, crm }) => {
  crm.org.addDuplicateRule({ field: "Email", action: "alert" });
  await openNewRecordForm(phone);
  await fillLead(page);
  await getTextField(page, "Email").fill(CUSTOMERS.jonas.email);

  await getButton(page, "Save").click();
  await getButton(page, /Jonas Lindqvist.*Use this/).click();

  await expect
    .poll(() => crm.org.listRecords("Task"))
    .toMatchObject([{ WhoId: crm.recordIds.jonas }]);
  expect(listCreatedLeads(crm)).toEqual([]);
});

test("Create anyway saves a lead that Salesforce reported as a duplicate", async ({
  phone,
  page,
  crm,
}) => {
  crm.org.addDuplicateRule({ field: "Email", action: "alert" });
  await openNewRecordForm(phone);
  await fillLead(page);
  await getTextField(page, "Email").fill(CUSTOMERS.jonas.email);

  await getButton(page, "Save").click();
  await getButton(page, "Create anyway").click();

  await expect(page.getByText("Logged to Salesforce", { exact: true })).toBeVisible();
  expect(listCreatedLeads(crm)).toMatchObject([{ Id: crm.org.listRecords("Task")[0]!.WhoId }]);
});

test("Exclude as personal ignores the call and the number's next call", async ({ phone, page }) => {
  const rows = getActivityRow(page, UNKNOWN_NUMBER.formatted);
  await phone.device.addCall({ phoneNumber: UNKNOWN_NUMBER.e164, type: "missed", durationSec: 0 });
  await rows.click();

  await getButton(page, "More actions").click();
  await getButton(page, /Exclude as personal/).click();
  await getButton(page, "Back").click();
  await phone.device.addCall({ phoneNumber: UNKNOWN_NUMBER.e164 });

  await expect(rows).toContainText([/Excluded number.*Ignored/, /Excluded number.*Ignored/]);
});

test("a validation rule shows its message and keeps the form", async ({ phone, page, crm }) => {
  const message = "A lead needs an email address.";
  crm.org.addValidationRule({ objectType: "Lead", message, isViolated: ({ Email }) => !Email });
  await openNewRecordForm(phone);
  await fillLead(page);

  await getButton(page, "Save").click();

  await expect(page.getByText(message)).toBeVisible();
  await expect(getTextField(page, "Company")).toHaveValue("Oakline Dairy");
});

test("a new contact belongs to the account that the rep picks", async ({ phone, page, crm }) => {
  await openNewRecordForm(phone);

  await page.getByRole("radio", { name: "Contact" }).click();
  await getTextField(page, "Last name").fill("Varga");
  await getTextField(page, "Account").fill("norv");
  await getButton(page, "Norvale Health").click();
  await getButton(page, "Save").click();

  await expect
    .poll(() => crm.org.listRecords("Contact").at(-1))
    .toMatchObject({ LastName: "Varga", AccountId: crm.accountIds.norvale });
});

test("an unmatched call logs to the record that the rep finds", async ({ phone, page, crm }) => {
  await phone.device.addCall({ phoneNumber: UNKNOWN_NUMBER.e164 });
  await getActivityRow(page, UNKNOWN_NUMBER.formatted).click();

  await getButton(page, "Match to record").click();
  await getTextField(page, "Search contacts and leads").fill("jose");
  await page.getByTestId("record-row").filter({ hasText: CUSTOMERS.jose.name }).click();

  await expect(page.getByText("Logged to Salesforce", { exact: true })).toBeVisible();
  expect(crm.org.listRecords("Task")).toMatchObject([{ WhoId: crm.recordIds.jose }]);
});
