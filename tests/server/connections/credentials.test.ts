import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import type { Member } from "@ringnote/domains/accounts/member";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { getAccountCredentialKey } from "@ringnote/functions/features/connections/connectionDocuments";
import { callWithCredential } from "@ringnote/functions/features/credentials/callWithCredential";
import { readTokens } from "@ringnote/functions/features/credentials/refreshCredential";
import {
  AccessTokenRejectedError,
  CredentialRevokedError,
  ProviderUnavailableError,
} from "@ringnote/functions/providers/errors";
import { requestGraph } from "@ringnote/functions/providers/microsoft/requestGraph";
import { expect, vi } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { test as serverTest } from "../../support/serverFixtures";

const test = serverTest.extend<{ member: Member }>({
  member: async ({ server, team }, use) => {
    await connectAccount(server, team.rep, "microsoft");
    await use(team.rep);
  },
});

const getKey = (member: Member) => getAccountCredentialKey(member.workspaceId, member.id);

const requestInbox = ({ context }: TestServer, member: Member) =>
  callWithCredential(context, getKey(member), ({ accessToken }) =>
    requestGraph(context.settings, accessToken, { path: "/me/mailFolders/inbox" }),
  );

const getRefreshCount = (server: TestServer, member: Member) =>
  server.fakes.microsoft.identity.getRequestCount(member.email, "refresh");

test("the stored document does not contain the tokens", async ({ server, member }) => {
  const { accessToken, refreshToken } = await readTokens(server.context, getKey(member));

  const { docs } = await server.context.firestore.collectionGroup("credentials").get();

  expect(JSON.stringify(docs[0]?.data())).not.toMatch(new RegExp(`${accessToken}|${refreshToken}`));
});

test("ten concurrent calls on an expired token make one refresh", async ({ server, member }) => {
  server.advanceTime(2 * HOUR_MS);
  const getAccessToken = () =>
    callWithCredential(server.context, getKey(member), async ({ accessToken }) => accessToken);

  const accessTokens = await Promise.all(Array.from({ length: 10 }, getAccessToken));

  expect(getRefreshCount(server, member)).toBe(1);
  expect(new Set(accessTokens).size).toBe(1);
});

test("a rejected token is refreshed and the request is resent", async ({ server, member }) => {
  server.fakes.microsoft.identity.expireAccessTokens(member.email);

  await expect(requestInbox(server, member)).resolves.toHaveProperty("id");
});

test("a request is resent only once", async ({ server, member }) => {
  const request = vi.fn().mockRejectedValue(new AccessTokenRejectedError());

  const call = callWithCredential(server.context, getKey(member), request);

  await expect(call).rejects.toThrow(CredentialRevokedError);
  expect(request).toHaveBeenCalledTimes(2);
});

test("a rotated refresh token is persisted before the request", async ({ server, member }) => {
  const previous = await readTokens(server.context, getKey(member));
  server.advanceTime(2 * HOUR_MS);

  const stored = await callWithCredential(server.context, getKey(member), () =>
    readTokens(server.context, getKey(member)),
  );

  expect(stored.refreshToken).not.toBe(previous.refreshToken);
});

test("a refresh response without a refresh token keeps the stored one", async ({
  server,
  team,
}) => {
  await connectAccount(server, team.rep, "google");
  const previous = await readTokens(server.context, getKey(team.rep));
  server.advanceTime(2 * HOUR_MS);

  const stored = await callWithCredential(server.context, getKey(team.rep), () =>
    readTokens(server.context, getKey(team.rep)),
  );

  expect(stored.accessToken).not.toBe(previous.accessToken);
  expect(stored.refreshToken).toBe(previous.refreshToken);
});

test("a transient refresh failure keeps the credential", async ({ server, member }) => {
  server.advanceTime(2 * HOUR_MS);
  server.fakes.microsoft.identity.failNextRefresh(member.email);

  await expect(requestInbox(server, member)).rejects.toThrow(ProviderUnavailableError);

  await expect(requestInbox(server, member)).resolves.toHaveProperty("id");
});

test("a revoked grant throws CredentialRevokedError", async ({ server, member }) => {
  server.fakes.microsoft.identity.revokeGrants(member.email);

  await expect(requestInbox(server, member)).rejects.toThrow(CredentialRevokedError);
});
