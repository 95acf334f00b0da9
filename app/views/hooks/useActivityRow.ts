import { useEffect } from "react";
import type { ActivityRow } from "../../activity/activityTypes";
import { useActivity } from "./useActivity";
import { useRuntime } from "./useRuntime";

/** Returns the live row `id`: undefined until it loads, null when it does not exist. */
export const useActivityRow = (id: string | undefined): ActivityRow | null | undefined => {
  const { activity } = useRuntime();
  useEffect(() => (id === undefined ? undefined : activity.watchRow(id)), [activity, id]);
  return useActivity(({ rowsById, missingRowIds }) =>
    id === undefined || missingRowIds.has(id) ? null : rowsById.get(id),
  );
};
