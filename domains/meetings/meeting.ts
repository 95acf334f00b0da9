export type MeetingResponse = "accepted" | "tentative" | "declined" | "unanswered";

export type MeetingAttendee = {
  email: string;
  name: string | null;
  isRoom: boolean;
  hasDeclined: boolean;
};

/** Instants in epoch milliseconds, or the inclusive `yyyy-MM-dd` dates of an all-day meeting. */
export type MeetingTime =
  | { isAllDay: false; startAt: number; endAt: number }
  | { isAllDay: true; firstDate: string; lastDate: string };

/** One occurrence in one member's calendar, in the form that both providers produce. */
export type Meeting = {
  /** The provider's id, valid only in this calendar. */
  eventId: string;
  /** Equal in the calendar of every attendee. See `getOccurrenceKey`. */
  occurrenceKey: string;
  title: string | null;
  time: MeetingTime;
  location: string | null;
  joinUrl: string | null;
  /** Everyone on the invitation, the organizer first. */
  attendees: MeetingAttendee[];
  /** The response of the calendar's owner. */
  response: MeetingResponse;
  isOrganizer: boolean;
  isPrivate: boolean;
  /** True for focus time, out of office and similar entries. */
  isTimeBlock: boolean;
};

/**
 * Returns the identity of an occurrence: its iCalendar `uid` and, in a series, the date on which
 * the series first scheduled it, in the series' time zone. Both providers expose that date, and it
 * is unchanged when the occurrence is moved or the whole series changes its time of day.
 */
export const getOccurrenceKey = (uid: string, originalDate: string | null): string =>
  `${uid.toLowerCase()}/${originalDate ?? ""}`;
