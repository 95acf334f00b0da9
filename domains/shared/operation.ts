import type { Schema } from "yup";

/** The minimum access level of a caller. `signedIn` needs an account but no workspace. */
export type OperationAccess = "public" | "signedIn" | "member" | "admin";

export type NoInput = Record<string, never>;

/** The contract of one server operation, shared by the app and the Cloud Functions. */
export type Operation<Input, Output, Access extends OperationAccess = "member"> = {
  name: string;
  access: Access;
  inputSchema: Schema<Input>;
  /** The callable function that serves the operation. Default: `DEFAULT_FUNCTION_NAME`. */
  functionName?: string;
  /** Carries the `Output` type. Never set at runtime. */
  output?: Output;
};

/** Operations share one callable by default, so that one warm instance serves them all. */
export const DEFAULT_FUNCTION_NAME = "api";

export type OperationErrorDetails = {
  /** A stable code. The app shows the string `errors.<reason>`. */
  reason: string;
  /** Interpolation values of that string, and data for the screen. */
  values: Record<string, unknown>;
};

/** An expected refusal of an operation. It keeps its type from the server to the app. */
export class OperationError extends Error implements OperationErrorDetails {
  readonly reason: string;
  readonly values: Record<string, unknown>;

  constructor(reason: string, values: Record<string, unknown> = {}) {
    super(`Operation refused with reason "${reason}"`);
    this.name = "OperationError";
    this.reason = reason;
    this.values = values;
  }
}
