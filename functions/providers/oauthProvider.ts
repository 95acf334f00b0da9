import type { ServerSettings } from "../core/settings";

/** Provider-specific values that stay with a grant, such as `loginHost` and `instanceUrl`. */
export type GrantMetadata = Record<string, string>;

/** The JSON body of a successful token response. */
export type TokenResponse = Record<string, unknown>;

export type OAuthClientSettings = {
  clientId: string;
  clientSecret: string;
  authorizationUrl: string;
  tokenUrl: string;
  revocationUrl: string | null;
};

export type OAuthErrorResponse = { error: string; description: string };

export type OAuthTokens = {
  accessToken: string;
  refreshToken: string | null;
  /** Null when the provider states no lifetime. */
  expiresAt: number | null;
  metadata: GrantMetadata;
};

/** The result of a code exchange. */
export type OAuthGrant = {
  tokens: OAuthTokens;
  scopes: string[];
  /** Not yet verified. */
  idToken: string | null;
};

/** What differs between providers in the authorization code flow. */
export type OAuthProvider = {
  /**
   * Returns the endpoints and client credentials. Called only when `settings` configures the
   * provider. At the start of a flow `metadata` holds only the `loginHost` that the member chose;
   * throw an `OperationError` when it is invalid.
   */
  getClientSettings: (settings: ServerSettings, metadata: GrantMetadata) => OAuthClientSettings;
  /** The `scope` and other authorization parameters of a connection. */
  authorizationParameters: Record<string, string>;
  /** True when a confidential client may not send PKCE parameters. */
  omitsPkce?: boolean;
  /** Returns the values of a code or refresh response to merge into the grant's metadata. */
  readMetadata?: (response: TokenResponse) => GrantMetadata;
  /** Rewrites a token response that departs from RFC 6749. */
  normalizeTokenResponse?: (response: TokenResponse) => TokenResponse;
  /** True for a refresh error that only a new consent fixes. Default: any `invalid_grant`. */
  isGrantRevoked?: (response: OAuthErrorResponse) => boolean;
  /** True for a callback error that means that an administrator must approve the app. */
  isAdminApprovalRequired?: (response: OAuthErrorResponse) => boolean;
  /** Returns the page on which an administrator approves the app for an organization. */
  getAdminApprovalUrl?: (settings: ServerSettings) => string;
};
