import type { Meeting } from "@ringnote/domains/meetings/meeting";
import type { TimeRange } from "@ringnote/domains/shared/dateRange";

/** Read-only access to one account's primary calendar. */
export type CalendarClient = {
  /** Returns every occurrence that overlaps `range`, or throws: never a part of them. */
  listMeetings: (range: TimeRange) => Promise<Meeting[]>;
  /** Returns null only when the provider confirms that the event is deleted or cancelled. */
  getMeeting: (eventId: string) => Promise<Meeting | null>;
};
