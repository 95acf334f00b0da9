import type { CaptureRule } from "@ringnote/domains/capture/captureRule";
import type { IgnoreReason } from "@ringnote/domains/capture/ignoreReason";
import { isFromPhone } from "@ringnote/domains/crmSync/syncRules";
import { DUE_IMMEDIATELY, type Interaction } from "@ringnote/domains/interactions/interaction";
import type { StoredCollection } from "../storage/storedCollection";

/** The fields of an uploaded interaction that its owner can patch. */
export type InteractionChanges = Partial<
  Pick<
    Interaction,
    | "summary"
    | "outcome"
    | "followUpDate"
    | "chosenRecordId"
    | "chosenOpportunityId"
    | "syncDeferredUntil"
    | "isHeldForSummary"
    | "isDeleted"
  > & { syncState: "pending" | "ignored" }
>;

export type PendingWrite = {
  /** The edits since the last acknowledged write. Empty when the entry only needs creating. */
  changes: InteractionChanges;
  failedAttemptCount: number;
  /** Null once the attempts are used up. */
  nextAttemptAt: number | null;
};

/** Everything that the phone knows about one interaction. */
export type Entry = {
  /** The phone's version, with its edits and its provisional match. `isDeleted` is a tombstone. */
  interaction: Interaction;
  /** True once the server has acknowledged the document. */
  isOnServer: boolean;
  /** True once the phone has seen the server accept its latest version. */
  isMatchConfirmed: boolean;
  /** Each edit replaces this object, so its identity tells which edit an upload carried. */
  pendingWrite: PendingWrite | null;
  /** Edits made while the entry stays on the phone. A recaptured row's document needs them. */
  localChanges: InteractionChanges;
  /** The call-log or SMS row that the entry accounts for. */
  deviceRow: { id: string; timestamp: number } | null;
  deviceLabel: string | null;
  ignoreReason: IgnoreReason | null;
  /** An edited entry never expires. */
  isEdited: boolean;
  promptState: "new" | "notified" | "dismissed";
};

export type EntryStore = StoredCollection<Entry>;

export const ENTRY_DEFAULTS: Omit<Entry, "interaction"> = {
  isOnServer: false,
  isMatchConfirmed: false,
  pendingWrite: null,
  localChanges: {},
  deviceRow: null,
  deviceLabel: null,
  ignoreReason: null,
  isEdited: false,
  promptState: "new",
};

/** Unmatched and ignored calls and texts are personal until the member logs them. */
export const mayLeavePhone = (interaction: Interaction): boolean =>
  interaction.matchState === "matched" && interaction.syncState !== "ignored";

/** A pending write may have reached the server without being acknowledged. */
export const isOnlyOnPhone = (entry: Entry): boolean => !entry.isOnServer && !entry.pendingWrite;

/** True for an unmatched row that a new record must not log: the workspace has turned its kind off. */
export const isExemptFromRematch = ({ interaction, isEdited }: Entry, rule: CaptureRule): boolean =>
  interaction.matchState === "unmatched" &&
  !isEdited &&
  !(interaction.kind === "text" ? rule.logTexts : rule.logCalls);

/** True for an upload that the server may still return as unmatched. */
export const awaitsMatchConfirmation = (entry: Entry): boolean =>
  entry.isOnServer &&
  !entry.pendingWrite &&
  !entry.isMatchConfirmed &&
  isFromPhone(entry.interaction);

/** Adds `changes` to the entry's pending write, unless the entry stays on the phone. */
export const queueWrite = (entry: Entry, changes: InteractionChanges = {}): Entry =>
  isOnlyOnPhone(entry) && !mayLeavePhone(entry.interaction)
    ? { ...entry, localChanges: { ...entry.localChanges, ...changes } }
    : {
        ...entry,
        localChanges: {},
        isMatchConfirmed: false,
        pendingWrite: {
          changes: { ...entry.localChanges, ...entry.pendingWrite?.changes, ...changes },
          failedAttemptCount: 0,
          nextAttemptAt: DUE_IMMEDIATELY,
        },
      };

/** Applies the member's edit. `provisionalFields` show until the server has computed its own. */
export const editEntry = (
  entry: Entry,
  changes: InteractionChanges,
  now: number,
  provisionalFields: Partial<Interaction> = {},
): Entry => {
  // The rules refuse a write that leaves `synced` or `failed` in place.
  const allChanges: InteractionChanges = { syncState: "pending", ...changes };
  const interaction: Interaction = {
    ...entry.interaction,
    ...allChanges,
    ...provisionalFields,
    attempts: 0,
    lastError: null,
    nextAttemptAt: DUE_IMMEDIATELY,
    updatedAt: now,
  };
  return queueWrite({ ...entry, interaction, isEdited: true, ignoreReason: null }, allChanges);
};

/** Removes the content of an entry, and keeps what stops a scan from capturing it again. */
export const toTombstone = (entry: Entry): Entry => ({
  ...entry,
  localChanges: {},
  deviceLabel: null,
  interaction: {
    ...entry.interaction,
    isDeleted: true,
    syncState: "ignored",
    counterpartE164: null,
    summary: null,
    candidates: [],
  },
});
