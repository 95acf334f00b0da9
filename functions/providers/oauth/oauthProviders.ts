import type { OAuthProviderId } from "@ringnote/domains/connections/operations";
import { googleOAuthProvider } from "../google/googleOAuthProvider";
import { microsoftOAuthProvider } from "../microsoft/microsoftOAuthProvider";
import { salesforceOAuthProvider } from "../salesforce/salesforceOAuthProvider";
import type { OAuthProvider } from "./oauthProvider";

const OAUTH_PROVIDERS: Partial<Record<OAuthProviderId, OAuthProvider>> = {
  google: googleOAuthProvider,
  microsoft: microsoftOAuthProvider,
  salesforce: salesforceOAuthProvider,
};

export const getOAuthProvider = (providerId: OAuthProviderId): OAuthProvider => {
  const provider = OAUTH_PROVIDERS[providerId];
  if (!provider) throw new Error(`OAuth provider "${providerId}" is not registered`);
  return provider;
};
