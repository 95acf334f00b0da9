import { number, object, type InferType } from "yup";
import type { DateRange } from "../shared/dateRange";
import { idSchema } from "../shared/fields";
import { addDaysToDate, getLocalDate } from "../shared/localTime";

export const PERIOD_LENGTHS = [7, 30, 90] as const;
export type PeriodDays = (typeof PERIOD_LENGTHS)[number];

export const DEFAULT_PERIOD_DAYS: PeriodDays = 30;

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
