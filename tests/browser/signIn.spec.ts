import { answerConsent, listEmailsTo, submitSignIn } from "../support/accountScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getTextField } from "../support/locators";

test("a wrong password shows an inline error, and the right one signs in", async ({
  phone,
  page,
  team,
}) => {
  await phone.launch();

  await submitSignIn(page, team.rep.email, "not the password");
  await expect(page.getByRole("alert")).toHaveText("That email and password don’t match.");
  await submitSignIn(page, ` ${team.rep.email.toUpperCase()} `);

  await expect(page.getByText("No activity yet")).toBeVisible();
});

test("signing in offline says to check the connection", async ({ phone, page, domain }) => {
  await phone.launch({ isOnline: false });

  await submitSignIn(page, `sam@${domain}`);

  await expect(page.getByRole("alert")).toHaveText("Can’t sign in, check your connection");
});

test("Forgot password sends a reset link to the typed address", async ({
  server,
  phone,
  page,
  team,
}) => {
  await phone.launch();
  await getTextField(page, "Work email").fill(team.rep.email);

  await getButton(page, "Forgot password?").click();
  await getButton(page, "Send reset link").click();

  await expect(page.getByText("Check your email")).toBeVisible();
  expect(await listEmailsTo(server, team.rep.email)).toMatchObject([
    { requestType: "PASSWORD_RESET" },
  ]);
});

test("single sign-on with Microsoft starts onboarding for a new user", async ({
  phone,
  page,
  domain,
}) => {
  await phone.launch();

  await answerConsent(page, "Continue with Microsoft", `noor@${domain}`);

  await expect(page.getByText("Step 1 of 4")).toBeVisible();
});

test("declined single sign-on shows an inline error", async ({ phone, page, domain }) => {
  await phone.launch();

  await answerConsent(page, "Continue with Google", `noor@${domain}`, "Deny");

  await expect(page.getByRole("alert")).toContainText("Sign-in was declined");
});
