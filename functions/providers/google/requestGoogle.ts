import { SECOND_MS } from "@ringnote/domains/shared/durations";
import {
  AccessTokenRejectedError,
  CredentialRevokedError,
  ProviderThrottledError,
  ProviderUnavailableError,
  ResourceNotFoundError,
} from "../errors";
import { getRetryAfterMs } from "../retryAfter";

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

const THROTTLING_REASONS = ["rateLimitExceeded", "userRateLimitExceeded", "dailyLimitExceeded"];
const ACCESS_REASONS = ["insufficientPermissions", "domainPolicy"];

type GoogleErrorResponse = {
  status: number;
  headers: Headers;
  data?: { error?: { message?: string; errors?: { reason?: string }[] } };
};

type GoogleRequestOptions = { headers: Record<string, string>; timeout: number; retry: false };

const toProviderError = (response: GoogleErrorResponse | undefined): Error => {
  if (!response) return new ProviderUnavailableError("The Google request got no response");
  const { status, headers, data } = response;
  const reason = data?.error?.errors?.[0]?.reason ?? "";
  const message = `Google answered with status ${status} and reason "${reason}"`;

  if (status === 401) return new AccessTokenRejectedError(message);
  if (status === 429 || THROTTLING_REASONS.includes(reason)) {
    return new ProviderThrottledError(message, getRetryAfterMs(headers));
  }
  if (ACCESS_REASONS.includes(reason)) return new CredentialRevokedError(message);
  // Gmail's answer to the id of a message that was stored from a Microsoft mailbox.
  const isForeignId = status === 400 && data?.error?.message === "Invalid id value";
  if (status === 404 || status === 410 || isForeignId) return new ResourceNotFoundError(message);
  return new ProviderUnavailableError(message);
};

/**
 * Calls one `@googleapis/*` method with `options` as its second argument, and returns its data or
 * throws an error of `providers/errors.ts`. The library does not retry: the next poll does.
 */
export const requestGoogle = async <Data>(
  accessToken: string,
  send: (options: GoogleRequestOptions) => Promise<{ data: Data }>,
): Promise<Data> => {
  const headers = { Authorization: `Bearer ${accessToken}` };
  try {
    return (await send({ headers, timeout: REQUEST_TIMEOUT_MS, retry: false })).data;
  } catch (error) {
    throw toProviderError((error as { response?: GoogleErrorResponse }).response);
  }
};
