import type { ConnectionService } from "@ringnote/domains/connections/connection";
import type { OAuthProvider } from "../oauthProvider";
import { getProviderSettings } from "../providerSettings";

export const GOOGLE_SERVICE_SCOPES: Record<ConnectionService, string> = {
  mail: "https://www.googleapis.com/auth/gmail.readonly",
  calendar: "https://www.googleapis.com/auth/calendar.events.readonly",
};

export const googleOAuthProvider: OAuthProvider = {
  getClientSettings: (settings) => getProviderSettings(settings, "google"),
  authorizationParameters: {
    scope: ["openid", "email", "profile", ...Object.values(GOOGLE_SERVICE_SCOPES)].join(" "),
    access_type: "offline",
    // Without `consent`, a reconnection returns no refresh token.
    prompt: "select_account consent",
  },
  isAdminApprovalRequired: ({ error }) => error === "admin_policy_enforced",
};
