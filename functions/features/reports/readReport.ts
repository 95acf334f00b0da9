import type { Member } from "@ringnote/domains/accounts/member";
import { computeActivityFigures } from "@ringnote/domains/reports/activityFigures";
import { computeAttentionFigures } from "@ringnote/domains/reports/attention";
import { computeAccountScores } from "@ringnote/domains/reports/engagement";
import { computeLeadFigures } from "@ringnote/domains/reports/leads";
import type { ReportScope } from "@ringnote/domains/reports/period";
import type { Report } from "@ringnote/domains/reports/report";
import { computeResponseFigures } from "@ringnote/domains/reports/responseFigures";
import { traceResponses } from "@ringnote/domains/reports/responses";
import type { ServerContext } from "../../core/context";
import { readOpenLeads } from "./leadStore";
import { readPipelineFigures } from "./pipelineStore";
import { readReportInput } from "./reportScope";

const TOP_ACCOUNT_COUNT = 5;

/** Returns the figures that `caller` may see: a rep's own, or any member's or the team's. */
export const readReport = async (
  context: ServerContext,
  caller: Member,
  scope: ReportScope,
): Promise<Report> => {
  const input = await readReportInput(context, caller, scope);
  const [leads, pipeline] = await Promise.all([
    readOpenLeads(context, caller.workspaceId, input.members),
    readPipelineFigures(context, caller.workspaceId, input.members, input.period),
  ]);
  const history = traceResponses(input.entries);
  return {
    period: input.period,
    attention: computeAttentionFigures(input, history, leads),
    activity: computeActivityFigures(input),
    responses: computeResponseFigures(input, history.responses),
    pipeline,
    leads: computeLeadFigures(input, leads),
    topAccounts: computeAccountScores(input).slice(0, TOP_ACCOUNT_COUNT),
  };
};
