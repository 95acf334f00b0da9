import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import { getLocalDate, getStartOfDate } from "@ringnote/domains/shared/localTime";
import type { ActivityFilter, ActivityRow, ActivityState } from "./activityTypes";
import type { FeedPage } from "./serverFeed";

/** A meeting is activity once it has happened. A cancelled one stays only for its summary. */
const hasHappened = (row: ActivityRow, now: number): boolean =>
  !row.meeting ||
  (getEndedAt(row) <= now &&
    (row.meeting.status === "confirmed" ||
      (row.meeting.status === "cancelled" && row.summary !== null)));

const matchesFilter = (row: ActivityRow, filter: ActivityFilter): boolean => {
  if (filter === "unmatched") return row.matchState === "unmatched" && row.syncState !== "ignored";
  return filter === "all" || row.kind === filter;
};

/** Returns the rows that have happened, newest first. */
export const selectPastRows = (rows: Iterable<ActivityRow>, now: number): ActivityRow[] =>
  [...rows]
    .filter((row) => hasHappened(row, now))
    .sort((first, second) => second.startedAt - first.startedAt || (first.id < second.id ? -1 : 1));

/**
 * Rows on the phone that are older than the loaded page wait for their page, so that paging only
 * appends. Offline, no page can follow, so they show at once.
 */
export const selectPageRows = (
  pastRows: ActivityRow[],
  filter: ActivityFilter,
  { boundary }: FeedPage,
  isOnline: boolean,
): ActivityRow[] =>
  pastRows.filter(
    (row) =>
      matchesFilter(row, filter) &&
      (boundary === null || row.startedAt >= boundary || (!isOnline && row.location !== "server")),
  );

export const countLoggedToday = (
  pastRows: ActivityRow[],
  { boundary }: FeedPage,
  timezone: string,
  now: number,
): ActivityState["loggedToday"] => {
  const startOfToday = getStartOfDate(getLocalDate(now, timezone), timezone);
  return {
    count: pastRows.filter((row) => row.startedAt >= startOfToday && row.syncState === "synced")
      .length,
    isPartial: boundary !== null && boundary >= startOfToday,
  };
};
