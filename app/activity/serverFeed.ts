import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import type { Query } from "firebase/firestore";
import type { Unsubscribe } from "../adapters/adapters";
import { logError } from "../adapters/logger";
import {
  decodeInteraction,
  encodeInteraction,
  STORED_INTERACTION_SHAPE,
  type StoredInteraction,
} from "../outbox/entryFormat";
import { listenToDocument } from "../runtime/listeners";
import { createShapeListSchema } from "../storage/shapeSchema";
import { createStoredValue } from "../storage/storedValue";
import type { ActivityFilter } from "./activityTypes";
import { createDocumentSources, listenToConfirmedResults } from "./documentSources";
import { createHeldQuery, createPageQuery, createReturnedQuery, PAGE_SIZE } from "./feedQueries";
import { getInteractionCollection, type MemberContext } from "../runtime/memberContext";

const HORIZON_MS = 6 * HOUR_MS;

const LAST_PAGE_FORMAT = {
  version: 1,
  schema: createShapeListSchema<StoredInteraction>(STORED_INTERACTION_SHAPE),
};

export type FeedPage = {
  status: "loading" | "confirmed" | "error";
  rowCount: number;
  /** The `startedAt` of the last loaded document while older ones remain, else null. */
  boundary: number | null;
};

/** The member's interactions on the server: a growing page for each filter in use. */
export type ServerFeed = {
  documentsById: ReadonlyMap<string, Interaction>;
  /** Watched ids whose absence the server has confirmed. */
  absentIds: ReadonlySet<string>;
  getFilter: () => ActivityFilter;
  getPage: (filter: ActivityFilter) => FeedPage;
  /** True once the server has answered the unfiltered page in this session. */
  isLive: () => boolean;
  /** Starts the listeners, and restarts them when they have failed or their horizon is near. */
  ensureListening: () => void;
  setFilter: (filter: ActivityFilter) => void;
  loadMore: () => void;
  watch: (id: string) => Unsubscribe;
  clearStoredPage: () => Promise<void>;
  stop: () => void;
};

const FIRST_PAGE: FeedPage = { status: "loading", rowCount: PAGE_SIZE, boundary: null };

const getBoundary = (documents: Interaction[], rowCount: number): number | null =>
  documents[rowCount - 1]?.startedAt ?? null;

export const loadServerFeed = async (context: MemberContext): Promise<ServerFeed> => {
  const { connectivity, notifyChange } = context;
  const { getTime, firebase } = context.adapters;
  const storedPage = createStoredValue(context.storage, context.getKey("rows"), LAST_PAGE_FORMAT);
  const sources = createDocumentSources();
  const listeners = new Map<string, Unsubscribe>();
  const pages = new Map<ActivityFilter, FeedPage>();
  const absentIds = new Set<string>();
  let filter: ActivityFilter = "all";
  let horizon: number | null = null;
  let isLive = false;
  let watchCount = 0;

  const storedDocuments = ((await storedPage.read()) ?? []).map(decodeInteraction);
  sources.set("all", storedDocuments);
  pages.set("all", { ...FIRST_PAGE, boundary: getBoundary(storedDocuments, PAGE_SIZE) });

  const getPage = (pageFilter: ActivityFilter): FeedPage => pages.get(pageFilter) ?? FIRST_PAGE;

  const updatePage = (pageFilter: ActivityFilter, changes: Partial<FeedPage>): void => {
    pages.set(pageFilter, { ...getPage(pageFilter), ...changes });
    notifyChange();
  };

  const setListener = (sourceName: string, stopListener: Unsubscribe): void => {
    listeners.get(sourceName)?.();
    listeners.set(sourceName, stopListener);
  };

  const removeSource = (sourceName: string): void => {
    listeners.get(sourceName)?.();
    listeners.delete(sourceName);
    sources.set(sourceName, []);
    notifyChange();
  };

  const listenToPage = (pageFilter: ActivityFilter): void => {
    if (horizon === null) return;
    const { rowCount } = getPage(pageFilter);
    const onResults = (documents: Interaction[]): void => {
      sources.set(pageFilter, documents);
      updatePage(pageFilter, { status: "confirmed", boundary: getBoundary(documents, rowCount) });
      if (pageFilter !== "all") return;
      isLive = true;
      storedPage
        .write(documents.slice(0, PAGE_SIZE).map(encodeInteraction))
        .catch((error) => logError("Activity page storage failed", error));
    };
    const onFailure = (): void => updatePage(pageFilter, { status: "error" });
    const query = createPageQuery(context, pageFilter, horizon, rowCount);
    setListener(pageFilter, listenToConfirmedResults(connectivity, query, onResults, onFailure));
  };

  const listenToSource = (sourceName: string, query: Query): void =>
    setListener(
      sourceName,
      listenToConfirmedResults(connectivity, query, (documents) => {
        sources.set(sourceName, documents);
        notifyChange();
      }),
    );

  return {
    documentsById: sources.documentsById,
    absentIds,
    getFilter: () => filter,
    getPage,
    isLive: () => isLive,
    ensureListening: () => {
      if (horizon === null) {
        listenToSource("held", createHeldQuery(context));
        listenToSource("returned", createReturnedQuery(context));
      }
      const isHorizonNear = horizon === null || horizon - getTime() < HOUR_MS;
      if (isHorizonNear) horizon = getTime() + HORIZON_MS;
      for (const [pageFilter, { status }] of pages) {
        if (isHorizonNear || status === "error") listenToPage(pageFilter);
      }
    },
    setFilter: (nextFilter) => {
      if (nextFilter === filter) return;
      // The unfiltered page stays: it feeds the prompts and the count of today.
      if (filter !== "all") {
        removeSource(filter);
        pages.delete(filter);
      }
      filter = nextFilter;
      updatePage(filter, {});
      if (filter !== "all") listenToPage(filter);
    },
    loadMore: () => {
      const { status, boundary, rowCount } = getPage(filter);
      if (status !== "confirmed" || boundary === null) return;
      updatePage(filter, { status: "loading", rowCount: rowCount + PAGE_SIZE });
      listenToPage(filter);
    },
    watch: (id) => {
      const sourceName = `watch/${watchCount++}`;
      const path = `${getInteractionCollection(context).path}/${id}`;
      setListener(
        sourceName,
        listenToDocument<Interaction>(connectivity, firebase.firestore, path, (document) => {
          if (document) absentIds.delete(id);
          else absentIds.add(id);
          sources.set(sourceName, document ? [document] : []);
          notifyChange();
        }),
      );
      return () => removeSource(sourceName);
    },
    clearStoredPage: storedPage.remove,
    stop: () => listeners.forEach((stopListener) => stopListener()),
  };
};
