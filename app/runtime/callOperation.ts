import {
  DEFAULT_FUNCTION_NAME,
  OperationError,
  type Operation,
  type OperationAccess,
  type OperationErrorDetails,
} from "@ringnote/domains/shared/operation";
import { httpsCallable, type Functions, type FunctionsError } from "firebase/functions";
import type { ConnectivityStore } from "./connectivity";

/** Runs a server operation. It rejects only with `OperationError`. */
export type CallOperation = <Input, Output>(
  operation: Operation<Input, Output, OperationAccess>,
  input: NoInfer<Input>,
) => Promise<Output>;

export const createOperationCaller =
  (functions: Functions, connectivity: ConnectivityStore): CallOperation =>
  async <Input, Output>(operation: Operation<Input, Output, OperationAccess>, input: Input) => {
    if (!connectivity.getState().isOnline) throw new OperationError("offline");
    const callFunction = httpsCallable<unknown, Output>(
      functions,
      operation.functionName ?? DEFAULT_FUNCTION_NAME,
    );
    try {
      return (await callFunction({ operation: operation.name, input })).data;
    } catch (error) {
      // The server attaches details to each of its errors, so one without them never reached it.
      const details = (error as FunctionsError).details as OperationErrorDetails | undefined;
      throw new OperationError(details?.reason ?? "offline", details?.values);
    }
  };
