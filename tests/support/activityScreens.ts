import { expect, type Page } from "@playwright/test";
import type { PreviewOptions } from "@ringnote/dev/previewApi";
import type { Phone } from "./createPhoneDriver";
import { getButton, getTextField } from "./locators";

/** No Salesforce record has this number. */
export const UNKNOWN_NUMBER = { e164: "+14155550142", formatted: "(415) 555-0142" };

export const getActivityRow = (page: Page, title: string) =>
  page.getByTestId("interaction-row").filter({ hasText: title, visible: true });

/** Signs in and waits for the empty Activity list, by which time capture has started. */
export const openEmptyActivity = async (
  phone: Phone,
  member: { email: string },
  options: PreviewOptions = {},
) => {
  await phone.signIn(member, options);
  await expect(phone.page.getByText("No activity yet")).toBeVisible();
};

export const searchRecords = async (page: Page, text: string) => {
  await getButton(page, "Search").click();
  await getTextField(page, "Search contacts and leads").fill(text);
};

export const openRecord = async (page: Page, name: string) => {
  await searchRecords(page, name);
  await page.getByTestId("record-row").filter({ hasText: name }).click();
};

/** Opens Log a call and fills it in, without saving. */
export const fillManualCall = async (page: Page, name: string, summary: string) => {
  await getButton(page, "Log a call").click();
  await getTextField(page, "Who with").fill(name);
  await page.getByTestId("record-row").filter({ hasText: name }).click();
  await getTextField(page, "Summary").fill(summary);
};

/** Answers the post-call sheet. */
export const saveSummary = async (page: Page, summary: string) => {
  await getTextField(page, "Summary").fill(summary);
  await getButton(page, "Save & log").click();
};

/** Calls `UNKNOWN_NUMBER`, then opens the form for a new record from that call. */
export const openNewRecordForm = async ({ page, device }: Phone) => {
  await device.addCall({ phoneNumber: UNKNOWN_NUMBER.e164 });
  await expect(getActivityRow(page, UNKNOWN_NUMBER.formatted).first()).toContainText("Unmatched");
  await getActivityRow(page, UNKNOWN_NUMBER.formatted).first().click();
  await getButton(page, "Create lead or contact").click();
};

/** Dials from a record's screen, then leaves the app for `durationMs`. */
export const dialRecord = async (phone: Phone, name: string, durationMs: number) => {
  await openRecord(phone.page, name);
  await getButton(phone.page, "Call").click();
  await expect.poll(async () => (await phone.device.getOutput()).openedUrls).toHaveLength(1);
  await phone.device.setForeground(false);
  await phone.advanceTime(durationMs);
  await phone.device.setForeground(true);
};
