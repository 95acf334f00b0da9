import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { useQuery } from "@tanstack/react-query";
import { useRecordDetail } from "./useRecordDetail";
import { useRuntime } from "./useRuntime";

/** Returns the server's record, or the phone's copy while the server has not answered. */
export const useRecord = (recordId: string | null): CrmRecord | undefined => {
  const { activity } = useRuntime();
  const { data: detail, error } = useRecordDetail(recordId);
  const { data: recentRecords } = useQuery({
    queryKey: ["cachedRecords", ""],
    queryFn: () => activity.searchCachedRecords(""),
    enabled: recordId !== null,
    staleTime: 0,
  });
  if (error?.reason === "record_not_found") return undefined;
  return detail?.record ?? recentRecords?.find(({ id }) => id === recordId);
};
