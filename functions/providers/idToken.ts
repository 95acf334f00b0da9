import { createRemoteJWKSet, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from "jose";
import type { ServerContext } from "../core/context";

/** The person that a verified ID token names. */
export type Identity = {
  /** The provider's immutable key of the account. */
  subject: string;
  email: string | null;
  /** True only when the provider is authoritative for `email`. */
  isEmailVerified: boolean;
  name: string | null;
};

export type IdTokenResponse = { idToken: string | null; nonce: string };

export class InvalidIdTokenError extends Error {
  override name = "InvalidIdTokenError";
}

const CLOCK_TOLERANCE_SECONDS = 60;

/** A key set caches the provider's keys between requests. */
const keySetsByUrl = new Map<string, JWTVerifyGetKey>();

const getKeySet = (jwksUrl: string): JWTVerifyGetKey => {
  const keySet = keySetsByUrl.get(jwksUrl) ?? createRemoteJWKSet(new URL(jwksUrl));
  keySetsByUrl.set(jwksUrl, keySet);
  return keySet;
};

/** Verifies the signature, `aud`, `exp`, `nonce` and `iss` of `idToken`, and returns its claims. */
export const verifyIdToken = async <Claims>(
  context: ServerContext,
  { idToken, nonce }: IdTokenResponse,
  expected: { jwksUrl: string; clientId: string; getIssuers: (claims: Claims) => string[] },
): Promise<Claims & JWTPayload> => {
  const { payload } = await jwtVerify<Claims>(idToken ?? "", getKeySet(expected.jwksUrl), {
    algorithms: ["RS256"],
    audience: expected.clientId,
    requiredClaims: ["sub", "exp"],
    currentDate: new Date(context.getTime()),
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((cause: unknown) => {
    throw new InvalidIdTokenError("The ID token failed verification", { cause });
  });
  if (payload.nonce !== nonce) throw new InvalidIdTokenError("Claim `nonce` does not match");
  if (!expected.getIssuers(payload).includes(payload.iss ?? "")) {
    throw new InvalidIdTokenError("Claim `iss` does not match");
  }
  return payload;
};
