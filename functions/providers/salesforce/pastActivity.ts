import { DAY_MS } from "@ringnote/domains/shared/durations";
import { formatSoqlDateTime } from "./soql";

type DatedRows = { records: { ActivityDate: string }[] } | null;
export type PastActivityRow = { Id: string; Tasks: DatedRows; Events: DatedRows };

/** Selects the latest past Task and Event of each record whose `LastActivityDate` may be future. */
export const buildPastActivityQuery = (
  type: "Lead" | "Opportunity",
  condition: string,
  now: number,
): string => {
  const formatDate = (instant: number): string => formatSoqlDateTime(instant).slice(0, 10);
  const latest = "ORDER BY ActivityDate DESC LIMIT 1";
  // West of Greenwich, today's UTC date can still be in the future.
  return `SELECT Id,
    (SELECT ActivityDate FROM Tasks WHERE IsClosed = true AND ActivityDate <= ${formatDate(now)} ${latest}),
    (SELECT ActivityDate FROM Events WHERE StartDateTime <= ${formatSoqlDateTime(now)} ${latest})
    FROM ${type} WHERE ${condition} AND LastActivityDate > ${formatDate(now - DAY_MS)}`;
};

export const listActivityDates = (
  lastActivityDate: string | null,
  past?: PastActivityRow,
): string[] =>
  [
    lastActivityDate,
    past?.Tasks?.records[0]?.ActivityDate,
    past?.Events?.records[0]?.ActivityDate,
  ].filter((date) => typeof date === "string");
