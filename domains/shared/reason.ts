import { OperationError } from "./operation";

// A reason is a stable snake_case code for a refusal. Each `OperationError` has one, and so does
// each schema rule that typed text can break, as its message. The app and Slack word them.

export const isReason = (text: string): boolean => /^[a-z]+(_[a-z]+)*$/.test(text);

/** Returns the reason in a schema's `message`, or `invalid_input` for a default message of yup. */
export const getValidationReason = (message: string = ""): string =>
  isReason(message) ? message : "invalid_input";

/** Returns the reason of an `OperationError`, or `unexpected` for any other `error`. */
export const getErrorReason = (error: unknown): string =>
  error instanceof OperationError ? error.reason : "unexpected";
