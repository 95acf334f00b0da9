import { parseLoginHost, PRODUCTION_LOGIN_HOST } from "@ringnote/domains/crmConnection/loginHost";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { GrantMetadata, OAuthProvider } from "../oauthProvider";
import { getProviderSettings } from "../providerSettings";
import type { SalesforceSession } from "./client";

/** `invalid_grant` descriptions that a concurrent refresh causes. The grant is still valid. */
const TRANSIENT_GRANT_ERRORS = /already being processed|expired authorization code/i;

/** The org has not installed the app, or its policy admits only users that an admin approved. */
const ADMIN_APPROVAL_ERRORS = /^OAUTH_(EC_APP_NOT_FOUND|APP_BLOCKED|APP_ACCESS_DENIED)$/;

export const getLoginHost = (metadata: GrantMetadata): string => {
  const loginHost = parseLoginHost(metadata.loginHost ?? PRODUCTION_LOGIN_HOST);
  if (!loginHost) throw new OperationError("crm_login_host_invalid");
  return loginHost;
};

export const toSalesforceSession = (credential: {
  accessToken: string;
  metadata: GrantMetadata;
}): SalesforceSession => ({
  accessToken: credential.accessToken,
  instanceUrl: String(credential.metadata.instanceUrl),
});

export const salesforceOAuthProvider: OAuthProvider = {
  getClientSettings: (settings, metadata) => {
    const { clientId, clientSecret, getLoginOrigin } = getProviderSettings(settings, "salesforce");
    const baseUrl = `${getLoginOrigin(getLoginHost(metadata))}/services/oauth2`;
    return {
      clientId,
      clientSecret,
      authorizationUrl: `${baseUrl}/authorize`,
      tokenUrl: `${baseUrl}/token`,
      revocationUrl: `${baseUrl}/revoke`,
    };
  },
  // `prompt` keeps a browser session of another org from being reused without a question.
  authorizationParameters: { scope: "api refresh_token id", prompt: "login consent" },
  readMetadata: (response) => ({
    instanceUrl: String(response.instance_url),
    identityUrl: String(response.id),
  }),
  isGrantRevoked: ({ error, description }) =>
    error === "inactive_user" ||
    error === "inactive_org" ||
    (error === "invalid_grant" && !TRANSIENT_GRANT_ERRORS.test(description)),
  isAdminApprovalRequired: ({ error }) => ADMIN_APPROVAL_ERRORS.test(error),
};
