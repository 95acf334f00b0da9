import { ACCOUNT_PROVIDERS, type AccountProvider } from "@ringnote/domains/connections/connection";
import {
  completeSingleSignOnOperation,
  startSingleSignOnOperation,
} from "@ringnote/domains/connections/operations";
import { describe, expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { test } from "../../support/serverFixtures";

const EMAIL = "noor@fernhill.example";

const grantConsent = async (server: TestServer, provider: AccountProvider) => {
  const page = await server.call(startSingleSignOnOperation, null, { provider });
  const callbackUrl = server.fakes[provider].identity.consent(page.authorizationUrl, EMAIL);
  return { callbackUrl, appSecret: page.appSecret };
};

/** Returns the user id in the custom token. */
const signIn = async (server: TestServer, provider: AccountProvider): Promise<string> => {
  const input = await grantConsent(server, provider);
  const result = await server.call(completeSingleSignOnOperation, null, input);
  if (result.status !== "authenticated") throw new Error(`Unexpected status "${result.status}"`);
  return JSON.parse(Buffer.from(result.customToken.split(".")[1] ?? "", "base64url").toString())
    .uid;
};

describe.for(ACCOUNT_PROVIDERS)("%s", (provider) => {
  test("the first sign-in creates a verified user", async ({ server }) => {
    const userId = await signIn(server, provider);

    expect(await server.context.auth.getUser(userId)).toMatchObject({
      email: EMAIL,
      emailVerified: true,
    });
  });

  test("a verified claim signs in to the verified account of that address", async ({ server }) => {
    const user = await server.context.auth.createUser({ email: EMAIL, emailVerified: true });

    expect(await signIn(server, provider)).toBe(user.uid);
  });

  test("an unverified claim never reaches an existing account", async ({ server }) => {
    await server.context.auth.createUser({ email: EMAIL, emailVerified: true });
    server.fakes[provider].identity.saveAccount({ email: EMAIL, isEmailVerified: false });

    await expect(signIn(server, provider)).rejects.toMatchObject({
      reason: "sso_email_unverified",
    });
  });

  test("the identity key outlasts a change of address", async ({ server }) => {
    const userId = await signIn(server, provider);
    server.fakes[provider].identity.overrideIdTokenClaims(EMAIL, { email: "new@fernhill.example" });

    expect(await signIn(server, provider)).toBe(userId);
  });

  test.for([{ aud: "other-client" }, { iss: "other-issuer" }, { nonce: "other" }, { exp: 1 }])(
    "an ID token with %o is refused",
    async (claims, { server }) => {
      server.fakes[provider].identity.overrideIdTokenClaims(EMAIL, claims);

      await expect(signIn(server, provider)).rejects.toMatchObject({
        reason: "authorization_failed",
      });
    },
  );
});

test("an unverified password account is not linked", async ({ server }) => {
  await server.context.auth.createUser({ email: EMAIL, password: "set-by-anyone" });

  await expect(signIn(server, "google")).rejects.toMatchObject({
    reason: "sso_account_unverified",
  });
});

test("a reassigned address does not reach its previous owner's account", async ({ server }) => {
  await signIn(server, "google");
  server.fakes.google.identity.saveAccount({ email: EMAIL, id: "next-employee" });

  await expect(signIn(server, "google")).rejects.toMatchObject({ reason: "sso_account_conflict" });
});

test("the redirect is useless without the secret of the app that started it", async ({
  server,
}) => {
  const { callbackUrl } = await grantConsent(server, "google");
  const { appSecret } = await grantConsent(server, "google");

  const completion = server.call(completeSingleSignOnOperation, null, { callbackUrl, appSecret });

  await expect(completion).rejects.toMatchObject({ reason: "authorization_expired" });
});

test("the redirect signs in once", async ({ server }) => {
  const input = await grantConsent(server, "google");
  await server.call(completeSingleSignOnOperation, null, input);

  const replay = server.call(completeSingleSignOnOperation, null, input);

  await expect(replay).rejects.toMatchObject({ reason: "authorization_expired" });
});
