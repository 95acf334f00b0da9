import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import {
  CredentialRevokedError,
  ProviderThrottledError,
  ProviderUnavailableError,
} from "../../providers/errors";
import {
  SalesforceApiDisabledError,
  SalesforceRefusalError,
} from "../../providers/salesforce/errors";

const CRM_ERROR_TYPES = [
  CredentialRevokedError,
  ProviderThrottledError,
  ProviderUnavailableError,
  SalesforceApiDisabledError,
  SalesforceRefusalError,
];

/** Awaits `request`, and returns null when Salesforce did not answer or refused it. */
export const tryCrmRequest = async <Result>(
  context: ServerContext,
  request: Promise<Result>,
): Promise<Result | null> => {
  try {
    return await request;
  } catch (error) {
    if (!CRM_ERROR_TYPES.some((errorType) => error instanceof errorType)) throw error;
    context.logger.warn("Salesforce read failed", describeError(error));
    return null;
  }
};
