import { expect, type Page } from "@playwright/test";
import { TEST_PASSWORD } from "@ringnote/dev/seed/createTeam";
import { listAuthEmails } from "@ringnote/dev/stack/authEmails";
import type { DevServer } from "@ringnote/dev/stack/devServer";
import type { Phone } from "./createPhoneDriver";
import { getButton, getTextField, getVisibleText } from "./locators";

/** The permissions of an app that has just been installed on Android. */
export const FRESH_INSTALL = {
  permissions: { calls: "denied", sms: "denied", notifications: "denied" },
} as const;

export const listEmailsTo = async (server: DevServer, email: string) =>
  (await listAuthEmails(server)).filter((sentEmail) => sentEmail.email === email);

export const openVerificationLink = async (server: DevServer, email: string) => {
  await expect.poll(() => listEmailsTo(server, email)).toHaveLength(1);
  const [sentEmail] = await listEmailsTo(server, email);
  await fetch(sentEmail!.oobLink);
};

export const submitSignIn = async (page: Page, email: string, password = TEST_PASSWORD) => {
  await getTextField(page, "Work email").fill(email);
  await getTextField(page, "Password").fill(password);
  await getButton(page, "Sign in").click();
};

export const submitNewAccount = async (page: Page, name: string, email: string) => {
  await getButton(page, "Create an account").click();
  await getTextField(page, "Full name").fill(name);
  await getTextField(page, "Work email").fill(email);
  await getTextField(page, "Password").fill(TEST_PASSWORD);
  await getButton(page, "Create account").click();
};

export const confirmDialog = (page: Page, label: string) =>
  page.getByRole("alertdialog").getByRole("button", { name: label, exact: true }).click();

/** Presses `buttonName` and returns the provider's consent page that it opens. */
export const openConsentPage = async (page: Page, buttonName: string) => {
  const popup = page.waitForEvent("popup");
  await getButton(page, buttonName).click();
  return popup;
};

/** Answers the consent page of any fake provider as the account `email`. */
export const answerConsent = async (
  page: Page,
  buttonName: string,
  email: string,
  decision = "Allow",
) => {
  const consentPage = await openConsentPage(page, buttonName);
  await consentPage.getByLabel(/Use another account|Username/).fill(email);
  // The page closes itself after the redirect.
  await getButton(consentPage, decision).click({ noWaitAfter: true });
};

export const addExclusion = async (page: Page, party: string, label = "") => {
  await getButton(page, "Add exclusion").click();
  const partyField = getTextField(page, "Number, email address or domain");
  await expect(partyField).toBeFocused();
  await partyField.fill(party);
  await getTextField(page, "Label (optional)").fill(label);
  await getButton(page, "Exclude").click();
};

/** Waits until `text` is on the screen, then captures it as `name`. */
export const captureWithText = async (phone: Phone, text: string, name: string) => {
  await expect(getVisibleText(phone.page, text).first()).toBeVisible();
  await phone.capture(name);
};
