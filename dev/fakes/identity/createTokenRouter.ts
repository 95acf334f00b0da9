import { generateKeyPairSync, randomUUID } from "node:crypto";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import express, { type Router } from "express";
import { SignJWT } from "jose";
import { ACCESS_TOKEN_LIFETIME_MS, type Grant, type GrantStore } from "./createGrantStore";
import type { FakeAccount } from "./fakeAccount";
import type { IdentityDialect } from "./identityDialect";

type TokenRouterOptions = {
  dialect: IdentityDialect;
  grants: GrantStore;
  getTime: () => number;
  /** Called for each valid refresh request. Returns false to answer it with 503. */
  admitRefresh: (account: FakeAccount) => boolean;
  getClaimOverrides: (account: FakeAccount) => Record<string, unknown>;
};

const EXPIRES_IN_SECONDS = ACCESS_TOKEN_LIFETIME_MS / SECOND_MS;

/** One key for all servers of a process, because generating it takes about 100 ms. */
const { publicKey, privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
const KEY_ID = randomUUID();

/** Serves the token, revocation and JWKS endpoints. */
export const createTokenRouter = (options: TokenRouterOptions): Router => {
  const { dialect, grants, getTime } = options;
  const router = express.Router();

  const signIdToken = ({ account, query }: Grant): Promise<string> => {
    const issuedAt = Math.floor(getTime() / SECOND_MS);
    return new SignJWT({
      ...dialect.getClaims(account),
      aud: dialect.client.clientId,
      nonce: query.get("nonce") ?? undefined,
      iat: issuedAt,
      exp: issuedAt + EXPIRES_IN_SECONDS,
      ...options.getClaimOverrides(account),
    })
      .setProtectedHeader({ alg: "RS256", kid: KEY_ID })
      .sign(privateKey);
  };

  const issueTokens = async (grant: Grant, includesRefreshToken: boolean): Promise<object> => ({
    token_type: "Bearer",
    access_token: grants.issueAccessToken(grant),
    expires_in: EXPIRES_IN_SECONDS,
    scope: grant.scopes.join(" "),
    refresh_token: includesRefreshToken ? grants.issueRefreshToken(grant) : undefined,
    id_token: grant.scopes.includes("openid") ? await signIdToken(grant) : undefined,
  });

  router.post(dialect.paths.token, express.urlencoded(), async (request, response) => {
    const body: Record<string, string | undefined> = request.body ?? {};
    const refuse = (status: number, error: string, description: string): unknown =>
      response.status(status).json({ error, error_description: description });

    const { clientId, clientSecret } = dialect.client;
    if (body.client_id !== clientId || body.client_secret !== clientSecret) {
      return refuse(401, "invalid_client", "Unauthorized");
    }
    if (body.grant_type === "authorization_code") {
      const grant = grants.redeemCode(body);
      if (!grant) return refuse(400, "invalid_grant", "The code is invalid or was redeemed.");
      return response.json(await issueTokens(grant, dialect.issuesRefreshToken(grant.query)));
    }
    if (body.grant_type !== "refresh_token") {
      return refuse(400, "unsupported_grant_type", "Invalid grant_type.");
    }
    const grant = grants.findByRefreshToken(body.refresh_token ?? "");
    if (!grant) return refuse(400, "invalid_grant", dialect.revokedGrantDescription);
    if (!options.admitRefresh(grant.account)) {
      return refuse(503, "temporarily_unavailable", "Try again later.");
    }
    return response.json(await issueTokens(grant, dialect.rotatesRefreshTokens));
  });

  if (dialect.paths.revocation) {
    router.post(dialect.paths.revocation, express.urlencoded(), (request, response) => {
      const token = String(request.body?.token);
      const grant = grants.findByRefreshToken(token) ?? grants.findByAccessToken(token);
      if (!grant) return response.status(400).json({ error: "invalid_token" });
      // Google ends all of the account's grants to the client.
      grants.revokeGrants(grant.account);
      return response.json({});
    });
  }

  router.get(dialect.paths.jwks, (_request, response) => {
    const key = { ...publicKey.export({ format: "jwk" }), kid: KEY_ID, alg: "RS256", use: "sig" };
    response.json({ keys: [key] });
  });

  return router;
};
