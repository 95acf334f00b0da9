import { ACCOUNT_PROVIDERS, type AccountProvider } from "@ringnote/domains/connections/connection";
import { listProvidersOperation } from "@ringnote/domains/connections/operations";
import { useOperationQuery } from "./useOperationQuery";

/** Returns the providers that the server configures. Until it answers, all are offered. */
export const useAccountProviders = (): AccountProvider[] => {
  const { data } = useOperationQuery(listProvidersOperation, {});
  return ACCOUNT_PROVIDERS.filter((provider) => data?.providers.includes(provider) ?? true);
};
