import { createHash, randomBytes } from "node:crypto";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { OrgState } from "../orgState";

const CODE_LIFETIME_MS = 15 * MINUTE_MS;
const MAX_GRANTS_PER_USER = 5;

export type Grant = {
  userId: string;
  scopes: string[];
  refreshToken: string | null;
  replacedRefreshTokens: Set<string>;
  accessTokens: Set<string>;
};

export type IssuedTokens = { grant: Grant; accessToken: string; refreshToken: string | null };

type CodeRequest = { userId: string; scopes: string[]; redirectUri: string; codeChallenge: string };
type CodeExchange = { code: string; redirectUri: string; codeVerifier: string };

export class OAuthError extends Error {
  override name = "OAuthError";
  readonly code: string;

  constructor(code: string, description: string) {
    super(description);
    this.code = code;
  }
}

export type GrantStore = {
  createGrant: (userId: string, scopes: string[]) => IssuedTokens;
  createCode: (request: CodeRequest) => string;
  exchangeCode: (exchange: CodeExchange) => IssuedTokens;
  refresh: (refreshToken: string) => IssuedTokens;
  /** Returns false for an unknown token. */
  revoke: (token: string) => boolean;
  findByAccessToken: (accessToken: string) => Grant | undefined;
  expireAccessTokens: () => void;
  revokeAll: () => void;
  getGrantCount: () => number;
  getRefreshCount: () => number;
};

/** Every code and token starts with the id of its org. */
export const getTokenOrgId = (token: string): string => token.split("!")[0] ?? "";

const isValidVerifier = (verifier: string, challenge: string): boolean =>
  /^[\w.~-]{43,128}$/.test(verifier) &&
  createHash("sha256").update(verifier).digest("base64url") === challenge;

/** Holds one org's authorization codes and approvals. */
export const createGrantStore = (org: OrgState): GrantStore => {
  const grants = new Set<Grant>();
  const codes = new Map<string, CodeRequest & { expiresAt: number }>();
  let refreshCount = 0;

  const createToken = (): string => `${org.id}!${randomBytes(24).toString("base64url")}`;

  const issueTokens = (grant: Grant, includesRefreshToken: boolean): IssuedTokens => {
    const accessToken = createToken();
    grant.accessTokens.add(accessToken);
    if (!includesRefreshToken) return { grant, accessToken, refreshToken: null };
    if (grant.refreshToken) grant.replacedRefreshTokens.add(grant.refreshToken);
    grant.refreshToken = createToken();
    return { grant, accessToken, refreshToken: grant.refreshToken };
  };

  const createGrant: GrantStore["createGrant"] = (userId, scopes) => {
    const userGrants = [...grants].filter((grant) => grant.userId === userId);
    if (userGrants[0] && userGrants.length >= MAX_GRANTS_PER_USER) grants.delete(userGrants[0]);
    const grant: Grant = {
      userId,
      scopes,
      refreshToken: null,
      replacedRefreshTokens: new Set(),
      accessTokens: new Set(),
    };
    grants.add(grant);
    return issueTokens(grant, scopes.includes("refresh_token"));
  };

  const findByAccessToken: GrantStore["findByAccessToken"] = (token) =>
    [...grants].find(({ accessTokens }) => accessTokens.has(token));

  return {
    createGrant,
    findByAccessToken,
    createCode: (request) => {
      const code = createToken();
      codes.set(code, { ...request, expiresAt: org.getTime() + CODE_LIFETIME_MS });
      return code;
    },
    exchangeCode: ({ code, redirectUri, codeVerifier }) => {
      const request = codes.get(code);
      codes.delete(code);
      if (!request || request.expiresAt < org.getTime()) {
        throw new OAuthError("invalid_grant", "expired authorization code");
      }
      if (request.redirectUri !== redirectUri) {
        throw new OAuthError("redirect_uri_mismatch", "redirect_uri must match configuration");
      }
      if (!isValidVerifier(codeVerifier, request.codeChallenge)) {
        throw new OAuthError("invalid_grant", "invalid code verifier");
      }
      return createGrant(request.userId, request.scopes);
    },
    refresh: (refreshToken) => {
      refreshCount += 1;
      for (const grant of grants) {
        if (grant.refreshToken === refreshToken) {
          return issueTokens(grant, org.options.rotatesRefreshTokens);
        }
        // Reuse of a replaced refresh token revokes the current one and its access tokens.
        if (grant.replacedRefreshTokens.has(refreshToken)) grants.delete(grant);
      }
      throw new OAuthError("invalid_grant", "expired access/refresh token");
    },
    revoke: (token) => {
      const grant = [...grants].find(({ refreshToken }) => refreshToken === token);
      return grant ? grants.delete(grant) : !!findByAccessToken(token)?.accessTokens.delete(token);
    },
    expireAccessTokens: () => grants.forEach(({ accessTokens }) => accessTokens.clear()),
    revokeAll: () => grants.clear(),
    getGrantCount: () => grants.size,
    getRefreshCount: () => refreshCount,
  };
};
