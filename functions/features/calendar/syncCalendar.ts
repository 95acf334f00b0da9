import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { getCalendarId } from "@ringnote/domains/meetings/meetingIds";
import {
  getTimeRange,
  WINDOW_FUTURE_DAYS,
  WINDOW_PAST_DAYS,
} from "@ringnote/domains/meetings/meetingTime";
import type { TimeRange } from "@ringnote/domains/shared/dateRange";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import { chunk } from "es-toolkit";
import type { ServerContext } from "../../core/context";
import { readMember } from "../../core/documents";
import { createGoogleCalendar } from "../../providers/google/createGoogleCalendar";
import { createGraphCalendar } from "../../providers/microsoft/createGraphCalendar";
import type { CaptureSettings, ServiceSync } from "../connections/syncRun";
import {
  rebuildCursor,
  type CalendarCursor,
  type CalendarRun,
  type CursorEntry,
} from "./calendarCursor";
import { readOccurrences, type Occurrence } from "./readOccurrences";
import { storeOccurrences } from "./storeOccurrences";

/** A changed exclusion or capture rule reaches an unchanged calendar within this time. */
const SETTINGS_MAX_AGE_MS = 15 * MINUTE_MS;

const CHUNK_SIZE = 100;
const CHUNK_TIMEOUT_MS = 20 * SECOND_MS;

const CLIENT_FACTORIES = { google: createGoogleCalendar, microsoft: createGraphCalendar };

const getSettingsHash = ({ member, workspace, captureRule, exclusions }: CaptureSettings): string =>
  deriveId(
    member.timezone,
    JSON.stringify([workspace.importHistory, captureRule.logMeetings, captureRule.internalDomains]),
    ...exclusions.filter(({ type }) => type !== "phone").map(({ value }) => value),
  );

/** Costs one read, where the settings themselves cost three and one for each exclusion. */
const readSettingsVersion = async (
  context: ServerContext,
  { connection }: CalendarRun,
): Promise<string> => {
  const member = await readMember(context, connection.memberId);
  return `${member?.timezone} ${connection.settingsChangedAt}`;
};

const getEndAt = (meeting: Occurrence["meeting"]): number =>
  meeting ? getTimeRange(meeting.time, "UTC").endAt : 0;

const loadCursor = async (
  context: ServerContext,
  { workspaceId, connection, cursor }: CalendarRun,
  window: TimeRange,
): Promise<CalendarCursor> => {
  const calendarId = getCalendarId(connection);
  return cursor?.calendarId === calendarId
    ? cursor
    : rebuildCursor(context, { workspaceId, memberId: connection.memberId, calendarId, window });
};

/** Returns the entries of `occurrences`, with the hash null for each one that must be stored. */
const createEntries = (
  occurrences: Occurrence[],
  previousEntries: CalendarCursor["entries"],
  hasNewSettings: boolean,
): CalendarCursor["entries"] => {
  const entries: Record<string, CursorEntry> = {};
  for (const { interactionId, meeting, hash } of occurrences) {
    const previous = previousEntries[interactionId];
    entries[interactionId] = {
      eventId: meeting?.eventId ?? previous?.eventId ?? "",
      // The later end keeps an event that moved into the distant past tracked until it is stored.
      endAt: Math.max(getEndAt(meeting), previous?.endAt ?? 0),
      hash: previous?.hash === hash && !hasNewSettings ? hash : null,
      isStored: previous?.isStored ?? false,
    };
  }
  return entries;
};

/** Stores the changed occurrences, those nearest to the present first, and saves the progress. */
const storeChanges = async (
  context: ServerContext,
  run: CalendarRun,
  cursor: CalendarCursor,
  occurrences: Occurrence[],
): Promise<void> => {
  const now = context.getTime();
  const getDistance = ({ meeting }: Occurrence): number =>
    meeting ? Math.abs(getEndAt(meeting) - now) : 0;
  const changes = occurrences
    .filter(({ interactionId }) => cursor.entries[interactionId]?.hash === null)
    .sort((first, second) => getDistance(first) - getDistance(second));
  let { importedCount } = run.connection;

  // Saved before the writes: after an interruption, the next poll checks these entries again.
  if (changes.length > 0) await run.saveProgress({ cursor, importedCount });

  for (const [index, batch] of chunk(changes, CHUNK_SIZE).entries()) {
    if (index > 0) await run.saveProgress({ cursor, importedCount });
    if (run.getRemainingMs() < CHUNK_TIMEOUT_MS) return;

    const storedIds = await storeOccurrences(context, run, batch);
    for (const { interactionId, meeting, hash } of batch) {
      const eventId = meeting?.eventId ?? "";
      const isStored = storedIds.has(interactionId);
      cursor.entries[interactionId] = { eventId, hash, endAt: getEndAt(meeting), isStored };
    }
    if (importedCount !== null) importedCount += storedIds.size;
  }
  await run.saveProgress({ cursor, importedCount: null });
};

/** Polls a rolling window. Nothing is written unless every request to the provider succeeded. */
export const syncCalendar: ServiceSync<CalendarCursor> = async (context, run) => {
  const now = context.getTime();
  const window = {
    startAt: now - WINDOW_PAST_DAYS * DAY_MS,
    endAt: now + WINDOW_FUTURE_DAYS * DAY_MS,
  };
  const previous = await loadCursor(context, run, window);
  const client = CLIENT_FACTORIES[run.connection.provider](context.settings, run.callProvider);
  const occurrences = await readOccurrences(client, {
    memberId: run.connection.memberId,
    window,
    entries: previous.entries,
  });

  const isUnchanged =
    run.connection.importedCount === null &&
    occurrences.every(({ interactionId, hash }) => previous.entries[interactionId]?.hash === hash);
  if (isUnchanged && now - previous.settingsReadAt < SETTINGS_MAX_AGE_MS) return;

  const settingsVersion = await readSettingsVersion(context, run);
  const settingsHash =
    isUnchanged && settingsVersion === previous.settingsVersion
      ? previous.settingsHash
      : getSettingsHash(await run.readCaptureSettings());
  const hasNewSettings = settingsHash !== previous.settingsHash;
  const entries = createEntries(occurrences, previous.entries, hasNewSettings);
  const cursor = {
    calendarId: previous.calendarId,
    entries,
    settingsHash,
    settingsVersion,
    settingsReadAt: now,
  };
  await storeChanges(context, run, cursor, occurrences);
};
