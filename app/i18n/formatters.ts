import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { formatAmount } from "@ringnote/domains/shared/money";
import { roundDuration } from "@ringnote/domains/shared/roundDuration";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { t } from ".";

// An undefined locale is the device's. Constructing a formatter is slow on Hermes, so each is reused.
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });
const dateFormat = new Intl.DateTimeFormat(undefined, { month: "short", day: "numeric" });
const dateWithYearFormat = new Intl.DateTimeFormat(undefined, { dateStyle: "medium" });
const monthFormat = new Intl.DateTimeFormat(undefined, { month: "long", year: "numeric" });
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: "short" });
const longWeekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: "long" });
const numberFormat = new Intl.NumberFormat();

const MAGNITUDES = [
  { name: "billion", divisor: 1e9 },
  { name: "million", divisor: 1e6 },
  { name: "thousand", divisor: 1e3 },
] as const;

/** "2:14 PM" */
export const formatTime = (instant: number): string => timeFormat.format(instant);

/** "Jan 22", with the year if it is not the year of `now`. `date` is an instant or `yyyy-MM-dd`. */
export const formatDate = (date: number | string, now: number = Date.now()): string => {
  const parsedDate = typeof date === "string" ? parseISO(date) : date;
  return (isSameYear(parsedDate, now) ? dateFormat : dateWithYearFormat).format(parsedDate);
};

/** "January 2027" */
export const formatMonth = (instant: number): string => monthFormat.format(instant);

/** "Tue". `date` is an instant or `yyyy-MM-dd`. */
export const formatWeekday = (date: number | string): string =>
  weekdayFormat.format(typeof date === "string" ? parseISO(date) : date);

/** "Today", "Yesterday", "Tomorrow", the weekday within the past week, else `formatDate`. */
export const formatDay = (instant: number, now: number = Date.now()): string => {
  const dayOffset = differenceInCalendarDays(instant, now);
  if (dayOffset === 0) return t("common.time.today");
  if (dayOffset === -1) return t("common.time.yesterday");
  if (dayOffset === 1) return t("common.time.tomorrow");
  if (dayOffset < 0 && dayOffset > -7) return longWeekdayFormat.format(instant);
  return formatDate(instant, now);
};

/** "Today, 2:14 PM" */
export const formatDayAndTime = (instant: number, now: number = Date.now()): string =>
  t("common.time.dayAndTime", { day: formatDay(instant, now), time: formatTime(instant) });

/** The largest unit of `durationMs`, at least one minute: "25 min", "6 h", "3 days". */
export const formatRoundedDuration = (durationMs: number): string => {
  const { unit, count } = roundDuration(durationMs);
  return t(`common.time.${unit}`, { count });
};

/** "just now", "25 min ago", "in 2 h" */
export const formatRelativeTime = (instant: number, now: number = Date.now()): string => {
  const distanceMs = Math.abs(instant - now);
  if (distanceMs < MINUTE_MS) return t("common.time.justNow");
  const duration = formatRoundedDuration(distanceMs);
  return t(instant < now ? "common.time.past" : "common.time.future", { duration });
};

/** "45 sec", "12 min", "1 h 40 min" */
export const formatDuration = (durationSec: number): string => {
  if (durationSec < 60) return t("common.time.seconds", { count: Math.round(durationSec) });
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t("common.time.minutes", { count: minutes });
  if (minutes === 0) return t("common.time.hours", { count: hours });
  return t("common.time.hoursAndMinutes", { hours, minutes });
};

export const formatNumber = (value: number): string => numberFormat.format(value);

/** "$48,000". `amount` is a number or a decimal string. */
export const formatMoney = (amount: number | string, currencyCode: string): string =>
  formatAmount(amount, currencyCode);

/** "$212k", "$1.4M". Hermes has no compact notation, so the suffix follows the last digit. */
export const formatCompactMoney = (amount: number | string, currencyCode: string): string => {
  const value = Number(Number(amount).toPrecision(3));
  const magnitude = MAGNITUDES.find(({ divisor }) => Math.abs(value) >= divisor);
  if (!magnitude) return formatMoney(value, currencyCode);
  const suffix = t(`common.magnitudes.${magnitude.name}`);
  return formatAmount(value / magnitude.divisor, currencyCode, {
    maximumFractionDigits: 1,
  }).replace(/\d(?=\D*$)/, (lastDigit) => lastDigit + suffix);
};
