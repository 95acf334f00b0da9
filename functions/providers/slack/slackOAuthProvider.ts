import type { OAuthProvider } from "../oauthProvider";
import { getProviderSettings } from "../providerSettings";

export const BOT_SCOPES = ["commands", "chat:write", "im:write", "users:read", "users:read.email"];

/** `team` is null for an installation into a whole Enterprise organization. */
type SlackTeam = { id: string; name: string } | null;

export const slackOAuthProvider: OAuthProvider = {
  getClientSettings: (settings) => {
    const { clientId, clientSecret, origin } = getProviderSettings(settings, "slack");
    return {
      clientId,
      clientSecret,
      authorizationUrl: `${origin}/oauth/v2/authorize`,
      tokenUrl: `${origin}/api/oauth.v2.access`,
      revocationUrl: `${origin}/api/auth.revoke`,
    };
  },
  authorizationParameters: { scope: BOT_SCOPES.join(",") },
  // Slack accepts PKCE only from an app that is registered, irreversibly, as a public client.
  omitsPkce: true,
  // Slack's `token_type` is "bot", although the token is sent as a bearer token.
  normalizeTokenResponse: (response) => ({ ...response, token_type: "bearer" }),
  readMetadata: (response) => {
    const team = response.team as SlackTeam;
    return { teamId: team?.id ?? "", teamName: team?.name ?? "" };
  },
};
