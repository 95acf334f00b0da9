import { OperationError } from "@ringnote/domains/shared/operation";
import {
  CredentialRevokedError,
  ProviderThrottledError,
  ProviderUnavailableError,
} from "../../providers/errors";
import {
  SalesforceApiDisabledError,
  SalesforceRefusalError,
} from "../../providers/salesforce/errors";

/** Returns the `OperationError` that explains a Salesforce failure, or null for any other `error`. */
export const toCrmOperationError = (error: unknown): OperationError | null => {
  if (error instanceof CredentialRevokedError) return new OperationError("crm_disconnected");
  if (error instanceof ProviderThrottledError) return new OperationError("crm_limit_reached");
  if (error instanceof ProviderUnavailableError) return new OperationError("crm_unavailable");
  if (error instanceof SalesforceApiDisabledError) return new OperationError("crm_api_disabled");
  if (error instanceof SalesforceRefusalError) {
    return new OperationError("crm_refused", { message: error.message });
  }
  return null;
};

/** A `catch` handler for an operation's Salesforce requests. */
export const throwCrmOperationError = (error: unknown): never => {
  throw toCrmOperationError(error) ?? error;
};
