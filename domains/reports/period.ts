import { number, object, type InferType } from "yup";
import { idSchema } from "../shared/fields";
import { addDaysToDate, countDaysBetween, getLocalDate } from "../shared/localTime";

export const PERIOD_LENGTHS = [7, 30, 90] as const;
export type PeriodDays = (typeof PERIOD_LENGTHS)[number];

/** Inclusive `yyyy-MM-dd` dates. */
export type DateRange = { firstDate: string; lastDate: string };

export type Period = { current: DateRange; previous: DateRange };

/** What every report takes. A null `memberId` selects all that the caller may see. */
export const reportScopeSchema = object({
  periodDays: number<PeriodDays>().oneOf(PERIOD_LENGTHS).required(),
  memberId: idSchema.nullable().defined(),
});
export type ReportScope = InferType<typeof reportScopeSchema>;

/** Returns the `periodDays` days that end today in `timezone`, and the same number before them. */
export const getPeriod = (periodDays: PeriodDays, now: number, timezone: string): Period => {
  const today = getLocalDate(now, timezone);
  const createRange = (lastDate: string): DateRange => ({
    firstDate: addDaysToDate(lastDate, 1 - periodDays),
    lastDate,
  });
  return { current: createRange(today), previous: createRange(addDaysToDate(today, -periodDays)) };
};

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
