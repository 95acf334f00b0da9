import { OperationError } from "@ringnote/domains/shared/operation";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { Auth } from "firebase/auth";
import { useRuntime } from "./useRuntime";

/** Runs a request of accounts/authentication.ts. It refuses at once when offline. */
export const useAuthMutation = <Output, Input = void>(
  sendRequest: (auth: Auth, input: Input) => Promise<Output>,
): UseMutationResult<Output, OperationError, Input> => {
  const { adapters, connectivity } = useRuntime();
  return useMutation<Output, OperationError, Input>({
    mutationFn: async (input) => {
      if (!connectivity.getState().isOnline) throw new OperationError("offline");
      return sendRequest(adapters.firebase.auth, input);
    },
  });
};
