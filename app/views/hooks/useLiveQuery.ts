import type { Query } from "firebase/firestore";
import { useEffect, useState } from "react";
import { listenToDocument, listenToQuery } from "../../runtime/listeners";
import { useRuntime } from "./useRuntime";

/**
 * Returns the live results of `query`, which the caller memoizes, or undefined until they load.
 * `useIsOffline` tells a slow load from one that cannot finish.
 */
export const useLiveQuery = <Document>(query: Query | null): Document[] | undefined => {
  const { connectivity } = useRuntime();
  const [result, setResult] = useState<{ query: Query; documents: Document[] }>();

  useEffect(() => {
    if (!query) return;
    return listenToQuery<Document>(connectivity, query, (documents) =>
      setResult({ query, documents }),
    );
  }, [connectivity, query]);

  return result?.query === query ? result.documents : undefined;
};

/** Returns the live document at `path`: undefined until it loads, null when it does not exist. */
export const useLiveDocument = <Document>(path: string | null): Document | null | undefined => {
  const { adapters, connectivity } = useRuntime();
  const [result, setResult] = useState<{ path: string; document: Document | null }>();

  useEffect(() => {
    if (!path) return;
    return listenToDocument<Document>(connectivity, adapters.firebase.firestore, path, (document) =>
      setResult({ path, document }),
    );
  }, [adapters, connectivity, path]);

  return result?.path === path ? result.document : undefined;
};
