import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { readMember } from "@ringnote/functions/core/documents";
import {
  addExclusion,
  answerConsent,
  confirmDialog,
  submitSignIn,
} from "../support/accountScreens";
import { getActivityRow, openEmptyActivity, UNKNOWN_NUMBER } from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";
import type { Phone } from "../support/createPhoneDriver";
import { getButton, getVisibleText, pressRow } from "../support/locators";

const { priya, mei } = CUSTOMERS;

const openSettings = async ({ page }: Phone) => {
  await page.getByRole("tab", { name: "More" }).click();
  await pressRow(page, "Settings");
};

const leaveSettings = async ({ page }: Phone) => {
  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Activity" }).click();
};

test("acceptance check 7: a number excluded in Settings is Ignored when called", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);
  await openSettings(phone);
  await pressRow(page, "Excluded numbers");
  await addExclusion(page, priya.phone);
  await getButton(page, "Back").click();
  await leaveSettings(phone);

  await phone.device.addCall({ phoneNumber: priya.phoneE164, durationSec: 30 });
  // The later call's Task shows that a sync has run since the excluded call.
  await phone.device.addCall({ phoneNumber: mei.phone, type: "missed" });

  await expect(getActivityRow(page, mei.name)).toContainText("Synced");
  await expect(getActivityRow(page, "Ignored")).toContainText("Excluded");
  expect(crm.org.listRecords("Task")).toMatchObject([{ WhoId: crm.recordIds.mei }]);
});

test("denied and partly granted consent are explained", async ({ phone, page, team }) => {
  const { email } = team.rep;
  await phone.signIn(team.rep, { path: "settings/connections" });

  await answerConsent(page, "Connect Google", email, "Deny");
  await expect(getVisibleText(page, "Access wasn’t allowed")).toBeVisible();

  await answerConsent(page, "Connect Google", email, "Share calendar only");
  await expect(getVisibleText(page, "Your mailbox wasn’t shared")).toBeVisible();
});

test("a notification switch is saved to the member", async ({ server, phone, page, team }) => {
  await phone.signIn(team.rep, { path: "settings" });
  await pressRow(page, "Notifications");

  await page.getByRole("switch", { name: "Competitor mention" }).click();

  await expect
    .poll(() => readMember(server.context, team.rep.id))
    .toMatchObject({ mutedNotifications: ["competitor_mention"] });
});

test("Sign out warns about an item that has not synced", async ({
  phone,
  page,
  team,
  crm: _crm,
}) => {
  await openEmptyActivity(phone, team.rep);
  await phone.device.addCall({ phoneNumber: mei.phone, type: "missed" });
  await expect(getActivityRow(page, mei.name)).toContainText("Synced");
  await phone.setOnline(false);
  await phone.advanceTime(60_000);
  await phone.device.addCall({ phoneNumber: mei.phone, type: "missed" });
  await openSettings(phone);

  await pressRow(page, "Sign out");

  await expect(page.getByRole("alertdialog")).toContainText("1 item hasn’t synced yet");
});

test("Delete my data empties Activity permanently and leaves Salesforce untouched", async ({
  phone,
  page,
  team,
  crm,
}) => {
  await openEmptyActivity(phone, team.rep);
  await phone.device.addCall({ phoneNumber: UNKNOWN_NUMBER.e164 });
  await phone.device.addCall({ phoneNumber: mei.phone, type: "missed" });
  await expect(getActivityRow(page, mei.name)).toContainText("Synced");
  await openSettings(phone);

  await pressRow(page, "Delete my data");
  await confirmDialog(page, "Delete my data");
  await expect(page.getByText("Your data is deleted")).toBeVisible();
  await leaveSettings(phone);
  await phone.device.setForeground(false);
  await phone.device.setForeground(true);

  await expect(page.getByText("No activity yet")).toBeVisible();
  expect(crm.org.listRecords("Task")).toHaveLength(1);
});

test("Delete account ends the session and the login", async ({ phone, page, team }) => {
  await phone.signIn(team.rep, { path: "settings" });

  await pressRow(page, "Delete account");
  await confirmDialog(page, "Delete account");

  await submitSignIn(page, team.rep.email);
  await expect(getVisibleText(page, "That email and password don’t match.")).toBeVisible();
});
