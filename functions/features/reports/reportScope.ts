import type { Member } from "@ringnote/domains/accounts/member";
import { ATTENTION_HISTORY_MS } from "@ringnote/domains/reports/attention";
import { getPeriod, type Period, type ReportScope } from "@ringnote/domains/reports/period";
import type { ReportInput } from "@ringnote/domains/reports/reportInput";
import { MAX_WAIT_MS } from "@ringnote/domains/reports/responses";
import { resolveReportMemberId } from "@ringnote/domains/reports/resolveReportMemberId";
import { getEarliestStart } from "@ringnote/domains/shared/dateRange";
import type { ServerContext } from "../../core/context";
import { readMembers } from "../../core/documents";
import { readLedgerEntries } from "./readLedgerEntries";

/** Returns the members whose figures `caller` asked for and may see. */
export const readScopeMembers = async (
  context: ServerContext,
  caller: Member,
  scope: ReportScope,
): Promise<Member[]> => {
  const memberId = resolveReportMemberId(caller, scope.memberId);
  if (memberId === caller.id) return [caller];
  const members = await readMembers(context, caller.workspaceId);
  return members.filter(({ id }) => memberId === null || id === memberId);
};

/** A reply on the previous period's first day can answer a message from `MAX_WAIT_MS` before it. */
const getHistoryStart = (period: Period, now: number): number =>
  Math.min(getEarliestStart(period.previous) - MAX_WAIT_MS, now - ATTENTION_HISTORY_MS);

export const readReportInput = async (
  context: ServerContext,
  caller: Member,
  scope: ReportScope,
): Promise<ReportInput> => {
  const now = context.getTime();
  const period = getPeriod(scope.periodDays, now, caller.timezone);
  const members = await readScopeMembers(context, caller, scope);
  const entries = await readLedgerEntries(
    context,
    caller.workspaceId,
    getHistoryStart(period, now),
  );
  return { now, period, members, entries };
};
