import { createHmac } from "node:crypto";
import express, { Router, type ErrorRequestHandler, type Request } from "express";
import { SALESFORCE_CLIENT } from "../../clientCredentials";
import { getQuery } from "../../getQuery";
import { respondWithFaults } from "../faults";
import { getStoredRecord, listLiveRecords } from "../orgState";
import { renderConsentPage } from "../pages";
import type { ApiResponse } from "../sobjectApi";
import { authenticateRequest, getIdentityUrl, type Tenant, type Tenants } from "../tenant";
import { approveRequest, denyRequest, parseAuthorizationRequest } from "./authorization";
import { getTokenOrgId, OAuthError, type IssuedTokens } from "./createGrantStore";

type Form = Record<string, string | undefined>;

const AUTHORIZE_PATH = "/services/oauth2/authorize";

const getForm = (request: Request): Form => (request.body ?? {}) as Form;

const toErrorResponse = ({ code, message }: OAuthError): ApiResponse => ({
  status: 400,
  body: { error: code, error_description: message },
});

const grantTokens = (tenant: Tenant | undefined, form: Form): IssuedTokens => {
  if (form.client_id !== SALESFORCE_CLIENT.clientId) {
    throw new OAuthError("invalid_client_id", "client identifier invalid");
  }
  if (form.client_secret !== SALESFORCE_CLIENT.clientSecret) {
    throw new OAuthError("invalid_client", "invalid client credentials");
  }
  if (form.grant_type !== "authorization_code" && form.grant_type !== "refresh_token") {
    throw new OAuthError("unsupported_grant_type", "grant type not supported");
  }
  if (!tenant) throw new OAuthError("invalid_grant", "expired access/refresh token");
  if (form.grant_type === "refresh_token") return tenant.grants.refresh(form.refresh_token ?? "");
  const { code = "", redirect_uri: redirectUri = "", code_verifier: codeVerifier = "" } = form;
  return tenant.grants.exchangeCode({ code, redirectUri, codeVerifier });
};

const handleTokenRequest = (
  origin: string,
  tenant: Tenant | undefined,
  form: Form,
): ApiResponse => {
  try {
    const { grant, accessToken, refreshToken } = grantTokens(tenant, form);
    const id = getIdentityUrl(origin, getTokenOrgId(accessToken), grant.userId);
    const issuedAt = String(tenant?.org.getTime());
    const hmac = createHmac("sha256", SALESFORCE_CLIENT.clientSecret);
    const body = {
      access_token: accessToken,
      ...(refreshToken && { refresh_token: refreshToken }),
      instance_url: origin,
      id,
      issued_at: issuedAt,
      signature: hmac.update(id + issuedAt).digest("base64"),
      scope: grant.scopes.join(" "),
      token_type: "Bearer",
    };
    return { status: 200, body };
  } catch (error) {
    if (error instanceof OAuthError) return toErrorResponse(error);
    throw error;
  }
};

/** Real usernames are unique across orgs. Where tests repeat one, the newest org has it. */
const findUser = (tenants: Tenants, username = ""): { tenant: Tenant; userId: string } | null => {
  for (const tenant of [...tenants.values()].reverse()) {
    const user = listLiveRecords(tenant.org, "User").find(
      ({ fields }) => fields.IsActive && fields.Username === username.trim().toLowerCase(),
    );
    if (user) return { tenant, userId: user.fields.Id };
  }
  return null;
};

const getDefaultUsername = (tenants: Tenants): string => {
  const org = [...tenants.values()][0]?.org;
  return org ? String(getStoredRecord(org, org.adminUserId).fields.Username) : "";
};

const handleOAuthError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof OAuthError)) return next(error);
  response.status(400).json(toErrorResponse(error).body);
};

export const createOAuthRouter = (origin: string, tenants: Tenants): Router => {
  const router = Router().use("/services/oauth2", express.urlencoded());

  router.get(AUTHORIZE_PATH, (request, response) => {
    const query = getQuery(request);
    parseAuthorizationRequest(query);
    response.send(renderConsentPage(query.get("login_hint") ?? getDefaultUsername(tenants)));
  });

  router.post(AUTHORIZE_PATH, (request, response) => {
    const authorization = parseAuthorizationRequest(getQuery(request));
    const { decision, username = "" } = getForm(request);
    const user = findUser(tenants, username);
    if (decision !== "allow") response.redirect(denyRequest(authorization));
    else if (user)
      response.redirect(approveRequest(authorization, user.tenant.grants, user.userId));
    else response.status(401).send(renderConsentPage(username, "Please check your username."));
  });

  router.post("/services/oauth2/token", (request, response) => {
    const form = getForm(request);
    const tenant = tenants.get(getTokenOrgId(form.code ?? form.refresh_token ?? ""));
    return respondWithFaults(tenant?.faults ?? [], "token", { request, response }, () =>
      handleTokenRequest(origin, tenant, form),
    );
  });

  router.post("/services/oauth2/revoke", (request, response) => {
    const { token = "" } = getForm(request);
    const isRevoked = tenants.get(getTokenOrgId(token))?.grants.revoke(token);
    if (!isRevoked) throw new OAuthError("invalid_token", "invalid token");
    response.end();
  });

  router.get(["/id/:orgId/:userId", "/services/oauth2/userinfo"], (request, response) => {
    const session = authenticateRequest(tenants, request);
    if (!session) return void response.status(403).type("text").send("Bad_OAuth_Token");
    const { org } = session.tenant;
    const user = getStoredRecord(org, session.grant.userId).fields;
    response.json({
      id: getIdentityUrl(origin, org.id, user.Id),
      user_id: user.Id,
      organization_id: org.id,
      username: user.Username,
      display_name: user.Name,
      email: user.Email,
      email_verified: true,
      timezone: user.TimeZoneSidKey,
      active: user.IsActive,
    });
  });

  return router.use(handleOAuthError);
};
