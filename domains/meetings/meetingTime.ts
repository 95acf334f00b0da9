import { TZDate } from "@date-fns/tz";
import type { Interaction } from "../interactions/interaction";
import { DAY_MS, SECOND_MS } from "../shared/durations";
import type { MeetingTime } from "./meeting";

export type TimeRange = { startAt: number; endAt: number };

/** Adds `dayCount` to a `yyyy-MM-dd` date. */
export const addDaysToDate = (date: string, dayCount: number): string =>
  new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);

/** Returns the instant at which the `yyyy-MM-dd` date begins in the IANA zone `timezone`. */
export const getStartOfDate = (date: string, timezone: string): number => {
  const utcDate = new Date(date);
  return new TZDate(
    utcDate.getUTCFullYear(),
    utcDate.getUTCMonth(),
    utcDate.getUTCDate(),
    timezone,
  ).getTime();
};

/** Both providers end an all-day event on the day after its last, which `endDate` names. */
export const createAllDayTime = (startDate: string, endDate: string): MeetingTime => ({
  isAllDay: true,
  firstDate: startDate,
  lastDate: endDate > startDate ? addDaysToDate(endDate, -1) : startDate,
});

/** An all-day meeting has no instants of its own: it runs between midnights in `timezone`. */
export const getTimeRange = (time: MeetingTime, timezone: string): TimeRange =>
  time.isAllDay
    ? {
        startAt: getStartOfDate(time.firstDate, timezone),
        endAt: getStartOfDate(addDaysToDate(time.lastDate, 1), timezone),
      }
    : { startAt: time.startAt, endAt: Math.max(time.startAt, time.endAt) };

export const getMeetingEnd = (meeting: Pick<Interaction, "startedAt" | "durationSec">): number =>
  meeting.startedAt + meeting.durationSec * SECOND_MS;
