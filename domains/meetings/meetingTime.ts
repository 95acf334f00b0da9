import { type TimeRange, toTimeRange } from "../shared/dateRange";
import { addDaysToDate } from "../shared/localTime";
import type { MeetingTime } from "./meeting";

/** The rolling window of a calendar poll. */
export const WINDOW_PAST_DAYS = 30;
export const WINDOW_FUTURE_DAYS = 60;

/** Both providers end an all-day event on the day after its last, which `endDate` names. */
export const createAllDayTime = (startDate: string, endDate: string): MeetingTime => ({
  isAllDay: true,
  firstDate: startDate,
  lastDate: endDate > startDate ? addDaysToDate(endDate, -1) : startDate,
});

/** An all-day meeting has no instants of its own: it runs between midnights in `timezone`. */
export const getTimeRange = (time: MeetingTime, timezone: string): TimeRange =>
  time.isAllDay
    ? toTimeRange(time, timezone)
    : { startAt: time.startAt, endAt: Math.max(time.startAt, time.endAt) };
