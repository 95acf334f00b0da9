import { TZDate } from "@date-fns/tz";
import type { MeetingResponse, MeetingTime } from "@ringnote/domains/meetings/meeting";
import { addDaysToDate } from "@ringnote/domains/shared/localTime";
import { addWeeks } from "date-fns/addWeeks";

export type FakePerson = { email: string; name?: string; isRoom?: boolean };
export type FakeVisibility = "default" | "private" | "confidential";

/** What the organizer sets, equal in every attendee's copy. */
export type FakeEventFields = {
  title: string;
  time: MeetingTime;
  /** The guests, without the organizer. */
  attendees: FakePerson[];
  description: string;
  location: string;
  conferenceUrl: string | null;
  eventType: "default" | "focusTime" | "outOfOffice";
};

/** A single event, or one occurrence of a series, with the state of each attendee's copy. */
export type FakeEvent = FakeEventFields & {
  /** 32 hexadecimal digits, equal across a series. */
  meetingId: string;
  /** 0 for a single event. */
  occurrenceIndex: number;
  organizer: FakePerson;
  /** The system that issued the invitation, which decides the form of its iCalendar UID. */
  issuer: "google" | "microsoft";
  timeZone: string;
  /** The time that the series gives this occurrence. Null for a single event. */
  originalTime: MeetingTime | null;
  isException: boolean;
  isCancelled: boolean;
  /** By lower-case address. */
  responses: Map<string, MeetingResponse>;
  visibilities: Map<string, FakeVisibility>;
};

export const isSameAddress = (first: string, second: string): boolean =>
  first.toLowerCase() === second.toLowerCase();

export const isInvited = (event: FakeEvent, email: string): boolean =>
  [event.organizer, ...event.attendees].some((person) => isSameAddress(person.email, email));

export const getResponse = (event: FakeEvent, email: string): MeetingResponse =>
  event.responses.get(email.toLowerCase()) ?? "accepted";

export const getVisibility = (event: FakeEvent, email: string): FakeVisibility =>
  event.visibilities.get(email.toLowerCase()) ?? "default";

/** Keeps the wall-clock time in `timeZone` across a daylight-saving change, as a series does. */
export const addWeeksToTime = (
  time: MeetingTime,
  weekCount: number,
  timeZone: string,
): MeetingTime =>
  time.isAllDay
    ? {
        isAllDay: true,
        firstDate: addDaysToDate(time.firstDate, 7 * weekCount),
        lastDate: addDaysToDate(time.lastDate, 7 * weekCount),
      }
    : {
        isAllDay: false,
        startAt: addWeeks(new TZDate(time.startAt, timeZone), weekCount).getTime(),
        endAt: addWeeks(new TZDate(time.endAt, timeZone), weekCount).getTime(),
      };
