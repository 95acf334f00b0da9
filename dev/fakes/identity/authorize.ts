import type { GrantStore } from "./createGrantStore";
import type { ConsentDecision, FakeAccount } from "./fakeAccount";
import type { IdentityDialect } from "./identityDialect";

const getScopes = (query: URLSearchParams): string[] => query.get("scope")?.split(" ") ?? [];

export const requestsServices = (dialect: IdentityDialect, query: URLSearchParams): boolean =>
  Object.values(dialect.serviceScopes).some((scope) => getScopes(query).includes(scope));

/** Returns the name of the first invalid parameter of an authorization request, or null. */
export const findInvalidParameter = (
  dialect: IdentityDialect,
  query: URLSearchParams,
): string | null => {
  const knownScopes = [...dialect.otherScopes, ...Object.values(dialect.serviceScopes)];
  const validityByParameter = {
    client_id: query.get("client_id") === dialect.client.clientId,
    response_type: query.get("response_type") === "code",
    redirect_uri: URL.canParse(query.get("redirect_uri") ?? ""),
    scope: query.has("scope") && getScopes(query).every((scope) => knownScopes.includes(scope)),
    code_challenge: query.has("code_challenge") && query.get("code_challenge_method") === "S256",
  };
  return Object.entries(validityByParameter).find(([, isValid]) => !isValid)?.[0] ?? null;
};

/** Applies the user's decision and returns the URL that the browser is redirected to. */
export const authorize = (
  dialect: IdentityDialect,
  grants: GrantStore,
  query: URLSearchParams,
  { account, decision }: { account: FakeAccount; decision: ConsentDecision },
): string => {
  const invalidParameter = findInvalidParameter(dialect, query);
  if (invalidParameter) throw new Error(`Invalid authorization parameter "${invalidParameter}"`);

  const buildRedirectUrl = (parameters: Record<string, string>): string => {
    const state = query.get("state") ?? "";
    return `${query.get("redirect_uri")}?${new URLSearchParams({ ...parameters, state })}`;
  };

  if (account.requiresAdminApproval && requestsServices(dialect, query)) {
    return buildRedirectUrl(dialect.callbackErrors.require_admin_approval);
  }
  if (decision === "deny" || decision === "require_admin_approval") {
    return buildRedirectUrl(dialect.callbackErrors[decision]);
  }
  const { mail, calendar } = dialect.serviceScopes;
  const withheldScope = { allow: null, allow_mail: calendar, allow_calendar: mail }[decision];
  const scopes = getScopes(query).filter((scope) => scope !== withheldScope);
  return buildRedirectUrl({ code: grants.issueCode({ account, scopes, query, isRevoked: false }) });
};
