import type { ConnectionService } from "@ringnote/domains/connections/connection";
import type { OAuthProvider } from "../oauthProvider";
import { getCallbackUrl, getProviderSettings } from "../providerSettings";

export const MICROSOFT_SERVICE_SCOPES: Record<ConnectionService, string> = {
  mail: "Mail.Read",
  calendar: "Calendars.Read",
};

const CONNECTION_SCOPE = [
  "openid profile email offline_access User.Read",
  ...Object.values(MICROSOFT_SERVICE_SCOPES),
].join(" ");

/** 65001: no consent is recorded. 90094 and 90095: only an administrator may consent. */
const ADMIN_APPROVAL_PATTERN = /AADSTS(65001|90094|90095)\b/;

export const microsoftOAuthProvider: OAuthProvider = {
  getClientSettings: (settings) => {
    const { clientId, clientSecret, loginOrigin } = getProviderSettings(settings, "microsoft");
    return {
      clientId,
      clientSecret,
      authorizationUrl: `${loginOrigin}/common/oauth2/v2.0/authorize`,
      tokenUrl: `${loginOrigin}/common/oauth2/v2.0/token`,
      revocationUrl: null,
    };
  },
  authorizationParameters: { scope: CONNECTION_SCOPE, prompt: "select_account" },
  isGrantRevoked: ({ error }) => error === "invalid_grant" || error === "interaction_required",
  isAdminApprovalRequired: ({ description }) => ADMIN_APPROVAL_PATTERN.test(description),
  getAdminApprovalUrl: (settings) => {
    const { clientId, loginOrigin } = getProviderSettings(settings, "microsoft");
    const query = new URLSearchParams({
      client_id: clientId,
      scope: CONNECTION_SCOPE,
      redirect_uri: getCallbackUrl(settings),
    });
    return `${loginOrigin}/organizations/v2.0/adminconsent?${query}`;
  },
};
