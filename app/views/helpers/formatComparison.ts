import type { DateRange } from "@ringnote/domains/shared/dateRange";
import { roundResponseTime } from "@ringnote/domains/shared/roundDuration";
import { getPercentChange } from "@ringnote/domains/shared/getPercentChange";
import { parseISO } from "date-fns/parseISO";
import { t } from "../../i18n";
import { formatDate, formatNumber, formatWeekday } from "../../i18n/formatters";
import type { ColorName } from "../theme/colors";

export type Comparison = { detail: string; detailColor?: ColorName };

/** "Jan 11". A report covers at most the last 90 days, so its dates need no year. */
const formatReportDate = (date: string): string => formatDate(date, parseISO(date).getTime());

export const formatDateRange = ({ firstDate, lastDate }: DateRange): string =>
  firstDate === lastDate
    ? formatReportDate(firstDate)
    : t("reports.dateRange", {
        first: formatReportDate(firstDate),
        last: formatReportDate(lastDate),
      });

/** The last day of a bar: "Tue" in a period of a week, else "Jan 11". */
export const formatBarLabel = ({ lastDate }: DateRange, periodDays: number): string =>
  periodDays === 7 ? formatWeekday(lastDate) : formatReportDate(lastDate);

/** The weeks end on the period's last day, so the first bar has the remaining days. */
export const describeWeeklyBars = (periodDays: number): string =>
  t("reports.weeklyBars", { count: periodDays % 7 });

/** "↑ 6", "↓ 2", "New", or null without a change. */
export const formatChange = (value: number, previousValue: number): string | null => {
  if (value === previousValue) return null;
  if (previousValue === 0) return t("reports.change.new");
  const direction = value > previousValue ? "up" : "down";
  return t(`reports.change.${direction}`, { value: formatNumber(Math.abs(value - previousValue)) });
};

/** "↑ 12% on prior 7 days", for a figure where more is better. */
export const compareWithPrevious = (
  value: number,
  previousValue: number | null,
  periodDays: number,
): Comparison => {
  const percentage = getPercentChange(value, previousValue);
  if (percentage === null) return { detail: t("reports.comparison.none") };
  if (percentage === 0) return { detail: t("reports.comparison.same", { count: periodDays }) };
  const change = t(percentage > 0 ? "reports.change.up" : "reports.change.down", {
    value: t("reports.change.percent", { value: formatNumber(Math.abs(percentage)) }),
  });
  return {
    detail: t("reports.comparison.changed", { change, count: periodDays }),
    detailColor: percentage > 0 ? "success" : "warning",
  };
};

/** "1 h 40 min", "20 h", "3 days" */
export const formatResponseTime = (durationMs: number): string =>
  roundResponseTime(durationMs)
    .map(({ unit, count }) => t(`common.time.${unit}`, { count }))
    .join(" ");
