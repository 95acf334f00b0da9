import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { crmSearchOperation } from "@ringnote/domains/crm/operations";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebouncedValue } from "./useDebouncedValue";
import { useIsOffline } from "./useIsOffline";
import { useOperationQuery } from "./useOperationQuery";
import { useRuntime } from "./useRuntime";

type RecordSearch = {
  records: CrmRecord[];
  isSearching: boolean;
  /** True when the server cannot be asked, so `records` come only from the phone's cache. */
  isCacheOnly: boolean;
  /** Why the server's search failed while the phone is online. */
  error: Error | null;
  retry: () => void;
};

/** Shows cached records at once, then adds the server's below them so that no row moves. */
export const useRecordSearch = (text: string): RecordSearch => {
  const { activity } = useRuntime();
  const isOffline = useIsOffline();
  const searchText = text.trim();
  const debouncedText = useDebouncedValue(searchText);
  const needsServer = searchText !== "" && !isOffline;
  const isDebounced = debouncedText === searchText;

  const cacheQuery = useQuery({
    queryKey: ["cachedRecords", searchText],
    queryFn: () => activity.searchCachedRecords(searchText),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const serverQuery = useOperationQuery(
    crmSearchOperation,
    { text: searchText },
    { enabled: needsServer && isDebounced },
  );

  const serverRecords = needsServer ? (serverQuery.data?.records ?? []) : [];
  const allRecords = [...(cacheQuery.data ?? []), ...serverRecords];
  const error = needsServer ? serverQuery.error : null;
  return {
    records: [...new Map(allRecords.map((record) => [record.id, record])).values()],
    isSearching: cacheQuery.isFetching || (needsServer && serverQuery.isPending),
    isCacheOnly: isOffline || error !== null,
    error,
    retry: () => void serverQuery.refetch(),
  };
};
