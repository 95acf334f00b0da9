import { syncNowOperation } from "@ringnote/domains/connections/operations";
import { useRuntime } from "./useRuntime";

/** Returns the pull-to-refresh action of a live list: a sync of the member's mailbox and calendar. */
export const useSyncAccounts = (): (() => Promise<unknown>) => {
  const { callOperation } = useRuntime();
  return () => callOperation(syncNowOperation, {});
};
