import { SCAN_OVERLAP_MS } from "@ringnote/domains/capture/scanWindow";
import { isHeld } from "@ringnote/domains/capture/summaryPrompt";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import type { MemberContext } from "../runtime/memberContext";
import {
  awaitsMatchConfirmation,
  isOnlyOnPhone,
  toTombstone,
  type Entry,
  type EntryStore,
} from "./entry";

const LOCAL_RETENTION_MS = 30 * DAY_MS;
/** Kept whatever their age, so that a clock jump cannot erase the record of recent rows. */
const MIN_SETTLED_ENTRY_COUNT = 300;

const getTimestamp = ({ deviceRow, interaction }: Entry): number =>
  deviceRow?.timestamp ?? interaction.capturedAt;

/** A settled entry only keeps a scan from capturing its row again. */
const isSettled = ({ pendingWrite, isOnServer, interaction }: Entry): boolean =>
  !pendingWrite && (isOnServer || interaction.isDeleted) && !isHeld(interaction);

/** An upload without a match result can still become the only copy. */
const getRetentionMs = (entry: Entry): number =>
  awaitsMatchConfirmation(entry) ? LOCAL_RETENTION_MS : SCAN_OVERLAP_MS + DAY_MS;

/** Bounds the storage. Queued and edited entries, and those with a draft, are never removed. */
export const pruneEntries = async (
  context: MemberContext,
  entries: EntryStore,
  hasDraft: (id: string) => boolean,
): Promise<void> => {
  const now = context.adapters.getTime();
  const { member, workspace } = context.getMembership();

  const awaitsLookup = ({ interaction }: Entry): boolean =>
    workspace.crmInstanceUrl !== null &&
    interaction.matchState === "unresolved" &&
    interaction.syncState !== "ignored";

  const isExpired = (entry: Entry): boolean =>
    entry.interaction.capturedAt < now - LOCAL_RETENTION_MS &&
    isOnlyOnPhone(entry) &&
    !entry.isEdited &&
    !entry.interaction.isDeleted &&
    !awaitsLookup(entry) &&
    !hasDraft(entry.interaction.id);

  /** Replaces an entry only if no edit has changed it since it was selected. */
  const replaceEntry = (selected: Entry, next: Entry | null): Promise<void> =>
    entries.update(selected.interaction.id, (entry) => (entry === selected ? next : entry));

  for (const entry of entries.getAll()) {
    // The member has deleted their data, possibly on another phone.
    if (entry.interaction.startedAt < member.captureAfter) await replaceEntry(entry, null);
    else if (isExpired(entry)) await replaceEntry(entry, toTombstone(entry));
  }

  const removableEntries = entries
    .getAll()
    .filter(isSettled)
    .sort((first, second) => getTimestamp(second) - getTimestamp(first))
    .slice(MIN_SETTLED_ENTRY_COUNT)
    .filter((entry) => getTimestamp(entry) < now - getRetentionMs(entry));
  for (const entry of removableEntries) await replaceEntry(entry, null);
};
