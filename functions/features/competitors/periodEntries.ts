import type { Member } from "@ringnote/domains/accounts/member";
import type { MentionEntry } from "@ringnote/domains/competitors/mention";
import { getPeriod, type ReportScope } from "@ringnote/domains/reports/period";
import { resolveReportMemberId } from "@ringnote/domains/reports/resolveReportMemberId";
import { type DateRange, toTimeRange } from "@ringnote/domains/shared/dateRange";
import { getStartOfDate } from "@ringnote/domains/shared/localTime";
import type { ServerContext } from "../../core/context";
import { readMentionEntries } from "../signals/mentionStore";

export type PeriodEntries = { range: DateRange; current: MentionEntry[]; previous: MentionEntry[] };

export const selectRange = (
  entries: MentionEntry[],
  range: DateRange,
  timezone: string,
): MentionEntry[] => {
  const { startAt, endAt } = toTimeRange(range, timezone);
  return entries.filter(({ startedAt }) => startedAt >= startAt && startedAt < endAt);
};

/** Returns the mentions that `caller` may see, in the days of the caller's time zone. */
export const readPeriodEntries = async (
  context: ServerContext,
  caller: Member,
  scope: ReportScope,
): Promise<PeriodEntries> => {
  const { workspaceId, timezone } = caller;
  const memberId = resolveReportMemberId(caller, scope.memberId);
  const period = getPeriod(scope.periodDays, context.getTime(), timezone);
  const startAt = getStartOfDate(period.previous.firstDate, timezone);
  const entries = (await readMentionEntries(context, workspaceId, startAt)).filter(
    (entry) => memberId === null || entry.memberId === memberId,
  );
  return {
    range: period.current,
    current: selectRange(entries, period.current, timezone),
    previous: selectRange(entries, period.previous, timezone),
  };
};

export const selectCompetitor = (
  { range, current, previous }: PeriodEntries,
  competitorId: string | null,
): PeriodEntries => ({
  range,
  current: current.filter((entry) => entry.competitorId === competitorId),
  previous: previous.filter((entry) => entry.competitorId === competitorId),
});
