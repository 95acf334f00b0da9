import { TZDate } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";
import { DAY_MS } from "./durations";

/** False also for a new zone that the system's time zone database does not have yet. */
export const isValidTimezone = (timezone: string): boolean => {
  try {
    new Intl.DateTimeFormat("en", { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
};

/** Returns the `yyyy-MM-dd` date of `instant` in the IANA zone `timezone`. */
export const getLocalDate = (instant: number, timezone: string): string =>
  lightFormat(new TZDate(instant, timezone), "yyyy-MM-dd");

/** Returns the `yyyy-MM-dd` date of `instant` in the time zone of the device. */
export const getDeviceDate = (instant: number): string => lightFormat(instant, "yyyy-MM-dd");

/** Returns the `HH:mm` time of `instant` in the IANA zone `timezone`. */
export const getLocalTime = (instant: number, timezone: string): string =>
  lightFormat(new TZDate(instant, timezone), "HH:mm");

/** Tests `start <= time < end` for `HH:mm` values. A range with `end <= start` spans midnight. */
export const isTimeInRange = (time: string, start: string, end: string): boolean =>
  start < end ? time >= start && time < end : time >= start || time < end;

/** Returns the first instant after `instant` at which the time in `timezone` is the `HH:mm` `time`. */
export const getNextOccurrence = (instant: number, time: string, timezone: string): number => {
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  const date = new TZDate(instant, timezone);
  date.setHours(hours, minutes, 0, 0);
  if (date.getTime() <= instant) date.setDate(date.getDate() + 1);
  return date.getTime();
};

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

/** Returns the number of days from `firstDate` to `secondDate`, both `yyyy-MM-dd`. */
export const countDaysBetween = (firstDate: string, secondDate: string): number =>
  (Date.parse(secondDate) - Date.parse(firstDate)) / DAY_MS;

/** Returns the latest of the `yyyy-MM-dd` `dates` that is not after `today`. */
export const getLastPastDate = (dates: string[], today: string): string | null =>
  dates
    .filter((date) => date <= today)
    .sort()
    .at(-1) ?? null;
