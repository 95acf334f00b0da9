import type { calendar_v3 } from "@googleapis/calendar";
import { findJoinUrl } from "@ringnote/domains/meetings/joinUrl";
import {
  getOccurrenceKey,
  type Meeting,
  type MeetingAttendee,
  type MeetingResponse,
  type MeetingTime,
} from "@ringnote/domains/meetings/meeting";
import { createAllDayTime } from "@ringnote/domains/meetings/meetingTime";
import { getLocalDate } from "@ringnote/domains/shared/localTime";

type GoogleEvent = calendar_v3.Schema$Event;

const RESPONSES: Record<string, MeetingResponse> = {
  accepted: "accepted",
  tentative: "tentative",
  declined: "declined",
};

/** Rooms and shared calendars have addresses under this domain, also as organizers. */
const CALENDAR_ADDRESS_SUFFIX = ".calendar.google.com";

const getTime = ({ start, end }: GoogleEvent): MeetingTime | null => {
  if (start?.date && end?.date) return createAllDayTime(start.date, end.date);
  if (!start?.dateTime || !end?.dateTime) return null;
  return { isAllDay: false, startAt: Date.parse(start.dateTime), endAt: Date.parse(end.dateTime) };
};

/** `dateTime` carries the offset of the reader's calendar; `timeZone` is that of the series. */
const getOriginalDate = ({ originalStartTime }: GoogleEvent): string | null =>
  originalStartTime?.dateTime
    ? getLocalDate(Date.parse(originalStartTime.dateTime), originalStartTime.timeZone ?? "UTC")
    : (originalStartTime?.date ?? null);

const getAttendees = (event: GoogleEvent): MeetingAttendee[] => {
  const attendees = event.attendees ?? [];
  const organizer: calendar_v3.Schema$EventAttendee =
    attendees.find((attendee) => attendee.organizer) ?? event.organizer ?? {};
  return [organizer, ...attendees.filter((attendee) => attendee !== organizer)].flatMap(
    ({ email, displayName, resource, responseStatus }) =>
      email
        ? {
            email,
            name: displayName ?? null,
            isRoom: resource === true || email.endsWith(CALENDAR_ADDRESS_SUFFIX),
            hasDeclined: responseStatus === "declined",
          }
        : [],
  );
};

const getOwnResponse = (event: GoogleEvent): MeetingResponse => {
  const status = event.attendees?.find((attendee) => attendee.self)?.responseStatus;
  return RESPONSES[status ?? ""] ?? (event.organizer?.self ? "accepted" : "unanswered");
};

/** Returns null for a cancelled event and for the master of a series, which is no occurrence. */
export const parseGoogleEvent = (event: GoogleEvent): Meeting | null => {
  const time = getTime(event);
  if (event.status === "cancelled" || event.recurrence) return null;
  if (!event.id || !event.iCalUID || !time) return null;

  const videoEntryPoint = event.conferenceData?.entryPoints?.find(
    ({ entryPointType }) => entryPointType === "video",
  );
  return {
    eventId: event.id,
    occurrenceKey: getOccurrenceKey(event.iCalUID, getOriginalDate(event)),
    title: event.summary ?? null,
    time,
    location: event.location ?? null,
    joinUrl: findJoinUrl({
      conferenceUrl: videoEntryPoint?.uri ?? event.hangoutLink,
      location: event.location,
      description: event.description,
    }),
    attendees: getAttendees(event),
    response: getOwnResponse(event),
    isOrganizer: event.organizer?.self === true,
    isPrivate: event.visibility === "private" || event.visibility === "confidential",
    isTimeBlock: (event.eventType ?? "default") !== "default",
  };
};
