import type { AgendaMeeting, BriefAttendee } from "@ringnote/domains/briefings/brief";
import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameDay } from "date-fns/isSameDay";
import { parseISO } from "date-fns/parseISO";
import { t } from "../../../i18n";
import {
  formatDate,
  formatDayAndTime,
  formatRelativeTime,
  formatTime,
  formatWeekday,
} from "../../../i18n/formatters";

const longDateFormat = new Intl.DateTimeFormat(undefined, {
  weekday: "long",
  month: "long",
  day: "numeric",
});

/** "Tuesday, January 12". `date` is an instant or `yyyy-MM-dd`. */
export const formatLongDate = (date: number | string): string =>
  longDateFormat.format(typeof date === "string" ? parseISO(date) : date);

export const getMeetingTitle = ({ subject }: AgendaMeeting): string =>
  subject ?? t("briefing.meeting.untitled");

/** "Tomas Berg +2" */
export const formatGuests = (name: string, guestCount: number): string =>
  guestCount > 1 ? t("briefing.meeting.moreGuests", { name, count: guestCount - 1 }) : name;

/** "3:00–3:45 PM", "All day" or "Jan 12–Jan 14". Hermes has no `formatRange`. */
export const formatTimeRange = (meeting: AgendaMeeting): string => {
  const { allDay, startedAt } = meeting;
  if (allDay) {
    const [start, end] = [formatDate(allDay.firstDate), formatDate(allDay.lastDate)];
    return start === end
      ? t("briefing.meeting.allDay")
      : t("briefing.meeting.range", { start, end });
  }
  const endAt = getEndedAt(meeting);
  const start = formatTime(startedAt);
  if (!isSameDay(startedAt, endAt)) {
    return t("briefing.meeting.range", { start, end: formatDayAndTime(endAt) });
  }
  const end = formatTime(endAt);
  const dayPeriod = /\D+$/.exec(end)?.[0] ?? "";
  const shortStart = dayPeriod && start.endsWith(dayPeriod) ? start.replace(dayPeriod, "") : start;
  return t("briefing.meeting.range", { start: shortStart, end });
};

/** "4:30 PM" on the day of `listedAt`, "Tue 9:00 AM" within its week, otherwise "Jan 22". */
export const formatStart = ({ allDay, startedAt }: AgendaMeeting, listedAt: number): string => {
  const time = allDay ? t("briefing.meeting.allDay") : formatTime(startedAt);
  const isOnListedDay = isSameDay(startedAt, listedAt) || (allDay && startedAt < listedAt);
  if (isOnListedDay) return time;
  const day = allDay?.firstDate ?? startedAt;
  const isWithinWeek = differenceInCalendarDays(startedAt, listedAt) < 7;
  if (!isWithinWeek) return formatDate(day);
  return allDay ? joinDetails(formatWeekday(day), time) : `${formatWeekday(day)} ${time}`;
};

/** "emailed 1 h ago" */
export const formatLastInteraction = (
  { lastInteraction }: BriefAttendee,
  now: number,
): string | null => {
  if (!lastInteraction) return null;
  const { kind, direction, occurredAt } = lastInteraction;
  const verb = kind === "call" && direction === "missed" ? "missedCall" : kind;
  return t(`briefing.lastInteraction.${verb}`, { time: formatRelativeTime(occurredAt, now) });
};
