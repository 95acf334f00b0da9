import type { Interaction } from "../interactions/interaction";
import { SECOND_MS } from "../shared/durations";
import { truncateText } from "../shared/truncateText";
import type { Guest } from "./classifyMeeting";
import { removeUrls } from "./joinUrl";
import type { Meeting } from "./meeting";
import { getTimeRange } from "./meetingTime";

/** The length of Salesforce's `Subject` and `Location`. */
const MAX_TEXT_LENGTH = 255;

/** The fields of an interaction that the calendar decides. */
export type MeetingContent = Pick<
  Interaction,
  | "direction"
  | "startedAt"
  | "durationSec"
  | "subject"
  | "counterpartEmail"
  | "counterpartName"
  | "participants"
  | "meeting"
>;

type ContentSources = {
  meeting: Meeting;
  guests: Guest[];
  calendarId: string;
  timezone: string;
  matchedRecordId: string | null;
  recordIdByEmail: Record<string, string>;
};

const toShortText = (text: string | null): string | null =>
  text?.trim() ? truncateText(text.trim(), MAX_TEXT_LENGTH) : null;

export const createMeetingContent = (sources: ContentSources): MeetingContent => {
  const { meeting, guests, calendarId, timezone, matchedRecordId, recordIdByEmail } = sources;
  const { time } = meeting;
  const { startAt, endAt } = getTimeRange(time, timezone);
  const people = guests.map((guest) => ({
    ...guest,
    recordId: recordIdByEmail[guest.email] ?? null,
  }));
  const counterpart =
    people.find(({ recordId }) => recordId !== null && recordId === matchedRecordId) ?? people[0];

  return {
    direction: meeting.isOrganizer ? "outbound" : "inbound",
    startedAt: startAt,
    durationSec: Math.round((endAt - startAt) / SECOND_MS),
    subject: toShortText(meeting.title),
    counterpartEmail: counterpart?.email ?? null,
    counterpartName: counterpart?.name ?? null,
    participants: [
      ...people.filter((person) => person === counterpart),
      ...people.filter((person) => person !== counterpart),
    ],
    meeting: {
      status: "confirmed",
      allDay: time.isAllDay ? { firstDate: time.firstDate, lastDate: time.lastDate } : null,
      location: toShortText(removeUrls(meeting.location ?? "")),
      joinUrl: meeting.joinUrl,
      isOrganizer: meeting.isOrganizer,
      isAccepted: meeting.response === "accepted",
      origin: { calendarId, eventId: meeting.eventId },
    },
  };
};
