import type { AccountProvider } from "@ringnote/domains/connections/connection";
import {
  completeSingleSignOnOperation,
  startSingleSignOnOperation,
  type ConsentRefusal,
} from "@ringnote/domains/connections/operations";
import { OperationError } from "@ringnote/domains/shared/operation";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { AuthErrorCodes, signInWithCustomToken, type AuthError } from "firebase/auth";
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

      await signInWithCustomToken(adapters.firebase.auth, result.customToken).catch(
        ({ code }: AuthError) => {
          const isOffline = code === AuthErrorCodes.NETWORK_REQUEST_FAILED;
          throw new OperationError(isOffline ? "offline" : "authorization_failed");
        },
      );
      return { status: "signed_in" };
    },
  });
};
