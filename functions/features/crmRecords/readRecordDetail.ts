import type { Member } from "@ringnote/domains/accounts/member";
import { listFittingOpportunities } from "@ringnote/domains/crm/matching";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import type { RecordDetail } from "@ringnote/domains/crm/recordDetail";
import { OperationError } from "@ringnote/domains/shared/operation";
import { uniqBy } from "es-toolkit";
import type { ServerContext } from "../../core/context";
import { readMembers } from "../../core/documents";
import { fetchActivities, filterReadableActivities } from "./crmActivities";
import { findOpportunities, findRecordsById } from "./findRecords";
import { getCrmUserId } from "./preconditions";
import { checkRecordAccess, type AccessChecker } from "./recordAccess";
import { mergeHistory, readVisibleInteractions } from "./recordHistory";

const RECORD_HISTORY_LIMIT = 30;

/** `canRead` is null when the access check could not run. */
type CheckedDetail = { detail: RecordDetail; canRead: boolean | null };

/** Returns the details of `recordIds` in their order. The caller must test each `canRead`. */
export const readCheckedDetails = async (
  context: ServerContext,
  member: Member,
  recordIds: string[],
  historyLimit: number,
): Promise<CheckedDetail[]> => {
  const { workspaceId } = member;
  const recordsById = await findRecordsById(context, workspaceId, recordIds);
  const records = uniqBy(
    recordIds.flatMap((id) => recordsById.get(id) ?? []),
    ({ id }) => id,
  );
  if (records.length === 0) return [];

  const ids = records.map(({ id }) => id);
  const readOpportunitiesAndAccess = async (): Promise<[OpportunitySnapshot[], AccessChecker]> => {
    const opportunities = await findOpportunities(context, workspaceId, records);
    const request = { member, records: [...records, ...opportunities] };
    return [opportunities, await checkRecordAccess(context, workspaceId, [request])];
  };
  const [[opportunities, canRead], activities, interactionLists, members] = await Promise.all([
    readOpportunitiesAndAccess(),
    fetchActivities(context, workspaceId, ids, historyLimit * ids.length),
    Promise.all(ids.map((id) => readVisibleInteractions(context, member, id, historyLimit))),
    readMembers(context, workspaceId),
  ]);

  const accountIds = records
    .filter((record) => canRead(member, record))
    .map(({ accountId }) => accountId);
  const readableActivities = await filterReadableActivities(context, member, activities ?? [], {
    accountIds,
    opportunities,
  });

  const details = records.map((record, index) => ({
    record,
    opportunities: listFittingOpportunities(record, opportunities).filter((opportunity) =>
      canRead(member, opportunity),
    ),
    history: mergeHistory(member, {
      interactions: interactionLists[index] ?? [],
      activities: readableActivities.filter((activity) => activity.recordIds.includes(record.id)),
      members,
    }).slice(0, historyLimit),
    isHistoryComplete: activities !== null,
  }));
  return details.map((detail) => ({ detail, canRead: canRead(member, detail.record) }));
};

export const readRecordDetail = async (
  context: ServerContext,
  member: Member,
  recordId: string,
): Promise<RecordDetail> => {
  await getCrmUserId(context, member);
  const [result] = await readCheckedDetails(context, member, [recordId], RECORD_HISTORY_LIMIT);
  if (result?.canRead) return result.detail;
  throw new OperationError(result?.canRead === null ? "crm_unavailable" : "record_not_found");
};
