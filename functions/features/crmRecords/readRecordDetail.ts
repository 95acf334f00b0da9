import type { Member } from "@ringnote/domains/accounts/member";
import { listFittingOpportunities } from "@ringnote/domains/crm/matching";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import type { RecordDetail } from "@ringnote/domains/crm/recordDetail";
import { OperationError } from "@ringnote/domains/shared/operation";
import { uniqBy } from "es-toolkit";
import type { ServerContext } from "../../core/context";
import { readMembers } from "../../core/documents";
import { queryActivityHistory } from "../../providers/salesforce/activityHistory";
import { getSalesforceClient } from "../crmConnection/salesforceClient";
import { findOpportunities, findRecordsById } from "./findRecords";
import { getCrmUserId } from "./preconditions";
import { filterReadable } from "./recordAccess";
import { mergeHistory, readVisibleInteractions } from "./recordHistory";
import { tryCrmRequest } from "./tryCrmRequest";

const RECORD_HISTORY_LIMIT = 30;

/** Returns the details of those of `recordIds` that `member` may read, in their order. */
export const readRecordDetails = async (
  context: ServerContext,
  member: Member,
  recordIds: string[],
  historyLimit: number,
): Promise<RecordDetail[]> => {
  const { workspaceId } = member;
  const recordsById = await findRecordsById(context, workspaceId, recordIds);
  const records = uniqBy(
    recordIds.flatMap((id) => recordsById.get(id) ?? []),
    ({ id }) => id,
  );
  if (records.length === 0) return [];

  const ids = records.map(({ id }) => id);
  const readOpportunitiesAndAccess = async (): Promise<[OpportunitySnapshot[], Set<string>]> => {
    const opportunities = await findOpportunities(context, workspaceId, records);
    const readable = await filterReadable(context, member, [...records, ...opportunities]);
    return [opportunities, new Set(readable.map(({ id }) => id))];
  };
  const historyOptions = { limit: historyLimit * ids.length, now: context.getTime() };
  const [[opportunities, readableIds], activities, interactionLists, members] = await Promise.all([
    readOpportunitiesAndAccess(),
    tryCrmRequest(
      context,
      queryActivityHistory(getSalesforceClient(context, workspaceId), ids, historyOptions),
    ),
    Promise.all(ids.map((id) => readVisibleInteractions(context, member, id, historyLimit))),
    readMembers(context, workspaceId),
  ]);

  const details = records.map((record, index) => ({
    record,
    opportunities: listFittingOpportunities(record, opportunities).filter(({ id }) =>
      readableIds.has(id),
    ),
    history: mergeHistory(member, {
      interactions: interactionLists[index] ?? [],
      activities: activities?.filter(({ recordId }) => recordId === record.id) ?? [],
      members,
    }).slice(0, historyLimit),
    isHistoryComplete: activities !== null,
  }));
  return details.filter(({ record }) => readableIds.has(record.id));
};

export const readRecordDetail = async (
  context: ServerContext,
  member: Member,
  recordId: string,
): Promise<RecordDetail> => {
  await getCrmUserId(context, member);
  const [detail] = await readRecordDetails(context, member, [recordId], RECORD_HISTORY_LIMIT);
  if (!detail) throw new OperationError("record_not_found");
  return detail;
};
