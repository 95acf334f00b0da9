import { setTimeout as delay } from "node:timers/promises";
import type { ServerContext } from "../../core/context";
import { runWithLease } from "../../core/lease";
import { CredentialRevokedError, ProviderUnavailableError } from "../../providers/errors";
import { refreshTokens, TOKEN_REQUEST_TIMEOUT_MS } from "../../providers/oauth/oauthClient";
import type { OAuthTokens } from "../../providers/oauthProvider";
import {
  discardRevokedCredential,
  readCredential,
  replaceTokens,
  type CredentialKey,
} from "./credentialStore";

const LEASE_DURATION_MS = 2 * TOKEN_REQUEST_TIMEOUT_MS;
const POLL_INTERVAL_MS = 150;
const MAX_POLL_COUNT = TOKEN_REQUEST_TIMEOUT_MS / POLL_INTERVAL_MS;

export const readTokens = async (
  context: ServerContext,
  key: CredentialKey,
): Promise<OAuthTokens> => {
  const credential = await readCredential(context, key);
  if (!credential) throw new CredentialRevokedError(`Credential "${key.name}" does not exist`);
  return credential.tokens;
};

const refreshUnlessReplaced = async (
  context: ServerContext,
  key: CredentialKey,
  staleAccessToken: string,
): Promise<void> => {
  const current = await readCredential(context, key);
  if (current?.tokens.accessToken !== staleAccessToken) return;
  try {
    const tokens = await refreshTokens(context, current.provider, current.tokens);
    await replaceTokens(context, key, current, tokens);
  } catch (error) {
    if (!(error instanceof CredentialRevokedError)) throw error;
    await discardRevokedCredential(context, key, current);
  }
};

/**
 * Returns the successor of `staleAccessToken`. One caller refreshes under a lease, and all callers
 * read the result from Firestore, so a token is always persisted before it is used.
 */
export const refreshCredential = async (
  context: ServerContext,
  key: CredentialKey,
  staleAccessToken: string,
): Promise<OAuthTokens> => {
  const leaseOptions = {
    workspaceId: key.workspaceId,
    name: `refresh_${key.name}`,
    durationMs: LEASE_DURATION_MS,
  };
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    const { isAcquired } = await runWithLease(context, leaseOptions, () =>
      refreshUnlessReplaced(context, key, staleAccessToken),
    );
    if (!isAcquired) await delay(POLL_INTERVAL_MS);
    const tokens = await readTokens(context, key);
    if (isAcquired || tokens.accessToken !== staleAccessToken) return tokens;
  }
  throw new ProviderUnavailableError(`Timed out waiting for the refresh of "${key.name}"`);
};
