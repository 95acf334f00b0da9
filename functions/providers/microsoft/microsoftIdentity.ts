import { normalizeEmailAddress } from "@ringnote/domains/email/address";
import type { ServerContext } from "../../core/context";
import {
  InvalidIdTokenError,
  verifyIdToken,
  type Identity,
  type IdTokenResponse,
} from "../idToken";
import { getProviderSettings } from "../providerSettings";

type MicrosoftClaims = {
  tid?: string;
  oid?: string;
  email?: string;
  preferred_username?: string;
  /** True when the tenant has verified the domain of `email`, which any tenant can set freely. */
  xms_edov?: boolean;
  name?: string;
};

export const verifyMicrosoftIdentity = async (
  context: ServerContext,
  response: IdTokenResponse,
): Promise<Identity> => {
  const { loginOrigin, clientId } = getProviderSettings(context.settings, "microsoft");
  const claims = await verifyIdToken<MicrosoftClaims>(context, response, {
    jwksUrl: `${loginOrigin}/common/discovery/v2.0/keys`,
    clientId,
    getIssuers: ({ tid }) => [`${loginOrigin}/${tid}/v2.0`],
  });
  if (!claims.tid || !claims.oid) throw new InvalidIdTokenError("Claim `tid` or `oid` is missing");
  return {
    subject: `${claims.tid}:${claims.oid}`,
    email: normalizeEmailAddress(claims.email ?? claims.preferred_username),
    isEmailVerified: !!claims.email && claims.xms_edov === true,
    name: claims.name ?? null,
  };
};
