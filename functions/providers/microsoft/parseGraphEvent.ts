import { findJoinUrl } from "@ringnote/domains/meetings/joinUrl";
import type {
  Meeting,
  MeetingAttendee,
  MeetingResponse,
  MeetingTime,
} from "@ringnote/domains/meetings/meeting";
import { createAllDayTime } from "@ringnote/domains/meetings/meetingTime";
import { parseOccurrenceKey } from "./globalObjectId";

type GraphAttendee = {
  type?: "required" | "optional" | "resource";
  emailAddress: { name?: string; address?: string };
  status?: { response: string };
};

export type GraphEvent = {
  id: string;
  iCalUId: string | null;
  type: "singleInstance" | "occurrence" | "exception" | "seriesMaster";
  subject: string | null;
  body: { content: string } | null;
  /** In UTC, without an offset. */
  start: { dateTime: string };
  end: { dateTime: string };
  isAllDay: boolean;
  isCancelled: boolean;
  isDraft: boolean;
  isOrganizer: boolean;
  sensitivity: "normal" | "personal" | "private" | "confidential";
  showAs: string;
  location: { displayName?: string } | null;
  onlineMeeting: { joinUrl?: string } | null;
  organizer: GraphAttendee | null;
  attendees: GraphAttendee[];
  responseStatus: { response: string };
};

export const GRAPH_EVENT_FIELDS: (keyof GraphEvent)[] = [
  "id",
  "iCalUId",
  "type",
  "subject",
  "body",
  "start",
  "end",
  "isAllDay",
  "isCancelled",
  "isDraft",
  "isOrganizer",
  "sensitivity",
  "showAs",
  "location",
  "onlineMeeting",
  "organizer",
  "attendees",
  "responseStatus",
];

const RESPONSES: Record<string, MeetingResponse> = {
  organizer: "accepted",
  accepted: "accepted",
  tentativelyAccepted: "tentative",
  declined: "declined",
};

const getTime = ({ isAllDay, start, end }: GraphEvent): MeetingTime =>
  isAllDay
    ? createAllDayTime(start.dateTime.slice(0, 10), end.dateTime.slice(0, 10))
    : {
        isAllDay: false,
        startAt: Date.parse(`${start.dateTime}Z`),
        endAt: Date.parse(`${end.dateTime}Z`),
      };

const getAttendees = ({ organizer, attendees }: GraphEvent): MeetingAttendee[] =>
  [...(organizer ? [organizer] : []), ...attendees].flatMap(({ emailAddress, type, status }) =>
    emailAddress.address
      ? {
          email: emailAddress.address,
          name: emailAddress.name ?? null,
          isRoom: type === "resource",
          hasDeclined: status?.response === "declined",
        }
      : [],
  );

/** Returns null for a cancelled event, a draft, and the master of a series. */
export const parseGraphEvent = (event: GraphEvent): Meeting | null => {
  if (event.isCancelled || event.isDraft || event.type === "seriesMaster") return null;
  if (!event.iCalUId) return null;

  return {
    eventId: event.id,
    occurrenceKey: parseOccurrenceKey(event.iCalUId),
    title: event.subject,
    time: getTime(event),
    location: event.location?.displayName ?? null,
    joinUrl: findJoinUrl({
      conferenceUrl: event.onlineMeeting?.joinUrl,
      location: event.location?.displayName,
      description: event.body?.content,
    }),
    attendees: getAttendees(event),
    response: RESPONSES[event.responseStatus.response] ?? "unanswered",
    isOrganizer: event.isOrganizer,
    isPrivate: event.sensitivity !== "normal",
    isTimeBlock: event.showAs === "oof",
  };
};
