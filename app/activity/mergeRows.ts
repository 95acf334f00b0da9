import { DUE_IMMEDIATELY, type Interaction } from "@ringnote/domains/interactions/interaction";
import { pickMatchFields } from "../capture/matchFields";
import { isOnlyOnPhone, type Entry } from "../outbox/entry";
import type { ActivityRow } from "./activityTypes";

/** True while the server has not received or not yet processed the phone's latest version. */
const isEntryAhead = (entry: Entry, document: Interaction): boolean => {
  if (entry.pendingWrite || !entry.isOnServer) return true;
  const isUnprocessed =
    document.nextAttemptAt === DUE_IMMEDIATELY && document.pendingReason === null;
  const { revision } = entry.interaction;
  return document.revision < revision || (document.revision === revision && isUnprocessed);
};

/** Returns the most recent version of an interaction that has an entry. */
export const mergeInteraction = (entry: Entry, document: Interaction | undefined): Interaction => {
  if (!document || isEntryAhead(entry, document)) return entry.interaction;
  return document.matchState === "unresolved"
    ? { ...document, ...pickMatchFields(entry.interaction) }
    : document;
};

/** A failed upload stays Pending with its backoff, and is Failed once the attempts are used up. */
const getUploadFields = ({ pendingWrite, interaction }: Entry): Partial<Interaction> => {
  if (!pendingWrite?.failedAttemptCount || interaction.syncState === "ignored") return {};
  const { failedAttemptCount: attempts, nextAttemptAt } = pendingWrite;
  const syncState = nextAttemptAt === null ? "failed" : "pending";
  return { attempts, nextAttemptAt, syncState, lastError: "upload_failed" };
};

const getLocation = (entry: Entry): ActivityRow["location"] => {
  if (isOnlyOnPhone(entry)) return "phone";
  return entry.pendingWrite ? "queued" : "server";
};

const createRow = (interaction: Interaction, entry: Entry | undefined): ActivityRow => ({
  ...interaction,
  ...(entry && getUploadFields(entry)),
  location: entry ? getLocation(entry) : "server",
  ignoreReason: interaction.syncState === "ignored" ? (entry?.ignoreReason ?? "member") : null,
  deviceLabel: entry?.deviceLabel ?? null,
});

type CachedRow = { entry: Entry | undefined; document: Interaction | undefined; row: ActivityRow };

type MergeRows = (
  entries: Entry[],
  documentsById: ReadonlyMap<string, Interaction>,
) => Map<string, ActivityRow>;

/** Returns a function that reuses each row whose entry and document have not changed. */
export const createRowMerger = (): MergeRows => {
  let cache = new Map<string, CachedRow>();

  return (entries, documentsById) => {
    const nextCache = new Map<string, CachedRow>();
    const rowsById = new Map<string, ActivityRow>();

    const addRow = (base: Interaction, entry: Entry | undefined): void => {
      const document = documentsById.get(base.id);
      const cached = cache.get(base.id);
      const row =
        cached && cached.entry === entry && cached.document === document
          ? cached.row
          : createRow(entry ? mergeInteraction(entry, document) : base, entry);
      nextCache.set(base.id, { entry, document, row });
      if (!row.isDeleted) rowsById.set(base.id, row);
    };

    for (const entry of entries) addRow(entry.interaction, entry);
    for (const [id, document] of documentsById) if (!nextCache.has(id)) addRow(document, undefined);
    cache = nextCache;
    return rowsById;
  };
};
