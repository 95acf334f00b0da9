import type { Report } from "@ringnote/domains/reports/report";
import { type DateRange, isDateInRange, splitRange } from "@ringnote/domains/shared/dateRange";

const MAX_DAILY_BAR_COUNT = 30;

export const hasWeeklyBars = (report: Report): boolean =>
  report.activity.days.length > MAX_DAILY_BAR_COUNT;

/** Groups `dailyValues`, one for each day of the report, into its bars: days, or weeks if too many. */
export const groupDays = <Value>(
  report: Report,
  dailyValues: Value[],
): { dates: DateRange; values: Value[] }[] =>
  splitRange(report.period.current, hasWeeklyBars(report) ? 7 : 1).map((dates) => ({
    dates,
    values: dailyValues.filter((_value, index) =>
      isDateInRange(report.activity.days[index]?.date ?? "", dates),
    ),
  }));
