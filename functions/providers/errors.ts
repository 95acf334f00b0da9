/** The provider refused the access token. The caller refreshes it and sends the request again. */
export class AccessTokenRejectedError extends Error {
  override name = "AccessTokenRejectedError";
}

/** The grant no longer exists. Only a new consent restores the connection. */
export class CredentialRevokedError extends Error {
  override name = "CredentialRevokedError";
}

/** A timeout, network error or 5xx response. A write may have committed. */
export class ProviderUnavailableError extends Error {
  override name = "ProviderUnavailableError";
}

/** A rate limit or quota was reached. The connection stays valid. */
export class ProviderThrottledError extends Error {
  override name = "ProviderThrottledError";
  readonly retryAfterMs: number | null;

  constructor(message: string, retryAfterMs: number | null = null) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}

/** The message, event or sync cursor does not exist, or no longer does. */
export class ResourceNotFoundError extends Error {
  override name = "ResourceNotFoundError";
}

/** A `catch` handler that turns `ResourceNotFoundError` into null. */
export const catchNotFound = (error: unknown): null => {
  if (error instanceof ResourceNotFoundError) return null;
  throw error;
};
