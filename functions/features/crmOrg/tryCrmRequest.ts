import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { toCrmOperationError } from "./throwCrmOperationError";

/** Awaits `request`, and returns null when Salesforce did not answer or refused it. */
export const tryCrmRequest = async <Result>(
  context: ServerContext,
  request: Promise<Result>,
): Promise<Result | null> => {
  try {
    return await request;
  } catch (error) {
    if (!toCrmOperationError(error)) throw error;
    context.logger.warn("Salesforce read failed", describeError(error));
    return null;
  }
};
