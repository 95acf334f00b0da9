import { dehydrate, hydrate, QueryClient, type DehydratedState } from "@tanstack/react-query";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { array, mixed } from "yup";
import type { KeyValueStorage, Unsubscribe } from "../adapters/adapters";
import { logError } from "../adapters/logger";
import { createStoredValue, getMemberKey, type StoredFormat } from "../storage/storedValue";

type StoredQuery = DehydratedState["queries"][number];

const MAX_STORED_CHARACTER_COUNT = 300_000;

/** A change to the output of an operation that is kept offline needs a new version. */
const QUERY_CACHE_FORMAT: StoredFormat<StoredQuery[]> = {
  version: 1,
  schema: array(
    mixed((query): query is StoredQuery => Array.isArray(query?.queryKey)).required(),
  ).required(),
};

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      // `callOperation` refuses at once when offline, which screens show as an error state.
      queries: { networkMode: "always", retry: false, staleTime: 15 * SECOND_MS },
      mutations: { networkMode: "always" },
    },
  });

const selectNewestQueries = (queryClient: QueryClient): StoredQuery[] => {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.keepOffline === true && state.data !== undefined,
  });
  let characterCount = 0;
  return queries
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map((query): StoredQuery => ({
      ...query,
      state: { ...query.state, status: "success", error: null },
    }))
    .filter((query) => {
      characterCount += JSON.stringify(query).length;
      return characterCount <= MAX_STORED_CHARACTER_COUNT;
    });
};

/** Restores and stores the results that a member keeps offline. Stopping empties the cache. */
export const persistQueryCache = (
  storage: KeyValueStorage,
  queryClient: QueryClient,
  memberId: string,
): Unsubscribe => {
  const stored = createStoredValue(storage, getMemberKey(memberId, "queries"), QUERY_CACHE_FORMAT);
  const logStorageError = (error: unknown): void => logError("Query cache storage failed", error);
  let isStopped = false;

  stored.read().then((queries) => {
    if (!queries || isStopped) return;
    hydrate(
      queryClient,
      { queries, mutations: [] },
      { defaultOptions: { queries: { gcTime: Infinity } } },
    );
  }, logStorageError);

  const stopListener = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || !event.query.meta?.keepOffline) return;
    // `resetQueries` dispatches `setState`.
    if (event.action.type === "success" || event.action.type === "setState") {
      stored.write(selectNewestQueries(queryClient)).catch(logStorageError);
    }
  });

  return () => {
    isStopped = true;
    stopListener();
    queryClient.clear();
  };
};
