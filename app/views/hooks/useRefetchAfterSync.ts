import { useEffect } from "react";
import type { ActivityState } from "../../activity/activityTypes";
import { useRuntime } from "./useRuntime";

const getLastSyncTime = ({ rowsById }: ActivityState, recordId: string): number =>
  [...rowsById.values()]
    .filter((row) => row.matchedRecordId === recordId)
    .reduce((latest, row) => Math.max(latest, row.syncedAt ?? 0), 0);

/** Calls `refetch` each time that an interaction with the record reaches Salesforce. */
export const useRefetchAfterSync = (recordId: string, refetch: () => unknown): void => {
  const { store } = useRuntime().activity;
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (getLastSyncTime(state, recordId) > getLastSyncTime(previousState, recordId)) refetch();
      }),
    [store, recordId, refetch],
  );
};
