import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { onSnapshot, type Query } from "firebase/firestore";
import type { Unsubscribe } from "../adapters/adapters";
import type { ConnectivityStore } from "../runtime/connectivity";
import { listenWithRetry } from "../runtime/listenWithRetry";

/** The union of several listeners' results. An unchanged document keeps its identity. */
export type DocumentSources = {
  documentsById: ReadonlyMap<string, Interaction>;
  /** Replaces the documents of `sourceName`. */
  set: (sourceName: string, documents: Interaction[]) => void;
};

export const createDocumentSources = (): DocumentSources => {
  const documentsById = new Map<string, Interaction>();
  const idsBySource = new Map<string, Set<string>>();

  return {
    documentsById,
    set: (sourceName, documents) => {
      const previousIds = idsBySource.get(sourceName) ?? [];
      if (documents.length === 0) idsBySource.delete(sourceName);
      else idsBySource.set(sourceName, new Set(documents.map(({ id }) => id)));

      for (const document of documents) {
        if (!isEqual(document, documentsById.get(document.id)))
          documentsById.set(document.id, document);
      }
      for (const id of previousIds) {
        if ([...idsBySource.values()].some((ids) => ids.has(id))) continue;
        documentsById.delete(id);
      }
    },
  };
};

/** Skips snapshots from Firestore's cache, which hold only what other listeners have loaded. */
export const listenToConfirmedResults = (
  connectivity: ConnectivityStore,
  query: Query,
  onResults: (documents: Interaction[]) => void,
  onFailure?: () => void,
): Unsubscribe =>
  listenWithRetry(connectivity, ({ onSuccess, onError }) =>
    onSnapshot(
      query,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.metadata.fromCache) return;
        onSuccess();
        onResults(snapshot.docs.map((document) => document.data() as Interaction));
      },
      (error) => {
        onError(error);
        onFailure?.();
      },
    ),
  );
