import type { GoogleSettings } from "@ringnote/functions/core/settings";
import { GOOGLE_CLIENT } from "../clientCredentials";

export const GOOGLE_PATHS = {
  authorization: "/o/oauth2/v2/auth",
  token: "/token",
  revocation: "/revoke",
  jwks: "/oauth2/v3/certs",
};

export const getFakeGoogleSettings = (origin: string): GoogleSettings => ({
  ...GOOGLE_CLIENT,
  issuer: origin,
  authorizationUrl: `${origin}${GOOGLE_PATHS.authorization}`,
  tokenUrl: `${origin}${GOOGLE_PATHS.token}`,
  revocationUrl: `${origin}${GOOGLE_PATHS.revocation}`,
  jwksUrl: `${origin}${GOOGLE_PATHS.jwks}`,
  calendarRootUrl: `${origin}/`,
  gmailRootUrl: `${origin}/`,
});
