import {
  completeAuthorizationOperation,
  startAuthorizationOperation,
  type AuthorizationInput,
  type AuthorizationResult,
} from "@ringnote/domains/connections/operations";
import type { OperationError } from "@ringnote/domains/shared/operation";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRuntime } from "./useRuntime";

/** `cancelled`: the member closed the consent page without answering. */
export type AuthorizationOutcome = AuthorizationResult | { status: "cancelled" };

/** Connects a provider through its consent page. */
export const useAuthorization = (): UseMutationResult<
  AuthorizationOutcome,
  OperationError,
  AuthorizationInput
> => {
  const { adapters, callOperation, queryClient } = useRuntime();
  return useMutation<AuthorizationOutcome, OperationError, AuthorizationInput>({
    mutationFn: async (input) => {
      const { authorizationUrl } = await callOperation(startAuthorizationOperation, input);
      const callbackUrl = await adapters.openAuthSession(authorizationUrl);
      if (!callbackUrl) return { status: "cancelled" };
      return callOperation(completeAuthorizationOperation, { callbackUrl });
    },
    // A new connection can change the result of any query.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
};
