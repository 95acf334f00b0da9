import { type Interaction, MAX_SUBJECT_LENGTH } from "../interactions/interaction";
import type { MatchFields } from "../interactions/matchFields";
import { assignRecordIds, getParticipantFields } from "../interactions/participants";
import { SECOND_MS } from "../shared/durations";
import { truncateText } from "../shared/truncateText";
import type { Guest } from "./classifyMeeting";
import { removeUrls } from "./joinUrl";
import type { Meeting } from "./meeting";
import { getTimeRange } from "./meetingTime";

/** The fields of an interaction that the calendar and the match decide. */
type MeetingContent = Partial<MatchFields> &
  Pick<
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

type MeetingMatch = { fields: Partial<MatchFields>; recordIdByEmail: Record<string, string> };

export type MeetingSources = {
  meeting: Meeting;
  guests: Guest[];
  match: MeetingMatch;
  calendarId: string;
  timezone: string;
};

/** Returns the match that leaves the records of `stored` as they are. */
export const getStoredMatch = ({ matchedRecordId, participants }: Interaction): MeetingMatch => ({
  fields: { matchedRecordId },
  recordIdByEmail: Object.fromEntries(
    participants.flatMap(({ email, recordId }) => (recordId ? [[email, recordId]] : [])),
  ),
});

const toShortText = (text: string | null): string | null =>
  text?.trim() ? truncateText(text.trim(), MAX_SUBJECT_LENGTH) : null;

export const createMeetingContent = (sources: MeetingSources): MeetingContent => {
  const { meeting, guests, match, calendarId, timezone } = sources;
  const { time } = meeting;
  const { startAt, endAt } = getTimeRange(time, timezone);
  const participants = assignRecordIds(guests, match.recordIdByEmail);

  return {
    ...match.fields,
    direction: meeting.isOrganizer ? "outbound" : "inbound",
    startedAt: startAt,
    durationSec: Math.round((endAt - startAt) / SECOND_MS),
    subject: toShortText(meeting.title),
    ...getParticipantFields(participants, match.fields.matchedRecordId),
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
