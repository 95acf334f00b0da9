import { createHash, randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { FakeAccount } from "./fakeAccount";

export const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;

export type Grant = {
  account: FakeAccount;
  scopes: string[];
  /** The query of the authorization request. */
  query: URLSearchParams;
  isRevoked: boolean;
};

type ExpiringGrant = { grant: Grant; expiresAt: number };

export type GrantStore = {
  issueCode: (grant: Grant) => string;
  /** Returns the grant once, and only for the `redirect_uri` and PKCE verifier of its request. */
  redeemCode: (parameters: Record<string, string | undefined>) => Grant | null;
  issueAccessToken: (grant: Grant) => string;
  issueRefreshToken: (grant: Grant) => string;
  findByAccessToken: (token: string) => Grant | null;
  findByRefreshToken: (token: string) => Grant | null;
  expireAccessTokens: (account: FakeAccount) => void;
  revokeGrants: (account: FakeAccount) => void;
  hasGrant: (account: FakeAccount) => boolean;
};

export const createGrantStore = (getTime: () => number): GrantStore => {
  const grants: Grant[] = [];
  const codes = new Map<string, ExpiringGrant>();
  const accessTokens = new Map<string, ExpiringGrant>();
  const refreshTokens = new Map<string, ExpiringGrant>();

  const issue = (tokens: Map<string, ExpiringGrant>, grant: Grant, lifetimeMs: number): string => {
    const token = randomUUID();
    tokens.set(token, { grant, expiresAt: getTime() + lifetimeMs });
    return token;
  };

  const find = (tokens: Map<string, ExpiringGrant>, token: string): Grant | null => {
    const entry = tokens.get(token);
    return entry && entry.expiresAt > getTime() && !entry.grant.isRevoked ? entry.grant : null;
  };

  return {
    issueCode: (grant) => {
      grants.push(grant);
      return issue(codes, grant, CODE_LIFETIME_MS);
    },
    redeemCode: ({ code = "", code_verifier = "", redirect_uri }) => {
      const grant = find(codes, code);
      codes.delete(code);
      const challenge = createHash("sha256").update(code_verifier).digest("base64url");
      const isValid =
        grant?.query.get("code_challenge") === challenge &&
        grant.query.get("redirect_uri") === redirect_uri;
      return isValid ? grant : null;
    },
    issueAccessToken: (grant) => issue(accessTokens, grant, ACCESS_TOKEN_LIFETIME_MS),
    issueRefreshToken: (grant) => issue(refreshTokens, grant, Infinity),
    findByAccessToken: (token) => find(accessTokens, token),
    findByRefreshToken: (token) => find(refreshTokens, token),
    expireAccessTokens: (account) => {
      for (const [token, { grant }] of accessTokens) {
        if (grant.account === account) accessTokens.delete(token);
      }
    },
    revokeGrants: (account) => {
      for (const grant of grants) if (grant.account === account) grant.isRevoked = true;
    },
    hasGrant: (account) => grants.some((grant) => grant.account === account && !grant.isRevoked),
  };
};
