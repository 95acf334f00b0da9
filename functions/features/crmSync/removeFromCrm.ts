import type { Member } from "@ringnote/domains/accounts/member";
import { getWorkspacePendingReason } from "@ringnote/domains/crmSync/syncRules";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";
import { FieldValue } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection, readDocument } from "../../core/documents";
import type { Lease } from "../../core/lease";
import { throwCrmOperationError } from "../crmOrg/throwCrmOperationError";
import { readConnectionState, readParticipation, runWithSyncLease } from "./crmSyncRun";
import { syncWorkspace } from "./syncWorkspace";
import { writeInteractions } from "./writeInteractions";

const LEASE_TIMEOUT_MS = 20 * SECOND_MS;

const removeActivity = async (
  context: ServerContext,
  { id: memberId, workspaceId }: Member,
  interactionId: string,
  lease: Lease,
): Promise<void> => {
  const reference = getInteractionCollection(context, workspaceId).doc(interactionId);
  const interaction = await readDocument(reference);
  if (interaction?.memberId !== memberId) throw new OperationError("interaction_not_found");

  const state = await readConnectionState(context, workspaceId);
  const pendingReason = getWorkspacePendingReason(state.workspace);
  if (pendingReason) throw new OperationError(pendingReason);

  const participation = await readParticipation(context, workspaceId, [interaction]);
  const outcomes = await writeInteractions(
    { context, lease, ...state, ...participation },
    [{ ...interaction, syncState: "ignored" }],
    participation.siblings,
  );
  const error = outcomes.get(interactionId)?.error;
  if (error) throwCrmOperationError(error);

  await tryConditionalWrite(
    reference.update({
      syncState: "ignored",
      teamVisible: false,
      crmActivityId: null,
      crmFollowUpId: null,
      syncedAt: null,
      pendingReason: null,
      lastError: null,
      attempts: 0,
      nextAttemptAt: null,
      revision: FieldValue.increment(1),
      updatedAt: context.getTime(),
    }),
  );
};

/**
 * Deletes the activity and its open follow-up, then marks the interaction as ignored. An activity
 * that other members share stays, without this member's summary.
 */
export const removeFromCrm = async (
  context: ServerContext,
  member: Member,
  interactionId: string,
): Promise<void> => {
  const { workspaceId } = member;
  const remove = (lease: Lease): Promise<void> =>
    removeActivity(context, member, interactionId, lease);
  try {
    const { isAcquired } = await runWithSyncLease(context, workspaceId, remove, LEASE_TIMEOUT_MS);
    if (!isAcquired) throw new OperationError("crm_unavailable");
  } finally {
    // A save that found the lease taken relies on its holder to query again.
    await syncWorkspace(context, workspaceId);
  }
};
