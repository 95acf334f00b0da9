import type { OAuthProviderId } from "@ringnote/domains/connections/operations";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import * as openid from "openid-client";
import type { ServerContext } from "../../core/context";
import { CredentialRevokedError, ProviderUnavailableError } from "../errors";
import type {
  GrantMetadata,
  OAuthErrorResponse,
  OAuthGrant,
  OAuthProvider,
  OAuthTokens,
  TokenResponse,
} from "../oauthProvider";
import { getCallbackUrl } from "../providerSettings";
import { getOAuthProvider } from "./providerRegistry";

export const TOKEN_REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** The values that tie a consent page to the code exchange that follows it. */
export type CodeFlow = {
  provider: OAuthProviderId;
  codeVerifier: string;
  metadata: GrantMetadata;
};

/** The token endpoint answered with the OAuth error `code`. The message holds no provider text. */
class TokenRequestRefusedError extends ProviderUnavailableError {
  override name = "TokenRequestRefusedError";
  readonly code: string;
  readonly response: OAuthErrorResponse;

  constructor(response: OAuthErrorResponse) {
    super(`The token endpoint refused the request with error "${response.error}"`);
    this.code = response.error;
    this.response = response;
  }
}

/**
 * openid-client compares `id_token` with one fixed issuer, but Microsoft's differs by tenant and
 * Google has two. The token is therefore renamed here and verified by the provider's own module.
 */
const createTokenFetch =
  (provider: OAuthProvider, tokenUrl: string): openid.CustomFetch =>
  async (url, options) => {
    const response = await fetch(url, options as RequestInit);
    if (url !== tokenUrl || !response.ok) return response;
    const { id_token, ...body } = (await response.json()) as TokenResponse;
    const normalizedBody = provider.normalizeTokenResponse?.(body) ?? body;
    return Response.json({ ...normalizedBody, unverified_id_token: id_token });
  };

const createConfiguration = (
  context: ServerContext,
  providerId: OAuthProviderId,
  metadata: GrantMetadata,
): openid.Configuration => {
  const provider = getOAuthProvider(providerId);
  const client = provider.getClientSettings(context.settings, metadata);
  const tokenUrl = new URL(client.tokenUrl);
  const configuration = new openid.Configuration(
    {
      issuer: tokenUrl.origin,
      authorization_endpoint: client.authorizationUrl,
      token_endpoint: tokenUrl.href,
      revocation_endpoint: client.revocationUrl ?? undefined,
    },
    client.clientId,
    client.clientSecret,
  );
  configuration.timeout = TOKEN_REQUEST_TIMEOUT_MS / SECOND_MS;
  configuration[openid.customFetch] = createTokenFetch(provider, tokenUrl.href);
  // The scheme is the operator's setting; no user input selects it.
  if (tokenUrl.protocol === "http:") openid.allowInsecureRequests(configuration);
  return configuration;
};

const requestGrant = async (
  context: ServerContext,
  { provider, metadata }: Pick<CodeFlow, "provider" | "metadata">,
  grantType: string,
  parameters: Record<string, string>,
): Promise<OAuthGrant> => {
  const configuration = createConfiguration(context, provider, metadata);
  const response = await openid
    .genericGrantRequest(configuration, grantType, parameters)
    .catch((error: unknown) => {
      throw error instanceof openid.ResponseBodyError
        ? new TokenRequestRefusedError({
            error: error.error,
            description: error.error_description ?? "",
          })
        : new ProviderUnavailableError(`The token request to "${provider}" failed`);
    });
  const { access_token, refresh_token, expires_in, scope, unverified_id_token } = response;
  return {
    tokens: {
      accessToken: access_token,
      refreshToken: refresh_token ?? null,
      expiresAt: expires_in ? context.getTime() + expires_in * SECOND_MS : null,
      metadata: { ...metadata, ...getOAuthProvider(provider).readMetadata?.(response) },
    },
    // RFC 6749 lets a response omit `scope` when all requested scopes were granted.
    scopes: (scope ?? getOAuthProvider(provider).authorizationParameters.scope ?? "").split(/[ ,]/),
    idToken: typeof unverified_id_token === "string" ? unverified_id_token : null,
  };
};

const usesPkce = ({ provider }: CodeFlow): boolean => !getOAuthProvider(provider).omitsPkce;

export const buildAuthorizationUrl = async (
  context: ServerContext,
  flow: CodeFlow,
  parameters: Record<string, string>,
): Promise<string> =>
  openid.buildAuthorizationUrl(createConfiguration(context, flow.provider, flow.metadata), {
    ...parameters,
    redirect_uri: getCallbackUrl(context.settings),
    ...(usesPkce(flow) && {
      code_challenge: await openid.calculatePKCECodeChallenge(flow.codeVerifier),
      code_challenge_method: "S256",
    }),
  }).href;

export const exchangeCode = (
  context: ServerContext,
  flow: CodeFlow,
  code: string,
): Promise<OAuthGrant> =>
  requestGrant(context, flow, "authorization_code", {
    code,
    ...(usesPkce(flow) && { code_verifier: flow.codeVerifier }),
    redirect_uri: getCallbackUrl(context.settings),
  });

const isInvalidGrant = ({ error }: OAuthErrorResponse): boolean => error === "invalid_grant";

/** Sends one request and never repeats it: reusing a rotated refresh token can revoke the grant. */
export const refreshTokens = async (
  context: ServerContext,
  provider: OAuthProviderId,
  { refreshToken, metadata }: OAuthTokens,
): Promise<OAuthTokens> => {
  if (!refreshToken) throw new CredentialRevokedError("The credential has no refresh token");
  if (!context.settings[provider]) {
    throw new ProviderUnavailableError(`Provider "${provider}" is no longer configured`);
  }
  try {
    const { tokens } = await requestGrant(context, { provider, metadata }, "refresh_token", {
      refresh_token: refreshToken,
    });
    return { ...tokens, refreshToken: tokens.refreshToken ?? refreshToken };
  } catch (error) {
    const { isGrantRevoked = isInvalidGrant } = getOAuthProvider(provider);
    if (error instanceof TokenRequestRefusedError && isGrantRevoked(error.response)) {
      throw new CredentialRevokedError(error.message);
    }
    throw error;
  }
};

/** Revokes the grant where the provider has an endpoint for it. A failure is only logged. */
export const revokeTokens = async (
  context: ServerContext,
  provider: OAuthProviderId,
  { accessToken, refreshToken, metadata }: OAuthTokens,
): Promise<void> => {
  try {
    const configuration = createConfiguration(context, provider, metadata);
    if (!configuration.serverMetadata().revocation_endpoint) return;
    await openid.tokenRevocation(configuration, refreshToken ?? accessToken);
  } catch {
    context.logger.warn("Token revocation failed", { provider });
  }
};
