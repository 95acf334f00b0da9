import type { OAuthProviderId } from "@ringnote/domains/connections/operations";
import { googleOAuthProvider } from "../google/googleOAuthProvider";
import { microsoftOAuthProvider } from "../microsoft/microsoftOAuthProvider";
import type { OAuthProvider } from "../oauthProvider";
import { salesforceOAuthProvider } from "../salesforce/salesforceOAuthProvider";
import { slackOAuthProvider } from "../slack/slackOAuthProvider";

const OAUTH_PROVIDERS: Record<OAuthProviderId, OAuthProvider> = {
  google: googleOAuthProvider,
  microsoft: microsoftOAuthProvider,
  salesforce: salesforceOAuthProvider,
  slack: slackOAuthProvider,
};

export const getOAuthProvider = (providerId: OAuthProviderId): OAuthProvider =>
  OAUTH_PROVIDERS[providerId];
