import type { Member } from "@ringnote/domains/accounts/member";
import type { Workspace } from "@ringnote/domains/accounts/workspace";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { readByValues } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import {
  getInteractionCollection,
  getMemberCollection,
  readDocument,
  readDocumentsById,
  readWorkspace,
} from "../../core/documents";
import { waitForLease, type Lease, type LeaseResult } from "../../core/lease";
import { SALESFORCE_TIMEOUT_MS } from "../../providers/salesforce/client";
import { UNDESCRIBED_SCHEMA, type ActivitySchema } from "../../providers/salesforce/orgSchema";
import { getCrmOrgReference } from "../crmOrg/crmOrg";

const LEASE_DURATION_MS = 3 * MINUTE_MS;

/** One write can take a request, a token refresh and a second request. */
export const WRITE_DURATION_MS = 3 * SALESFORCE_TIMEOUT_MS;

export type ConnectionState = { workspace: Workspace; schema: ActivitySchema };

export type Participation = {
  /** The other members' interactions of the same emails and meetings. */
  siblings: Interaction[];
  /** The current members among the owners of the interactions and their siblings. */
  members: Member[];
};

/** What one holder of the sync lease works with. */
export type CrmSyncRun = ConnectionState & Participation & { context: ServerContext; lease: Lease };

/** Only the holder of this lease writes a workspace's activities. */
export const runWithSyncLease = <Value>(
  context: ServerContext,
  workspaceId: string,
  work: (lease: Lease) => Promise<Value>,
  timeoutMs = 0,
): Promise<LeaseResult<Value>> =>
  waitForLease(
    context,
    { workspaceId, name: "crmSync", durationMs: LEASE_DURATION_MS, timeoutMs },
    work,
  );

export const readConnectionState = async (
  context: ServerContext,
  workspaceId: string,
): Promise<ConnectionState> => {
  const [workspace, org] = await Promise.all([
    readWorkspace(context, workspaceId),
    readDocument(getCrmOrgReference(context, workspaceId)),
  ]);
  return { workspace, schema: org?.schema ?? UNDESCRIBED_SCHEMA };
};

export const readParticipation = async (
  context: ServerContext,
  workspaceId: string,
  interactions: Interaction[],
): Promise<Participation> => {
  const ids = new Set(interactions.map(({ id }) => id));
  const sharedKeys = interactions.flatMap(({ sharedKey }) => sharedKey ?? []);
  const collection = getInteractionCollection(context, workspaceId);
  const shared = await readByValues(collection, "sharedKey", "in", sharedKeys);
  const siblings = shared.filter(({ id }) => !ids.has(id));
  const memberIds = [...interactions, ...siblings].map(({ memberId }) => memberId);
  const members = await readDocumentsById(getMemberCollection(context), memberIds);
  return { siblings, members: members.filter((member) => member.workspaceId === workspaceId) };
};

export const findMember = ({ members }: Participation, interaction: Interaction): Member | null =>
  members.find(({ id }) => id === interaction.memberId) ?? null;
