import type { Alert } from "../alerts/alert";
import { getEndedAt } from "../interactions/getEndedAt";
import type { Interaction } from "../interactions/interaction";
import { DAY_MS } from "../shared/durations";
import { addDaysToDate, countDaysBetween, getDeviceDate } from "../shared/localTime";
import type { AgendaMeeting } from "./brief";

/** An alert describes the customer's position for this long. */
export const RECENT_ALERT_AGE_MS = 30 * DAY_MS;

/** When several alerts concern one meeting, the first of these kinds is shown. */
const BADGE_KINDS = [
  "termination_risk",
  "ready_to_sign",
  "opportunity_at_risk",
  "intent_to_buy",
  "competitor_mention",
] as const satisfies Alert["kind"][];

const MAX_MARKED_DAY_COUNT = 31;

export const isOnAgenda = ({ meeting, isDeleted }: Interaction): boolean =>
  meeting?.status === "confirmed" && !isDeleted;

/** Returns the meetings that are running or start within 24 hours, by start. */
export const selectNextMeetings = (meetings: AgendaMeeting[], now: number): AgendaMeeting[] =>
  meetings.filter((meeting) => getEndedAt(meeting) > now && meeting.startedAt < now + DAY_MS);

/** Prefers a meeting with a time, since an all-day meeting would be featured all day. */
export const selectFeaturedMeeting = (meetings: AgendaMeeting[]): AgendaMeeting | undefined =>
  meetings.find(({ allDay }) => !allDay) ?? meetings[0];

/** Returns each `yyyy-MM-dd` date that `meeting` touches in the device's time zone. */
export const getMeetingDates = (meeting: AgendaMeeting): string[] => {
  const lastInstant = Math.max(meeting.startedAt, getEndedAt(meeting) - 1);
  const firstDate = meeting.allDay?.firstDate ?? getDeviceDate(meeting.startedAt);
  const lastDate = meeting.allDay?.lastDate ?? getDeviceDate(lastInstant);
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: Math.min(dayCount, MAX_MARKED_DAY_COUNT) }, (_, index) =>
    addDaysToDate(firstDate, index),
  );
};

/** An acknowledged alert still describes the customer; a wrong or resolved one does not. */
export const isBriefAlert = (alert: Alert, now: number): boolean =>
  alert.state !== "wrong" &&
  alert.state !== "resolved" &&
  (alert.kind === "opportunity_at_risk" || alert.createdAt > now - RECENT_ALERT_AGE_MS);

export const selectBadgeKind = (alerts: Alert[]): Alert["kind"] | null =>
  BADGE_KINDS.find((kind) => alerts.some((alert) => alert.kind === kind)) ?? null;

export const selectMeetingAlerts = (meeting: AgendaMeeting, alerts: Alert[]): Alert[] =>
  alerts.filter(
    ({ recordId, opportunityId }) =>
      (recordId !== null && meeting.recordIds.includes(recordId)) ||
      (opportunityId !== null && opportunityId === meeting.opportunityId),
  );
