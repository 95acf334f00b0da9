import { SALESFORCE_CLIENT } from "../../clientCredentials";
import { OAuthError, type GrantStore } from "./createGrantStore";

const SUPPORTED_SCOPES = ["api", "refresh_token", "id", "openid", "email", "profile"];

export type AuthorizationRequest = {
  redirectUri: string;
  state: string | null;
  scopes: string[];
  codeChallenge: string;
};

/** Validates the query of `/services/oauth2/authorize`. */
export const parseAuthorizationRequest = (query: URLSearchParams): AuthorizationRequest => {
  const redirectUri = query.get("redirect_uri") ?? "";
  const codeChallenge = query.get("code_challenge");
  const scopes = (query.get("scope") ?? "api").split(" ");
  if (query.get("client_id") !== SALESFORCE_CLIENT.clientId) {
    throw new OAuthError("invalid_client_id", "client identifier invalid");
  }
  if (query.get("response_type") !== "code") {
    throw new OAuthError("unsupported_response_type", "response type not supported");
  }
  if (!URL.canParse(redirectUri)) {
    throw new OAuthError("redirect_uri_mismatch", "redirect_uri must match configuration");
  }
  if (!codeChallenge || query.get("code_challenge_method") !== "S256") {
    throw new OAuthError("invalid_request", "missing required code challenge");
  }
  if (!scopes.every((scope) => SUPPORTED_SCOPES.includes(scope))) {
    throw new OAuthError("invalid_scope", "the requested scope is not allowed");
  }
  return { redirectUri, state: query.get("state"), scopes, codeChallenge };
};

const buildCallbackUrl = (request: AuthorizationRequest, query: Record<string, string>): string => {
  const url = new URL(request.redirectUri);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  if (request.state) url.searchParams.set("state", request.state);
  return url.href;
};

export const approveRequest = (
  request: AuthorizationRequest,
  grants: GrantStore,
  userId: string,
): string => buildCallbackUrl(request, { code: grants.createCode({ ...request, userId }) });

export const denyRequest = (request: AuthorizationRequest): string =>
  buildCallbackUrl(request, {
    error: "access_denied",
    error_description: "end-user denied authorization",
  });
