import { getEmailDomain, normalizeEmailAddress } from "@ringnote/domains/email/address";
import type { ServerContext } from "../../core/context";
import { verifyIdToken, type Identity, type IdTokenResponse } from "../idToken";
import { getProviderSettings } from "../providerSettings";

type GoogleClaims = {
  sub: string;
  email?: string;
  email_verified?: boolean;
  /** The Google Workspace domain that manages the account. */
  hd?: string;
  name?: string;
};

export const verifyGoogleIdentity = async (
  context: ServerContext,
  response: IdTokenResponse,
): Promise<Identity> => {
  const { issuer, jwksUrl, clientId } = getProviderSettings(context.settings, "google");
  const claims = await verifyIdToken<GoogleClaims>(context, response, {
    jwksUrl,
    clientId,
    getIssuers: () => [issuer, new URL(issuer).host],
  });
  const email = normalizeEmailAddress(claims.email);
  // Any other address was checked once, at sign-up, and may have a new owner.
  const isHostedByGoogle = !!claims.hd || getEmailDomain(email ?? "") === "gmail.com";
  return {
    subject: claims.sub,
    email,
    isEmailVerified: claims.email_verified === true && isHostedByGoogle,
    name: claims.name ?? null,
  };
};
