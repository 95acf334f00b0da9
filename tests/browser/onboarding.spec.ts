import { createApplicant } from "@ringnote/dev/seed/createTeam";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { seedCustomers } from "@ringnote/dev/seed/customers";
import {
  answerConsent,
  FRESH_INSTALL,
  openVerificationLink,
  submitNewAccount,
  submitSignIn,
} from "../support/accountScreens";
import { getActivityRow, saveSummary } from "../support/activityScreens";
import { expect, test, type BrowserServer } from "../support/browserFixtures";
import type { Phone } from "../support/createPhoneDriver";
import { getButton, getTextField, getVisibleText, pressRow } from "../support/locators";

const SUMMARY = "Wants 25 seats from March.";

const signUp = async (server: BrowserServer, phone: Phone, name: string, email: string) => {
  await phone.launch(FRESH_INSTALL);
  await submitNewAccount(phone.page, name, email);
  await openVerificationLink(server, email);
};

/** Leaves the Salesforce step, skips the mailbox step and grants the permissions. */
const finishOnboarding = async ({ page }: Phone) => {
  await getButton(page, "Continue").click();
  await getButton(page, "Skip for now").click();
  await getButton(page, "Allow access").click();
  await getButton(page, "Start using Ringnote").click();
  await expect(page.getByText("No activity yet")).toBeVisible();
};

test("acceptance check 1: from an empty backend, an admin sets up and a new rep logs a call", async ({
  server,
  domain,
  phone: repPhone,
  createPhone,
}) => {
  const admin = { name: "Dana Whitfield", email: `dana@${domain}` };
  const rep = { name: "Sam Rivera", email: `sam@${domain}` };
  const org = server.fakes.salesforce.createOrg({ admin });
  const repUserId = org.addUser(rep);
  const owners = { rep: repUserId, secondRep: repUserId, thirdRep: repUserId };
  const { recordIds } = seedCustomers(org, owners, Date.now());

  const inviteCode = await test.step("the admin creates the workspace", async () => {
    const adminPhone = await createPhone();
    const { page } = adminPhone;
    await signUp(server, adminPhone, admin.name, admin.email);
    await getButton(page, "I’ve verified my email").click();
    await page.getByRole("radio", { name: "Create a workspace" }).click();
    await getTextField(page, "Workspace name").fill("Fernhill");
    await getButton(page, "Create workspace").click();
    await answerConsent(page, "Connect Salesforce", admin.email);
    await finishOnboarding(adminPhone);

    await page.getByRole("tab", { name: "More" }).click();
    await pressRow(page, "Team");
    await getButton(page, "Invite teammates").click();
    return getVisibleText(page, /^[A-Z0-9]{4}-[A-Z0-9]{4}$/).innerText();
  });

  const { page } = repPhone;
  await signUp(server, repPhone, rep.name, rep.email);
  // Android can end the app while the rep is in their mail app.
  await repPhone.launch(FRESH_INSTALL);
  await getTextField(page, "Invite code").fill(` ${inviteCode.toLowerCase()}`);
  await getButton(page, "Join workspace").click();
  await finishOnboarding(repPhone);
  await repPhone.device.addCall({ phoneNumber: CUSTOMERS.priya.phone, durationSec: 30 });
  await saveSummary(page, SUMMARY);

  await expect(getActivityRow(page, CUSTOMERS.priya.name)).toContainText("Synced");
  expect(
    org.listRecords("Task").filter(({ Description }) => Description === SUMMARY),
  ).toMatchObject([{ WhoId: recordIds.priya, OwnerId: repUserId }]);
});

test("an invite link fills in the code after sign-in, and a restart resumes the step", async ({
  server,
  team,
  phone,
  page,
}) => {
  const applicant = await createApplicant(server, {
    displayName: "Noor Haddad",
    email: `noor@${team.domain}`,
  });
  await phone.launch({ path: `join/${team.inviteCode}` });
  await submitSignIn(page, applicant.email);
  await getButton(page, "Join workspace").click();
  await getButton(page, "Continue").click();

  await phone.launch();

  await expect(page.getByText("Step 3 of 4")).toBeVisible();
});
