import type { Response } from "express";
import type { ApiFailure } from "../identity/fakeAccount";

const FAILURES: Record<ApiFailure, [status: number, reason: string, message: string]> = {
  unauthenticated: [401, "authError", "Invalid Credentials"],
  forbidden: [403, "insufficientPermissions", "Insufficient Permission"],
  throttled: [403, "rateLimitExceeded", "Rate Limit Exceeded"],
  unavailable: [503, "backendError", "Backend Error"],
};

export const sendGoogleError = (
  response: Response,
  status: number,
  reason: string,
  message: string,
): void => {
  const errors = [{ domain: "global", reason, message }];
  response.status(status).json({ error: { code: status, message, errors } });
};

export const sendGoogleFailure = (response: Response, failure: ApiFailure): void =>
  sendGoogleError(response, ...FAILURES[failure]);
