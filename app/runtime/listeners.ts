import { doc, onSnapshot, type Firestore, type Query } from "firebase/firestore";
import type { Unsubscribe } from "../adapters/adapters";
import type { ConnectivityStore } from "./connectivity";
import { listenWithRetry } from "./listenWithRetry";

/** Reports the document at `path`, or null once the server has confirmed that it is absent. */
export const listenToDocument = <Document>(
  connectivity: ConnectivityStore,
  firestore: Firestore,
  path: string,
  onChange: (document: Document | null) => void,
): Unsubscribe =>
  listenWithRetry(connectivity, ({ onSuccess, onError }) =>
    onSnapshot(
      doc(firestore, path),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onSuccess();
        if (snapshot.exists()) onChange(snapshot.data() as Document);
        else if (!snapshot.metadata.fromCache) onChange(null);
      },
      onError,
    ),
  );

/** Reports the results of `query`. An empty result that the server has not confirmed is skipped. */
export const listenToQuery = <Document>(
  connectivity: ConnectivityStore,
  query: Query,
  onChange: (documents: Document[]) => void,
): Unsubscribe =>
  listenWithRetry(connectivity, ({ onSuccess, onError }) => {
    let hasReported = false;
    return onSnapshot(
      query,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onSuccess();
        const isUnconfirmed = snapshot.empty && snapshot.metadata.fromCache;
        if (hasReported ? snapshot.docChanges().length === 0 : isUnconfirmed) return;
        hasReported = true;
        onChange(snapshot.docs.map((document) => document.data() as Document));
      },
      onError,
    );
  });
