import type { Response } from "express";
import type { ApiFailure } from "../identity/fakeAccount";

const RETRY_AFTER_SECONDS = 90;

const FAILURES: Record<ApiFailure, [status: number, code: string, message: string]> = {
  unauthenticated: [401, "InvalidAuthenticationToken", "Access token validation failure."],
  forbidden: [403, "ErrorAccessDenied", "Access is denied. Check credentials and try again."],
  throttled: [429, "TooManyRequests", "Please retry again later."],
  unavailable: [503, "ServiceUnavailable", "The service is temporarily unavailable."],
};

export const sendGraphError = (
  response: Response,
  status: number,
  code: string,
  message: string,
): void => {
  response.status(status).json({ error: { code, message, innerError: {} } });
};

export const sendGraphFailure = (response: Response, failure: ApiFailure): void => {
  if (failure === "throttled") response.set("Retry-After", String(RETRY_AFTER_SECONDS));
  sendGraphError(response, ...FAILURES[failure]);
};
