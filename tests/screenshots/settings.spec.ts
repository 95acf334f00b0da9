import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { syncNowOperation } from "@ringnote/domains/connections/operations";
import { addExclusion, captureWithText, confirmDialog } from "../support/accountScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getTextField, getVisibleText, pressRow } from "../support/locators";

test("settings", async ({ phone, page, team, crm: _crm }) => {
  await phone.signIn(team.rep, { path: "settings", permissions: { notifications: "blocked" } });
  await expect(getVisibleText(page, "Time zone").first()).toBeVisible();
  await phone.device.addCall({ phoneNumber: "4155550142", sim: { id: "1", name: "Work" } });
  await phone.device.addCall({ phoneNumber: "4155550143", sim: { id: "2", name: "Personal" } });
  await captureWithText(phone, "SIM to log", "settings/overview");
  await pressRow(page, "SIM to log");
  await captureWithText(phone, "Personal", "settings/sim");
  await getButton(page, "Close").click();

  for (const [title, text, name] of [
    ["Notifications", "Quiet hours", "notifications"],
    ["Phone permissions", "How it works", "permissions"],
    ["Region", "Afghanistan", "region"],
    ["Time zone", "Abidjan", "time-zone"],
  ] as const) {
    await pressRow(page, title);
    await captureWithText(phone, text, `settings/${name}`);
    await getButton(page, "Back").click();
  }

  await pressRow(page, "Excluded numbers");
  await captureWithText(phone, "Nobody is excluded", "settings/exclusions-empty");
  await addExclusion(page, "Mum");
  await captureWithText(phone, "Enter a phone number", "settings/exclusions-add");
  await getButton(page, "Close").click();
  await addExclusion(page, "415 555 0177", "Mum");
  await addExclusion(page, "alex@rivera.example", "Alex");
  await addExclusion(page, "bayclinic.example");
  await captureWithText(phone, "Only you can see", "settings/exclusions");
  await getButton(page, "Back").click();

  await pressRow(page, "Send feedback");
  await getTextField(page, "What would make Ringnote better?").fill(
    "I’d love a home-screen widget with today’s meetings.",
  );
  await phone.capture("settings/feedback");
  await phone.setOnline(false);
  await getButton(page, "Send").click();
  await captureWithText(phone, "Thank you", "settings/feedback-queued");
  await phone.setOnline(true);
  await getButton(page, "Done").click();

  for (const [title, name] of [
    ["Sign out", "sign-out"],
    ["Delete my data", "delete-data"],
    ["Delete account", "delete-account"],
  ] as const) {
    await pressRow(page, title);
    await captureWithText(phone, "Cancel", `settings/${name}`);
    await confirmDialog(page, "Cancel");
  }
});

test("connections", async ({ server, phone, page, team, crm: _crm }) => {
  await phone.signIn(team.rep, { path: "settings/connections" });
  await captureWithText(phone, "Connect Google", "settings/connections-empty");
  await connectAccount(server, team.rep, "google");
  await captureWithText(phone, "Synced just now", "settings/connections");
  await pressRow(page, "Mailbox");
  await captureWithText(phone, "Sync now", "settings/connection-actions");
  await getButton(page, "Close").click();

  server.fakes.google.identity.revokeGrants(team.rep.email);
  await expect(async () => {
    await server.call(syncNowOperation, team.rep, {});
    await expect(getVisibleText(page, "Access has ended").first()).toBeVisible({ timeout: 2000 });
  }).toPass();
  await phone.capture("settings/connections-revoked");
  await phone.launch({ path: "more" });
  await captureWithText(phone, "Mailbox", "more/rep");
});
