import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import type { Member } from "@ringnote/domains/accounts/member";
import { deleteAccountOperation } from "@ringnote/domains/accounts/operations";
import { removeMemberOperation } from "@ringnote/domains/accounts/operations";
import { ACCOUNT_PROVIDERS, type AccountProvider } from "@ringnote/domains/connections/connection";
import {
  completeAuthorizationOperation,
  disconnectAccountOperation,
  listProvidersOperation,
  startAuthorizationOperation,
} from "@ringnote/domains/connections/operations";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { describe, expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { test } from "../../support/serverFixtures";
import { readConnection } from "./readConnection";

const EXPIRED = { reason: "authorization_expired" };

const grantConsent = async (
  server: TestServer,
  member: Member,
  provider: AccountProvider = "google",
) => {
  const { authorizationUrl } = await server.call(startAuthorizationOperation, member, { provider });
  return { callbackUrl: server.fakes[provider].identity.consent(authorizationUrl, member.email) };
};

describe.for(ACCOUNT_PROVIDERS)("%s", (provider) => {
  test("consent connects the mailbox and the calendar", async ({ server, team: { rep } }) => {
    expect(await connectAccount(server, rep, provider)).toEqual({ status: "connected" });

    const expected = { provider, status: "active", accountEmail: rep.email };
    expect(await readConnection(server, rep, "mail")).toMatchObject(expected);
    expect(await readConnection(server, rep, "calendar")).toMatchObject(expected);
  });

  test("a partial grant connects only the granted service", async ({ server, team: { rep } }) => {
    const result = await connectAccount(server, rep, provider, "allow_calendar");

    expect(result).toEqual({ status: "partly_granted", missingServices: ["mail"] });
    expect(await readConnection(server, rep, "mail")).toBeNull();
  });

  test("a denial is its own result", async ({ server, team: { rep } }) => {
    expect(await connectAccount(server, rep, provider, "deny")).toEqual({ status: "denied" });
  });

  test("required administrator approval is its own result", async ({ server, team: { rep } }) => {
    const result = await connectAccount(server, rep, provider, "require_admin_approval");

    expect(result.status).toBe("admin_approval_required");
  });
});

test("Microsoft's approval link ends on a confirmation page", async ({ server, team: { rep } }) => {
  const result = await connectAccount(server, rep, "microsoft", "require_admin_approval");

  const page = await fetch("approvalUrl" in result ? String(result.approvalUrl) : "");

  expect(await page.text()).toContain("Ringnote is approved");
});

test("the callback forwards only the OAuth parameters to the app", async ({ server, team }) => {
  const { callbackUrl } = await grantConsent(server, team.rep);

  const response = await fetch(`${callbackUrl}&next=elsewhere`, { redirect: "manual" });

  const appUrl = new URL(response.headers.get("location") ?? "");
  expect(appUrl.origin + appUrl.pathname).toBe(server.context.settings.appRedirectUrl);
  expect([...appUrl.searchParams.keys()]).toEqual(["state", "code"]);
});

test("a state is single-use", async ({ server, team: { rep } }) => {
  const input = await grantConsent(server, rep);
  await server.call(completeAuthorizationOperation, rep, input);

  const replay = server.call(completeAuthorizationOperation, rep, input);

  await expect(replay).rejects.toMatchObject(EXPIRED);
});

test("a state expires after 15 minutes", async ({ server, team: { rep } }) => {
  const input = await grantConsent(server, rep);
  server.advanceTime(16 * MINUTE_MS);

  const completion = server.call(completeAuthorizationOperation, rep, input);

  await expect(completion).rejects.toMatchObject(EXPIRED);
});

test("only the member who started a flow completes it", async ({ server, team }) => {
  const input = await grantConsent(server, team.rep);

  const completion = server.call(completeAuthorizationOperation, team.admin, input);

  await expect(completion).rejects.toMatchObject(EXPIRED);
});

test("a callback that is not a URL is refused", async ({ server, team: { rep } }) => {
  const completion = server.call(completeAuthorizationOperation, rep, { callbackUrl: "text" });

  await expect(completion).rejects.toMatchObject({ reason: "authorization_failed" });
});

test("an unconfigured provider is not listed", async ({ server }) => {
  server.context.settings.microsoft = null;

  const { providers } = await server.call(listProvidersOperation, null, {});

  expect(providers).toContain("google");
  expect(providers).not.toContain("microsoft");
});

test("connecting another account revokes the previous grant", async ({ server, team: { rep } }) => {
  await connectAccount(server, rep, "google");

  await connectAccount(server, rep, "microsoft");

  expect(server.fakes.google.identity.hasGrant(rep.email)).toBe(false);
});

test("the grant is revoked with the last disconnected service", async ({ server, team }) => {
  const { identity } = server.fakes.google;
  await connectAccount(server, team.rep, "google");

  await server.call(disconnectAccountOperation, team.rep, { services: ["mail"] });
  expect(identity.hasGrant(team.rep.email)).toBe(true);

  await server.call(disconnectAccountOperation, team.rep, { services: ["calendar"] });
  expect(identity.hasGrant(team.rep.email)).toBe(false);
});

test("disconnecting works after a change of the encryption key", async ({ server, team }) => {
  await connectAccount(server, team.rep, "google");
  server.context.settings.tokenEncryptionKey = Buffer.alloc(32, "new").toString("base64");

  await server.call(disconnectAccountOperation, team.rep, { services: ["mail", "calendar"] });

  expect((await server.context.firestore.collectionGroup("credentials").get()).size).toBe(0);
});

test("account deletion leaves no connection data", async ({ server, team: { rep } }) => {
  await connectAccount(server, rep, "google");

  await server.call(deleteAccountOperation, rep, {});

  for (const collection of ["connections", "connectionCursors", "credentials"]) {
    expect((await server.context.firestore.collectionGroup(collection).get()).size).toBe(0);
  }
});

test("a member who is removed during consent keeps no connection and no grant", async ({
  server,
  team: { rep, admin },
}) => {
  await server.call(removeMemberOperation, admin, { memberId: rep.id });

  // `connectAccount` passes the Member document that was read before the removal.
  await expect(connectAccount(server, rep, "google")).rejects.toMatchObject({
    reason: "forbidden",
  });

  expect(await readConnection(server, rep, "mail")).toBeNull();
  expect(server.fakes.google.identity.hasGrant(rep.email)).toBe(false);
});
