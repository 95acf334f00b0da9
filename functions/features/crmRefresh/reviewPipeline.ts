import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import type { ServerContext } from "../../core/context";
import { readMembers } from "../../core/documents";
import { sendDailySummaries } from "../reports/dailySummary";
import { refreshOpenLeads } from "../reports/leadStore";
import { storePipelineSummary } from "../reports/pipelineStore";
import { updateRiskAlerts } from "../risk/updateRiskAlerts";

/** Runs after each refresh of a workspace's open `opportunities`. */
export const reviewPipeline = async (
  context: ServerContext,
  workspaceId: string,
  opportunities: OpportunitySnapshot[],
): Promise<void> => {
  const members = await readMembers(context, workspaceId);
  await storePipelineSummary(context, workspaceId, opportunities);
  await updateRiskAlerts(context, workspaceId, members, opportunities);
  await refreshOpenLeads(context, workspaceId, members);
  await sendDailySummaries(context, workspaceId, members);
};
