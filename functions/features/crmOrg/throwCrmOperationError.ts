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

/** Rethrows a Salesforce failure as the `OperationError` that the app explains to the member. */
export const throwCrmOperationError = (error: unknown): never => {
  if (error instanceof CredentialRevokedError) throw new OperationError("crm_disconnected");
  if (error instanceof ProviderThrottledError) throw new OperationError("crm_limit_reached");
  if (error instanceof ProviderUnavailableError) throw new OperationError("crm_unavailable");
  if (error instanceof SalesforceApiDisabledError) throw new OperationError("crm_api_disabled");
  if (error instanceof SalesforceRefusalError) {
    throw new OperationError("crm_refused", { message: error.message });
  }
  throw error;
};
