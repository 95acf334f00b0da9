import { TZDate } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";

/** Returns the `yyyy-MM-dd` date of `instant` in the IANA zone `timezone`. */
export const getLocalDate = (instant: number, timezone: string): string =>
  lightFormat(new TZDate(instant, timezone), "yyyy-MM-dd");

/** Returns the `HH:mm` time of `instant` in the IANA zone `timezone`. */
export const getLocalTime = (instant: number, timezone: string): string =>
  lightFormat(new TZDate(instant, timezone), "HH:mm");

/** Tests `start <= time < end` for `HH:mm` values. A range with `end <= start` spans midnight. */
export const isTimeInRange = (time: string, start: string, end: string): boolean =>
  start < end ? time >= start && time < end : time >= start || time < end;
