import type {
  Operation,
  OperationAccess,
  OperationError,
} from "@ringnote/domains/shared/operation";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useRuntime } from "./useRuntime";

type Options = {
  enabled?: boolean;
  /** Stores the result on the phone, so that it opens offline. `dataUpdatedAt` gives its age. */
  keepOffline?: boolean;
  /** Shows the result of the previous input while the next one loads. */
  keepPrevious?: boolean;
  refetchIntervalMs?: number;
};

/** Reads from a server operation. `data` survives a failed refetch, so test it before `error`. */
export const useOperationQuery = <Input, Output>(
  operation: Operation<Input, Output, OperationAccess>,
  input: NoInfer<Input>,
  { enabled = true, keepOffline = false, keepPrevious = false, refetchIntervalMs }: Options = {},
): UseQueryResult<Output, OperationError> => {
  const { callOperation } = useRuntime();
  return useQuery<Output, OperationError>({
    queryKey: [operation.name, input],
    queryFn: () => callOperation(operation, input),
    enabled,
    refetchInterval: refetchIntervalMs,
    meta: { keepOffline },
    ...(keepOffline && { gcTime: Infinity }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  });
};
