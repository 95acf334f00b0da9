import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import type { Period } from "@ringnote/domains/reports/period";
import {
  computePipelineFigures,
  summarizePipeline,
  type PipelineSummary,
} from "@ringnote/domains/reports/pipeline";
import type { PipelineFigures } from "@ringnote/domains/reports/report";
import type { ScopeMember } from "@ringnote/domains/reports/reportInput";
import { getLocalDate } from "@ringnote/domains/shared/localTime";
import type { ServerContext } from "../../core/context";
import { defineWorkspaceCollection, readDocument, readDocuments } from "../../core/documents";

/** The last summary of one UTC date, which is also the document id. */
type PipelineDay = { date: string; summary: PipelineSummary | null };

const getPipelineDayCollection = defineWorkspaceCollection<PipelineDay>("pipelineDays");

/** Salesforce keeps no past totals, so each day's is stored for the comparison between periods. */
export const storePipelineSummary = async (
  context: ServerContext,
  workspaceId: string,
  opportunities: OpportunitySnapshot[],
): Promise<void> => {
  const date = getLocalDate(context.getTime(), "UTC");
  await getPipelineDayCollection(context, workspaceId)
    .doc(date)
    .set({ date, summary: summarizePipeline(opportunities) });
};

export const readPipelineFigures = async (
  context: ServerContext,
  workspaceId: string,
  members: ScopeMember[],
  period: Period,
): Promise<PipelineFigures | null> => {
  const days = getPipelineDayCollection(context, workspaceId);
  const [[latest], previous] = await Promise.all([
    readDocuments(days.orderBy("date", "desc").limit(1)),
    readDocument(days.doc(period.previous.lastDate)),
  ]);
  return latest?.summary
    ? computePipelineFigures(members, latest.summary, previous?.summary ?? null)
    : null;
};
