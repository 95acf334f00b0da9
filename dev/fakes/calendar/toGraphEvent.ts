import type { MeetingResponse, MeetingTime } from "@ringnote/domains/meetings/meeting";
import { getTimeRange } from "@ringnote/domains/meetings/meetingTime";
import { getGlobalObjectId, getOriginalDate } from "./eventIdentity";
import {
  getResponse,
  getVisibility,
  isSameAddress,
  type FakeEvent,
  type FakePerson,
} from "./fakeEvent";

const RESPONSES: Record<MeetingResponse, string> = {
  accepted: "accepted",
  tentative: "tentativelyAccepted",
  declined: "declined",
  unanswered: "notResponded",
};

/** Graph ids are base64, differ per mailbox, and need escaping in a URL. */
export const getGraphEventId = (event: FakeEvent, readerEmail: string): string => {
  const identity = `${readerEmail}/${event.meetingId}/${getOriginalDate(event)}`;
  return `AAkA${Buffer.from(identity).toString("base64url")}==`;
};

/** Outlook removes an event that its owner declines or cancels; guests keep a cancelled one. */
export const isInGraphCalendar = (event: FakeEvent, readerEmail: string): boolean =>
  getResponse(event, readerEmail) !== "declined" &&
  !(event.isCancelled && isSameAddress(event.organizer.email, readerEmail));

const toDateTime = (instant: number): object => ({
  dateTime: new Date(instant).toISOString().replace("Z", "0000"),
  timeZone: "UTC",
});

/** An all-day event runs from midnight to midnight in whichever zone the client asks for. */
const toStartAndEnd = (time: MeetingTime): object => {
  const { startAt, endAt } = getTimeRange(time, "UTC");
  return { start: toDateTime(startAt), end: toDateTime(endAt) };
};

const toEmailAddress = ({ email, name }: FakePerson): object => ({
  name: name ?? email,
  address: email,
});

const getEventType = ({ originalTime, isException }: FakeEvent): string => {
  if (!originalTime) return "singleInstance";
  return isException ? "exception" : "occurrence";
};

/** Returns the Graph resource of `event` in the calendar of `readerEmail`. */
export const toGraphEvent = (event: FakeEvent, readerEmail: string): Record<string, unknown> => {
  const isOrganizer = isSameAddress(event.organizer.email, readerEmail);
  const visibility = getVisibility(event, readerEmail);
  return {
    id: getGraphEventId(event, readerEmail),
    iCalUId: getGlobalObjectId(event),
    type: getEventType(event),
    subject: event.isCancelled ? `Canceled: ${event.title}` : event.title,
    body: { contentType: "text", content: event.description },
    ...toStartAndEnd(event.time),
    isAllDay: event.time.isAllDay,
    isCancelled: event.isCancelled,
    isDraft: false,
    isOrganizer,
    sensitivity: visibility === "default" ? "normal" : visibility,
    showAs: event.eventType === "outOfOffice" ? "oof" : "busy",
    location: { displayName: event.location, locationType: "default" },
    onlineMeeting: event.conferenceUrl ? { joinUrl: event.conferenceUrl } : null,
    organizer: { emailAddress: toEmailAddress(event.organizer) },
    attendees: event.attendees.map((person) => ({
      type: person.isRoom ? "resource" : "required",
      emailAddress: toEmailAddress(person),
      // Only the organizer's copy tracks the responses of others.
      status: { response: isOrganizer ? RESPONSES[getResponse(event, person.email)] : "none" },
    })),
    responseStatus: {
      response: isOrganizer ? "organizer" : RESPONSES[getResponse(event, readerEmail)],
    },
  };
};
