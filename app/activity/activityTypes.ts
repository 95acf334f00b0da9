import type { Alert } from "@ringnote/domains/alerts/alert";
import type { Exclusion } from "@ringnote/domains/capture/exclusion";
import type { IgnoreReason } from "@ringnote/domains/capture/ignoreReason";
import type { ManualEntry, SummaryInput } from "@ringnote/domains/capture/memberInput";
import type { CrmRecord, RecordReference } from "@ringnote/domains/crm/crmRecord";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { StoreApi } from "zustand/vanilla";
import type { PermissionName, PermissionStatus } from "../adapters/deviceAdapters";
import type { ViewStatus } from "../outbox/alertStatusQueue";

export const ACTIVITY_FILTERS = ["all", "call", "text", "email", "meeting", "unmatched"] as const;
export type ActivityFilter = (typeof ACTIVITY_FILTERS)[number];

/**
 * An interaction with the phone's unsent changes and its provisional match applied. The object
 * keeps its identity until its content changes. `lastError` can also be `upload_failed`.
 */
export type ActivityRow = Interaction & {
  /** `phone`: stays on this phone. `queued`: a write is waiting in the outbox. */
  location: "phone" | "queued" | "server";
  /** Set exactly when `syncState` is `ignored`. */
  ignoreReason: IgnoreReason | null;
  /**
   * The address-book name, or a sender that is not a phone number (`BANK`). A call or a text
   * without this, `counterpartE164` or a match is a private number.
   */
  deviceLabel: string | null;
};

/** A call that was dialed from the app on a phone whose call log cannot be read. */
export type DialedCall = {
  /** The id to pass to `logManually`, which also closes the prompt. */
  id: string;
  record: RecordReference | null;
  phoneE164: string;
  startedAt: number;
  /** The time that the app spent in the background: an estimate. */
  durationSec: number;
};

export type Prompt = { type: "row"; row: ActivityRow } | { type: "dialed"; call: DialedCall };

/** `boundary` is the start of the oldest row while older ones remain, else null. */
export type HistoryPage = { rows: ActivityRow[]; boundary: number | null };

export type Sim = { id: string; name: string | null };

export type ActivityState = {
  /** `error`: the listener failed and is retrying. `rows` still holds what the phone has. */
  status: "loading" | "ready" | "error";
  filter: ActivityFilter;
  /** The rows of `filter`, newest first. */
  rows: ActivityRow[];
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Every row in memory, whatever the filter. `watchRow` adds one. */
  rowsById: ReadonlyMap<string, ActivityRow>;
  /** Watched ids that are neither on the server nor on the phone. */
  missingRowIds: ReadonlySet<string>;
  /** `isPartial`: today has more rows than are loaded. */
  loggedToday: { count: number; isPartial: boolean };
  /** Calls that are held (`isHeldForSummary`) or deferred (`syncDeferredUntil`), newest first. */
  rowsAwaitingSummary: ActivityRow[];
  /** The sheet to show now. The next one follows when this one is answered. */
  prompt: Prompt | null;
  /** Interactions that have not reached the server and are meant to. */
  unsyncedCount: number;
  exclusions: Exclusion[];
  /** Null until the first read. */
  permissions: Record<PermissionName, PermissionStatus> | null;
  /** Android did not wake the app for a call, usually because of a battery restriction. */
  isCaptureStalled: boolean;
  /** The SIMs seen in the call log. */
  sims: Sim[];
  /** Null logs every SIM. */
  selectedSimId: string | null;
  /** The link path of a notification or a link. Navigation opens it, then calls `clearOpenedPath`. */
  openedPath: string | null;
};

/** Each resolves once the change is stored on the phone, and rejects when storage fails. */
export type MemberActions = {
  setFilter: (filter: ActivityFilter) => Promise<void>;
  loadMore: () => Promise<void>;
  /** Reads the server's rows that started at `until` or earlier. Rejects offline. */
  readHistoryPage: (until: number) => Promise<HistoryPage>;
  /** Scans, matches and uploads now, and restarts a failed listener. */
  refresh: () => Promise<void>;

  /** Save & log. Also un-ignores the row, ends its prompt and removes its draft. */
  saveSummary: (id: string, input: SummaryInput) => Promise<void>;
  /** Later: holds the call as Pending until the member saves it. */
  postponeSummary: (id: string) => Promise<void>;
  /** Closes a prompt unanswered, or "I didn't call". A captured call still logs by itself. */
  dismissPrompt: (id: string) => Promise<void>;
  ignore: (id: string) => Promise<void>;
  /** Undoes Ignore, and logs a row that a capture rule ignored. */
  restore: (id: string) => Promise<void>;
  deleteLocally: (id: string) => Promise<void>;
  retry: (id: string) => Promise<void>;
  logAsNoAnswer: (id: string) => Promise<void>;
  /** The choice is remembered for the row's number. */
  matchToRecord: (id: string, record: RecordReference) => Promise<void>;
  chooseOpportunity: (id: string, opportunity: { id: string; name: string }) => Promise<void>;
  /** Matches the row `id`, and the other unmatched rows that have its number or the record's. */
  matchToCreatedRecord: (id: string | null, record: CrmRecord) => Promise<void>;
  /** Returns the row's id: that of a captured call when the entry describes the same call. */
  logManually: (
    entry: ManualEntry,
    record: RecordReference | null,
    options?: { isHeldForSummary: boolean },
  ) => Promise<string>;
  /** Opens the dialer. When the call log cannot be read, the prompt appears on return. */
  dial: (phoneE164: string, record: RecordReference | null) => Promise<void>;
  /** Null removes the draft. Call it on every change. */
  setDraft: (id: string, draft: SummaryInput | null) => Promise<void>;

  /** A blank `text` returns the recently used records. */
  searchCachedRecords: (text: string) => Promise<CrmRecord[]>;
  /** Keeps a record that the member opened or chose, for offline search and matching. */
  cacheRecord: (record: CrmRecord) => Promise<void>;

  /** Also "Exclude as personal": the number's rows that are only on the phone become Ignored. */
  addExclusion: (exclusion: Exclusion) => Promise<void>;
  removeExclusion: (value: string) => Promise<void>;
  sendFeedback: (text: string) => Promise<void>;
  /** Acknowledge, Snooze and Reopen, for this member only. */
  setAlertStatus: (alert: Alert, status: ViewStatus) => Promise<void>;
  selectSim: (simId: string | null) => Promise<void>;
  dismissStalledWarning: () => Promise<void>;
  /** Captures the latest calls. Queued items stay, and upload at the next sign-in. */
  prepareSignOut: () => Promise<void>;
};

export type Activity = MemberActions & {
  store: StoreApi<ActivityState>;
  /** Keeps the row `id` in `rowsById` and up to date until the returned function is called. */
  watchRow: (id: string) => () => void;
  getDraft: (id: string) => SummaryInput | null;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens the link path `path` as soon as the tabs exist. */
  openPath: (path: string) => void;
  clearOpenedPath: () => void;
  /** Removes everything that this module stores for the signed-in member. */
  clearLocalData: () => Promise<void>;
};
