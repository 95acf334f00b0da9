import type { Member } from "@ringnote/domains/accounts/member";
import type { ServerContext } from "../../core/context";
import { readDocument } from "../../core/documents";
import {
  queryActivityHistory,
  type SalesforceActivity,
} from "../../providers/salesforce/activityHistory";
import { getCrmOrgReference } from "../crmOrg/crmOrg";
import { getSalesforceClient } from "../crmOrg/salesforceClient";
import { tryCrmRequest } from "../crmOrg/tryCrmRequest";
import { checkRecordAccess, type OwnedRecord } from "./recordAccess";

/** No Salesforce user has this id, so access to a record that is not indexed is always checked. */
const UNKNOWN_OWNER_ID = "unknown";

/** Returns Salesforce's own activities with `recordIds`, or null when Salesforce did not answer. */
export const fetchActivities = async (
  context: ServerContext,
  workspaceId: string,
  recordIds: string[],
  limit: number,
): Promise<SalesforceActivity[] | null> => {
  const org = await readDocument(getCrmOrgReference(context, workspaceId));
  const hasSharedActivities = org?.schema.fields.Task.TaskWhoIds !== undefined;
  const options = { limit, now: context.getTime(), hasSharedActivities };
  const client = getSalesforceClient(context, workspaceId);
  return tryCrmRequest(context, queryActivityHistory(client, recordIds, options));
};

type KnownRecords = {
  /** Whoever reads a contact reads its account. */
  accountIds: (string | null)[];
  opportunities: OwnedRecord[];
};

/** Salesforce hides another user's activity from a member who cannot read its related record. */
export const filterReadableActivities = async (
  context: ServerContext,
  member: Member,
  activities: SalesforceActivity[],
  { accountIds, opportunities }: KnownRecords,
): Promise<SalesforceActivity[]> => {
  const getRecordToCheck = ({
    relatedRecordId: id,
    ownerCrmUserId,
  }: SalesforceActivity): OwnedRecord | null => {
    if (id === null || ownerCrmUserId === member.crmUserId || accountIds.includes(id)) return null;
    return (
      opportunities.find((opportunity) => opportunity.id === id) ?? {
        id,
        ownerCrmUserId: UNKNOWN_OWNER_ID,
      }
    );
  };

  const records = activities.flatMap((activity) => getRecordToCheck(activity) ?? []);
  const canRead = await checkRecordAccess(context, member.workspaceId, [{ member, records }]);
  return activities.filter((activity) => {
    const record = getRecordToCheck(activity);
    return record === null || canRead(member, record);
  });
};
