import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { useActivity } from "../../hooks/useActivity";
import { useRuntime } from "../../hooks/useRuntime";
import { searchActivityRows } from "./searchActivityRows";

export type ActivitySearch = {
  rows: ActivityRow[];
  hasOlderRows: boolean;
  /** The start of the oldest row that `searchOlderRows` has read while older ones remain. */
  searchedSince: number | null;
  isSearching: boolean;
  hasFailed: boolean;
  searchOlderRows: () => void;
};

/** Searches the rows in memory. Firestore has no text search, so older rows are read on request. */
export const useActivitySearch = (text: string): ActivitySearch => {
  const { activity, adapters } = useRuntime();
  const rowsById = useActivity((state) => state.rowsById);
  const isFullyLoaded = useActivity((state) => state.filter === "all" && !state.hasMore);
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    queryKey: ["activityHistory"],
    queryFn: ({ pageParam }) => activity.readHistoryPage(pageParam ?? adapters.getTime()),
    initialPageParam: null as number | null,
    getNextPageParam: ({ boundary }) => boundary,
    enabled: false,
    gcTime: 0,
  });

  const rows = useMemo(() => {
    const olderRows = data?.pages.flatMap((page) => page.rows) ?? [];
    const olderEntries = olderRows.map((row) => [row.id, row] as const);
    return searchActivityRows([...new Map([...olderEntries, ...rowsById]).values()], text);
  }, [data, rowsById, text]);

  return {
    rows,
    hasOlderRows: data ? hasNextPage : !isFullyLoaded,
    searchedSince: data?.pages.at(-1)?.boundary ?? null,
    isSearching: isFetching,
    hasFailed: isError,
    searchOlderRows: () => void fetchNextPage(),
  };
};
