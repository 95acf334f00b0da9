import type {
  Operation,
  OperationAccess,
  OperationError,
} from "@ringnote/domains/shared/operation";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useRuntime } from "./useRuntime";

/** Runs a server operation on demand, then reloads the queries of `affectedOperations`. */
export const useOperationMutation = <Input, Output>(
  operation: Operation<Input, Output, OperationAccess>,
  affectedOperations: { name: string }[] = [],
): UseMutationResult<Output, OperationError, Input> => {
  const { callOperation, queryClient } = useRuntime();
  return useMutation<Output, OperationError, Input>({
    mutationFn: (input) => callOperation(operation, input),
    onSuccess: () =>
      Promise.all(
        affectedOperations.map(({ name }) => queryClient.invalidateQueries({ queryKey: [name] })),
      ),
  });
};
