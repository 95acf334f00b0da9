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
import { readReportInput, resolveScope } from "./reportScope";

const TOP_ACCOUNT_COUNT = 5;

/** Returns the figures that `caller` may see: a rep's own, or any member's or the team's. */
export const readReport = async (
  context: ServerContext,
  caller: Member,
  scope: ReportScope,
): Promise<Report> => {
  const { workspaceId } = caller;
  const resolved = await resolveScope(context, caller, scope);
  const [input, leads, pipeline] = await Promise.all([
    readReportInput(context, workspaceId, resolved),
    readOpenLeads(context, workspaceId, resolved.members),
    readPipelineFigures(context, workspaceId, resolved.members, resolved.period),
  ]);
  const history = traceResponses(input.entries);
  return {
    period: input.period,
    attention: computeAttentionFigures(input, history, leads),
    activity: computeActivityFigures(input),
    responses: computeResponseFigures(input, history.responses),
    pipeline,
    leads: computeLeadFigures(input, leads),
    topAccounts: computeAccountScores(input, TOP_ACCOUNT_COUNT),
  };
};
