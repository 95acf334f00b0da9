import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { AccessTokenRejectedError, CredentialRevokedError } from "../../providers/errors";
import type { OAuthTokens } from "../../providers/oauthProvider";
import type { CredentialKey } from "./credentialStore";
import { readTokens, refreshCredential } from "./refreshCredential";

/** A token that expires within this time is refreshed before the request. */
const EXPIRY_MARGIN_MS = MINUTE_MS;

export type Credential = Pick<OAuthTokens, "accessToken" | "metadata">;

/**
 * Runs `request` with a valid access token. When `request` throws `AccessTokenRejectedError`, it
 * runs once more with a refreshed token. Throws `CredentialRevokedError` when only a new consent
 * helps, and `ProviderUnavailableError` when the refresh failed for another reason.
 */
export type CredentialCaller = <Result>(
  request: (credential: Credential) => Promise<Result>,
) => Promise<Result>;

/** Returns a caller that reads the credential once, for a run of several requests. */
export const createCredentialCaller = (
  context: ServerContext,
  key: CredentialKey,
): CredentialCaller => {
  let latestTokens: OAuthTokens | null = null;
  let pendingRefresh: Promise<OAuthTokens> | null = null;

  const refresh = async ({ accessToken }: OAuthTokens): Promise<OAuthTokens> => {
    // Concurrent requests share one refresh, so none still waits for the lease after a failure.
    pendingRefresh ??= refreshCredential(context, key, accessToken).finally(() => {
      pendingRefresh = null;
    });
    latestTokens = await pendingRefresh;
    return latestTokens;
  };

  const getUnexpiredTokens = async (): Promise<OAuthTokens> => {
    latestTokens ??= await readTokens(context, key);
    const remainingMs = (latestTokens.expiresAt ?? Infinity) - context.getTime();
    return remainingMs > EXPIRY_MARGIN_MS ? latestTokens : refresh(latestTokens);
  };

  return async (request) => {
    const tokens = await getUnexpiredTokens();
    try {
      return await request(tokens);
    } catch (error) {
      if (!(error instanceof AccessTokenRejectedError)) throw error;
    }
    try {
      return await request(await refresh(tokens));
    } catch (error) {
      if (!(error instanceof AccessTokenRejectedError)) throw error;
      throw new CredentialRevokedError(`The refreshed token of "${key.name}" was rejected`);
    }
  };
};

export const callWithCredential = <Result>(
  context: ServerContext,
  key: CredentialKey,
  request: (credential: Credential) => Promise<Result>,
): Promise<Result> => createCredentialCaller(context, key)(request);
