import type { Member } from "@ringnote/domains/accounts/member";
import type { OpenLead } from "@ringnote/domains/reports/leads";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { getLastPastDate, getLocalDate } from "@ringnote/domains/shared/localTime";
import { groupBy, isEqual } from "es-toolkit";
import type { ServerContext } from "../../core/context";
import {
  defineWorkspaceCollection,
  readDocument,
  readDocumentsById,
  readWorkspace,
} from "../../core/documents";
import { queryOpenLeads, type SalesforceLead } from "../../providers/salesforce/openLeads";
import { getSalesforceClient } from "../crmOrg/salesforceClient";

/** The open leads of one member, whose id is the document's. `leads` is JSON of `OpenLead[]`. */
type LeadList = { memberId: string; leads: string };

/** `reportState/leads`: when, and for which index and owners, the lists were last read. */
type LeadState = {
  refreshedAt: number;
  source: { indexChangedAt: number | null; crmUserIds: string[] };
};

/** Keeps a list under Firestore's limit of 1 MiB a document. */
const MAX_LEAD_COUNT = 4000;

/** Activity changes a lead's `LastActivityDate` without a change in the record index. */
const REFRESH_INTERVAL_MS = 2 * HOUR_MS;

const getLeadListCollection = defineWorkspaceCollection<LeadList>("leadLists");
const getStateCollection = defineWorkspaceCollection<LeadState>("reportState");

const toOpenLeads = (leads: SalesforceLead[], member: Member, now: number): OpenLead[] => {
  const today = getLocalDate(now, member.timezone);
  return leads.slice(0, MAX_LEAD_COUNT).map(({ ownerCrmUserId, activityDates, ...lead }) => ({
    ...lead,
    memberId: member.id,
    lastActivityDate: getLastPastDate(activityDates, today),
  }));
};

/** Copies each member's open leads from Salesforce, so that a report reads one document a member. */
export const refreshOpenLeads = async (
  context: ServerContext,
  workspaceId: string,
  members: Member[],
): Promise<void> => {
  const now = context.getTime();
  const stateReference = getStateCollection(context, workspaceId).doc("leads");
  const [state, workspace] = await Promise.all([
    readDocument(stateReference),
    readWorkspace(context, workspaceId),
  ]);
  const crmUserIds = members.flatMap(({ crmUserId }) => crmUserId ?? []);
  const source = { indexChangedAt: workspace.crmIndexChangedAt, crmUserIds };
  const isCurrent =
    state && isEqual(state.source, source) && now - state.refreshedAt < REFRESH_INTERVAL_MS;
  if (isCurrent || crmUserIds.length === 0) return;

  const leads = await queryOpenLeads(getSalesforceClient(context, workspaceId), crmUserIds, now);
  const leadsByOwner = groupBy(leads, ({ ownerCrmUserId }) => ownerCrmUserId);
  await Promise.all(
    members.map((member) => {
      const ownLeads = toOpenLeads(leadsByOwner[member.crmUserId ?? ""] ?? [], member, now);
      return getLeadListCollection(context, workspaceId)
        .doc(member.id)
        .set({ memberId: member.id, leads: JSON.stringify(ownLeads) });
    }),
  );
  await stateReference.set({ refreshedAt: now, source });
};

export const readOpenLeads = async (
  context: ServerContext,
  workspaceId: string,
  members: Pick<Member, "id">[],
): Promise<OpenLead[]> => {
  const lists = await readDocumentsById(
    getLeadListCollection(context, workspaceId),
    members.map(({ id }) => id),
  );
  return lists.flatMap(({ leads }) => JSON.parse(leads) as OpenLead[]);
};
