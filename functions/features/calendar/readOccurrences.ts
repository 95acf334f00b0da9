import type { Meeting } from "@ringnote/domains/meetings/meeting";
import { getMeetingHash, getMeetingInteractionId } from "@ringnote/domains/meetings/meetingIds";
import type { TimeRange } from "@ringnote/domains/shared/dateRange";
import pLimit from "p-limit";
import type { CalendarClient } from "../../providers/calendarClient";
import type { CalendarCursor, CursorEntry } from "./calendarCursor";

/** Keeps the cursor under Firestore's document size limit. */
const MAX_OCCURRENCE_COUNT = 2500;

/** Outlook allows four concurrent requests a mailbox, and the mail poll shares them. */
const MAX_CONCURRENT_REQUEST_COUNT = 2;

/** The calendar's current state of one interaction. `meeting` is null when the event is deleted. */
export type Occurrence = { interactionId: string; meeting: Meeting | null; hash: string };

type OccurrenceScope = { memberId: string; window: TimeRange; entries: CalendarCursor["entries"] };

const toOccurrence = (interactionId: string, meeting: Meeting | null): Occurrence => ({
  interactionId,
  meeting,
  hash: meeting ? getMeetingHash(meeting) : "",
});

const mayHaveInteraction = (entry: CursorEntry): boolean => entry.isStored || entry.hash === null;

/**
 * Returns the meetings in `window`, and the state of each stored one that the list lacks. Absence
 * from the list proves nothing: the event may have moved out of the window or between two pages.
 */
export const readOccurrences = async (
  client: CalendarClient,
  { memberId, window, entries }: OccurrenceScope,
): Promise<Occurrence[]> => {
  const listed = new Map<string, Meeting>();
  let freeEntryCount = MAX_OCCURRENCE_COUNT - Object.keys(entries).length;
  for (const meeting of await client.listMeetings(window)) {
    const interactionId = getMeetingInteractionId(memberId, meeting);
    if (!entries[interactionId]) {
      if (meeting.attendees.length < 2 || freeEntryCount <= 0) continue;
      freeEntryCount -= 1;
    }
    listed.set(interactionId, meeting);
  }

  const missingEntries = Object.entries(entries).filter(
    ([interactionId, entry]) =>
      !listed.has(interactionId) && mayHaveInteraction(entry) && entry.endAt > window.startAt,
  );
  const limit = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  const fetchOccurrence = async (interactionId: string, eventId: string): Promise<Occurrence> => {
    const meeting = await client.getMeeting(eventId);
    const isSame = meeting && getMeetingInteractionId(memberId, meeting) === interactionId;
    return toOccurrence(interactionId, isSame ? meeting : null);
  };

  try {
    const fetched = await Promise.all(
      missingEntries.map(([id, { eventId }]) => limit(fetchOccurrence, id, eventId)),
    );
    return [...[...listed].map(([id, meeting]) => toOccurrence(id, meeting)), ...fetched];
  } finally {
    limit.clearQueue();
  }
};
