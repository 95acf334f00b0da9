import type { AccountProvider } from "@ringnote/domains/connections/connection";
import {
  completeSingleSignOnOperation,
  startSingleSignOnOperation,
  type ConsentRefusal,
} from "@ringnote/domains/connections/operations";
import type { OperationError } from "@ringnote/domains/shared/operation";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { signInWithToken } from "../../accounts/authentication";
import { useRuntime } from "./useRuntime";

export type SingleSignOnOutcome = { status: "signed_in" | "cancelled" } | ConsentRefusal;

/** Signs in through the provider's consent page. The session store follows by itself. */
export const useSingleSignOn = (): UseMutationResult<
  SingleSignOnOutcome,
  OperationError,
  AccountProvider
> => {
  const { adapters, callOperation } = useRuntime();
  return useMutation<SingleSignOnOutcome, OperationError, AccountProvider>({
    mutationFn: async (provider) => {
      const { authorizationUrl, appSecret } = await callOperation(startSingleSignOnOperation, {
        provider,
      });
      const callbackUrl = await adapters.openAuthSession(authorizationUrl);
      if (!callbackUrl) return { status: "cancelled" };

      const result = await callOperation(completeSingleSignOnOperation, { callbackUrl, appSecret });
      if (result.status !== "authenticated") return result;

      await signInWithToken(adapters.firebase.auth, result.customToken);
      return { status: "signed_in" };
    },
  });
};
