import type { Page } from "@playwright/test";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import type { Member } from "@ringnote/domains/accounts/member";
import { expect, test } from "../support/browserFixtures";
import type { Phone } from "../support/createPhoneDriver";

const openConnections = async (phone: Phone, member: Member) => {
  await phone.signIn(member);
  await phone.page.getByRole("button", { name: "Connect mailbox" }).click();
};

const openConsentPage = async (page: Page, buttonName: string) => {
  const popup = page.waitForEvent("popup");
  await page.getByRole("button", { name: buttonName }).click();
  return popup;
};

const answerConsentPage = async (consentPage: Page, email: string, decision: string) => {
  await consentPage.getByLabel("Use another account").fill(email);
  await consentPage.getByRole("button", { name: decision }).click();
};

test("single sign-on opens the member's account", async ({ phone, team }) => {
  await phone.launch();

  const consentPage = await openConsentPage(phone.page, "Continue with Microsoft");
  await answerConsentPage(consentPage, team.rep.email, "Allow");

  await expect(phone.page.getByText("No activity yet")).toBeVisible();
});

test("a connected mailbox reaches Salesforce", async ({ server, phone, team, crm }) => {
  server.fakes.google.mail.deliver(team.rep.email, { from: CUSTOMERS.priya.email });
  await openConnections(phone, team.rep);

  const consentPage = await openConsentPage(phone.page, "Connect Google");
  await answerConsentPage(consentPage, team.rep.email, "Allow");

  await expect(phone.page.getByText(/^Synced /)).toHaveCount(2);
  await expect
    .poll(() => crm.org.listRecords("Task"))
    .toMatchObject([{ WhoId: crm.recordIds.priya }]);
});

test("closing the consent page is reported as a cancellation", async ({ phone, team }) => {
  await openConnections(phone, team.rep);

  const consentPage = await openConsentPage(phone.page, "Connect Google");
  await consentPage.close();

  await expect(phone.page.getByText("Nothing was connected")).toBeVisible();
});

test("required administrator approval offers a link to send", async ({ phone, team }) => {
  await openConnections(phone, team.rep);

  const consentPage = await openConsentPage(phone.page, "Connect Microsoft");
  await answerConsentPage(consentPage, team.rep.email, "Needs administrator approval");

  await expect(phone.page.getByRole("button", { name: "Send link" })).toBeVisible();
});
