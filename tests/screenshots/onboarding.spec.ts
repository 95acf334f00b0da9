import { createApplicant } from "@ringnote/dev/seed/createTeam";
import { removeMemberOperation } from "@ringnote/domains/accounts/operations";
import {
  answerConsent,
  captureWithText,
  FRESH_INSTALL,
  openVerificationLink,
  submitNewAccount,
  submitSignIn,
} from "../support/accountScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getTextField, getVisibleText } from "../support/locators";

test("sign-in", async ({ phone, page }) => {
  await phone.launch();
  await captureWithText(phone, "Welcome to Ringnote", "sign-in/empty");
  await submitSignIn(page, "sam@fernhill.example", "password");
  await captureWithText(phone, "don’t match", "sign-in/wrong-password");
  await phone.setOnline(false);
  await getButton(page, "Sign in").click();
  await captureWithText(phone, "check your connection", "sign-in/offline");
  await phone.setOnline(true);

  await getButton(page, "Forgot password?").click();
  await captureWithText(phone, "Reset your password", "sign-in/reset-password");
  await getButton(page, "Send reset link").click();
  await captureWithText(phone, "Check your email", "sign-in/reset-link-sent");
  await getButton(page, "Back to sign-in").click();

  await getButton(page, "Create an account").click();
  await captureWithText(phone, "Create your account", "sign-in/create-account");
  await getButton(page, "Create account").click();
  await captureWithText(phone, "Enter your name", "sign-in/create-account-errors");
});

test("an admin's onboarding", async ({ server, phone, page, domain }) => {
  const admin = { name: "Dana Whitfield", email: `dana@${domain}` };
  const org = server.fakes.salesforce.createOrg({ admin, hasExternalIdField: false });
  await phone.launch(FRESH_INSTALL);
  await submitNewAccount(page, admin.name, admin.email);
  await captureWithText(phone, "Verify your email", "onboarding/verify-email");
  await getButton(page, "I’ve verified my email").click();
  await captureWithText(phone, "Not verified yet", "onboarding/verify-email-pending");
  await openVerificationLink(server, admin.email);
  await phone.device.setForeground(true);

  await captureWithText(phone, "Find your team", "onboarding/join");
  await getTextField(page, "Invite code").fill("K7QM-2XHD");
  await getButton(page, "Join workspace").click();
  await captureWithText(phone, "No workspace has this code", "onboarding/join-wrong-code");
  await page.getByRole("radio", { name: "Create a workspace" }).click();
  await getTextField(page, "Workspace name").fill("Fernhill");
  await phone.capture("onboarding/create");
  await getButton(page, "Create workspace").click();

  await captureWithText(phone, "Step 2 of 4", "onboarding/salesforce");
  await page.getByRole("radio", { name: "My Domain" }).click();
  await getButton(page, "Connect Salesforce").click();
  await captureWithText(phone, "Enter your My Domain", "onboarding/salesforce-my-domain");
  await page.getByRole("radio", { name: "Production" }).click();
  await answerConsent(page, "Connect Salesforce", admin.email);
  await captureWithText(phone, "Missing now", "onboarding/salesforce-setup");
  org.options.hasExternalIdField = true;
  await getButton(page, "Check again").click();
  await getButton(page, "Continue").click();
  await expect(getVisibleText(page, "Salesforce is ready")).toBeHidden();

  await captureWithText(phone, "Connect Google", "onboarding/mailbox");
  await answerConsent(page, "Connect Microsoft", admin.email, "Needs administrator approval");
  await captureWithText(phone, "IT administrator", "onboarding/mailbox-approval");
  await answerConsent(page, "Connect Google", admin.email, "Deny");
  await captureWithText(phone, "Access wasn’t allowed", "onboarding/mailbox-denied");
  await answerConsent(page, "Connect Google", admin.email, "Share calendar only");
  await captureWithText(phone, "wasn’t shared", "onboarding/mailbox-partial");
  await answerConsent(page, "Reconnect Google", admin.email);
  await expect(getButton(page, "Reconnect Google")).toBeHidden();
  await phone.capture("onboarding/mailbox-connected");
  await getButton(page, "Continue").click();

  await captureWithText(phone, "Step 4 of 4", "onboarding/permissions");
  await phone.device.setPermission("notifications", "blocked");
  await getButton(page, "Allow access").click();
  await captureWithText(phone, "Open settings", "onboarding/permissions-blocked");
});

test("a rep's onboarding on iOS", async ({ server, phone, page, team, crm: _crm }) => {
  const rep = await createApplicant(server, {
    displayName: "Noor Haddad",
    email: `noor@${team.domain}`,
  });
  await phone.signIn(rep, {
    path: `join/${team.inviteCode}`,
    platform: "ios",
    permissions: { notifications: "denied" },
  });
  await captureWithText(phone, "from your invite link", "onboarding/join-from-link");
  await getButton(page, "Join workspace").click();
  await captureWithText(phone, "Welcome to Fernhill", "onboarding/salesforce-rep");
  await getButton(page, "Continue").click();
  await getButton(page, "Skip for now").click();
  await captureWithText(phone, "On iPhone,", "onboarding/permissions-ios");

  await server.call(removeMemberOperation, team.admin, { memberId: rep.id });
  await captureWithText(phone, "no longer in Fernhill", "onboarding/removed");
});
