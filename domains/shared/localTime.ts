import { TZDate } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";
import { DAY_MS } from "./durations";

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
