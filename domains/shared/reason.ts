import { OperationError } from "./operation";

// A reason is a stable snake_case code for a refusal. Each `OperationError` has one, and so does
// each schema rule that typed text can break, as its message. The app and Slack word them.

const REASON_PATTERN = /^[a-z]+(_[a-z]+)*$/;

/** Returns the reason in a schema's `message`, or `invalid_input` for a default message of yup. */
export const getValidationReason = (message: string = ""): string =>
  REASON_PATTERN.test(message) ? message : "invalid_input";

/** Returns the reason of an `OperationError`, or `unexpected` for any other `error`. */
export const getErrorReason = (error: unknown): string =>
  error instanceof OperationError ? error.reason : "unexpected";
