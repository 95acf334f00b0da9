import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { getRefusalText, UNEXPECTED_ERROR_TEXT } from "./messages/refusals";

/** Logs `error` unless it is an expected refusal, and returns the text that tells the user. */
export const reportFailure = (context: ServerContext, error: unknown): string => {
  if (error instanceof OperationError) return getRefusalText(error);
  context.logger.error("Chat request failed", describeError(error));
  return UNEXPECTED_ERROR_TEXT;
};
