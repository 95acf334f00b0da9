import type { Member } from "@ringnote/domains/accounts/member";
import { ATTENTION_HISTORY_MS } from "@ringnote/domains/reports/attention";
import { getPeriod, type ReportScope } from "@ringnote/domains/reports/period";
import type { ReportInput } from "@ringnote/domains/reports/reportInput";
import { MAX_WAIT_MS } from "@ringnote/domains/reports/responses";
import { resolveReportMemberId } from "@ringnote/domains/reports/resolveReportMemberId";
import { getEarliestStart } from "@ringnote/domains/shared/dateRange";
import type { ServerContext } from "../../core/context";
import { readMembers } from "../../core/documents";
import { readLedgerEntries } from "./readLedgerEntries";

/** Whose figures are reported, and for when. */
type ResolvedScope = Omit<ReportInput, "entries">;

/** Selects the members whose figures `caller` asked for and may see. */
export const resolveScope = async (
  context: ServerContext,
  caller: Member,
  scope: ReportScope,
): Promise<ResolvedScope> => {
  const now = context.getTime();
  const memberId = resolveReportMemberId(caller, scope.memberId);
  const members =
    memberId === caller.id ? [caller] : await readMembers(context, caller.workspaceId);
  return {
    now,
    period: getPeriod(scope.periodDays, now, caller.timezone),
    members: members.filter(({ id }) => memberId === null || id === memberId),
  };
};

/** A reply on the previous period's first day can answer a message from `MAX_WAIT_MS` before it. */
const getHistoryStart = ({ period, now }: ResolvedScope): number =>
  Math.min(getEarliestStart(period.previous) - MAX_WAIT_MS, now - ATTENTION_HISTORY_MS);

export const readReportInput = async (
  context: ServerContext,
  workspaceId: string,
  scope: ResolvedScope,
): Promise<ReportInput> => ({
  ...scope,
  entries: await readLedgerEntries(context, workspaceId, getHistoryStart(scope)),
});
