import { TZDate } from "@date-fns/tz";
import type { MeetingTime } from "@ringnote/domains/meetings/meeting";
import { addDaysToDate } from "@ringnote/domains/shared/localTime";
import { formatISO } from "date-fns/formatISO";
import { getInvitationUid } from "./eventIdentity";
import {
  getResponse,
  getVisibility,
  isSameAddress,
  type FakeEvent,
  type FakePerson,
} from "./fakeEvent";

/** Google writes each `dateTime` with the offset of the reader's calendar, not of the event. */
export const CALENDAR_TIME_ZONE = "America/Chicago";

const formatInstant = (instant: number): string =>
  formatISO(new TZDate(instant, CALENDAR_TIME_ZONE));

const toStartAndEnd = (time: MeetingTime, timeZone: string): { start: object; end: object } =>
  time.isAllDay
    ? { start: { date: time.firstDate }, end: { date: addDaysToDate(time.lastDate, 1) } }
    : {
        start: { dateTime: formatInstant(time.startAt), timeZone },
        end: { dateTime: formatInstant(time.endAt), timeZone },
      };

/** An occurrence's id is the series' id and its original start, as in `abc_20270111T150000Z`. */
export const getGoogleEventId = ({ meetingId, originalTime }: FakeEvent): string => {
  if (!originalTime) return meetingId;
  const start = originalTime.isAllDay
    ? originalTime.firstDate
    : new Date(originalTime.startAt).toISOString();
  return `${meetingId}_${start.replace(/[-:]|\.\d+/g, "")}`;
};

/** Google omits a flag that is false and a text that is empty; so does `JSON.stringify` here. */
const toPerson = (person: FakePerson, readerEmail: string): object => ({
  email: person.email,
  displayName: person.name,
  self: isSameAddress(person.email, readerEmail) || undefined,
});

const toAttendee = (event: FakeEvent, person: FakePerson, readerEmail: string): object => {
  const response = getResponse(event, person.email);
  return {
    ...toPerson(person, readerEmail),
    organizer: person === event.organizer || undefined,
    resource: person.isRoom,
    responseStatus: response === "unanswered" ? "needsAction" : response,
  };
};

/** Returns the Calendar API resource of `event` in the calendar of `readerEmail`. */
export const toGoogleEvent = (event: FakeEvent, readerEmail: string): object => {
  const identity = {
    kind: "calendar#event",
    id: getGoogleEventId(event),
    ...(event.originalTime && {
      recurringEventId: event.meetingId,
      originalStartTime: toStartAndEnd(event.originalTime, event.timeZone).start,
    }),
  };
  if (event.isCancelled) return { ...identity, status: "cancelled" };

  const visibility = getVisibility(event, readerEmail);
  return {
    ...identity,
    status: "confirmed",
    iCalUID: getInvitationUid(event),
    eventType: event.eventType,
    summary: event.title || undefined,
    description: event.description || undefined,
    location: event.location || undefined,
    visibility: visibility === "default" ? undefined : visibility,
    ...toStartAndEnd(event.time, event.timeZone),
    organizer: toPerson(event.organizer, readerEmail),
    ...(event.attendees.length > 0 && {
      attendees: [...event.attendees, event.organizer].map((person) =>
        toAttendee(event, person, readerEmail),
      ),
    }),
    ...(event.conferenceUrl && {
      conferenceData: {
        entryPoints: [
          { entryPointType: "phone", uri: "tel:+1-415-555-0100", pin: "481516" },
          { entryPointType: "video", uri: event.conferenceUrl },
        ],
      },
    }),
  };
};
