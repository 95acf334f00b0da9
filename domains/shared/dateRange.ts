import { DAY_MS } from "./durations";
import { addDaysToDate, countDaysBetween, getStartOfDate } from "./localTime";

/** Inclusive `yyyy-MM-dd` dates. */
export type DateRange = { firstDate: string; lastDate: string };

/** Epoch milliseconds. */
export type TimeRange = { startAt: number; endAt: number };

/** Returns the start of the first date of a range, and the end of its last, in `timezone`. */
export const toTimeRange = ({ firstDate, lastDate }: DateRange, timezone: string): TimeRange => ({
  startAt: getStartOfDate(firstDate, timezone),
  endAt: getStartOfDate(addDaysToDate(lastDate, 1), timezone),
});

/** Returns an instant that precedes the start of `range` in every time zone. */
export const getEarliestStart = ({ firstDate }: DateRange): number =>
  Date.parse(firstDate) - DAY_MS;

export const isDateInRange = (date: string, range: DateRange): boolean =>
  date >= range.firstDate && date <= range.lastDate;

export const listDates = ({ firstDate, lastDate }: DateRange): string[] =>
  Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) =>
    addDaysToDate(firstDate, index),
  );

/** Splits `range` into ranges of `dayCount` days that end on its last date. The first can be shorter. */
export const splitRange = (range: DateRange, dayCount: number): DateRange[] => {
  const ranges: DateRange[] = [];
  for (
    let lastDate = range.lastDate;
    lastDate >= range.firstDate;
    lastDate = addDaysToDate(lastDate, -dayCount)
  ) {
    const firstDate = addDaysToDate(lastDate, 1 - dayCount);
    ranges.unshift({
      firstDate: firstDate < range.firstDate ? range.firstDate : firstDate,
      lastDate,
    });
  }
  return ranges;
};
