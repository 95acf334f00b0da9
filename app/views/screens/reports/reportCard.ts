import type { ReportRowsQuery } from "@ringnote/domains/reports/operations";
import type { PeriodDays } from "@ringnote/domains/reports/period";
import type { Report } from "@ringnote/domains/reports/report";

/** What differs from the report's own scope in a list of rows, and the list's title. */
export type RowsTarget = Partial<ReportRowsQuery> &
  Pick<ReportRowsQuery, "list"> & { title?: string };

export type ReportCardProps = {
  report: Report;
  periodDays: PeriodDays;
  openRows: (target: RowsTarget) => void;
};

/** A card ranks at most this many; See all lists the rest. */
export const MAX_RANKED_COUNT = 5;
