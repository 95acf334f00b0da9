import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import type { TimeRange } from "@ringnote/domains/shared/dateRange";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection, readDocuments } from "../../core/documents";
import type { SyncRun } from "../connections/syncRun";

/** The last known state of one occurrence. It holds no title, name or address. */
export type CursorEntry = {
  eventId: string;
  /** Null while the interaction may differ from the calendar, so the next poll checks it. */
  hash: string | null;
  endAt: number;
  /** True when the occurrence has a confirmed interaction. */
  isStored: boolean;
};

export type CalendarCursor = {
  calendarId: string;
  /** By interaction id. */
  entries: Record<string, CursorEntry>;
  /** The capture settings that `entries` reflect. */
  settingsHash: string | null;
  /** While this is unchanged, so is `settingsHash`. It was last read at `settingsReadAt`. */
  settingsVersion?: string;
  settingsReadAt: number;
};

export type CalendarRun = SyncRun<CalendarCursor>;

/** A stored meeting can start this long before the window and still overlap it. */
const MAX_MEETING_DURATION_MS = 14 * DAY_MS;

type CursorScope = { workspaceId: string; memberId: string; calendarId: string; window: TimeRange };

/** Builds a cursor from the stored meetings, so that a poll finds what was cancelled meanwhile. */
export const rebuildCursor = async (
  context: ServerContext,
  { workspaceId, memberId, calendarId, window }: CursorScope,
): Promise<CalendarCursor> => {
  const interactions = await readDocuments(
    getInteractionCollection(context, workspaceId)
      .where("memberId", "==", memberId)
      .where("kind", "==", "meeting")
      .where("startedAt", ">=", window.startAt - MAX_MEETING_DURATION_MS),
  );
  const entries: Record<string, CursorEntry> = {};
  for (const interaction of interactions) {
    const origin = interaction.meeting?.origin;
    if (origin?.calendarId !== calendarId) continue;
    const endAt = getEndedAt(interaction);
    entries[interaction.id] = { eventId: origin.eventId, hash: null, endAt, isStored: false };
  }
  return { calendarId, entries, settingsHash: null, settingsReadAt: 0 };
};
