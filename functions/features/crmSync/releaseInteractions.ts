import { getPendingReason, getReleaseTime } from "@ringnote/domains/crmSync/syncRules";
import { type Interaction, PENDING_REASONS } from "@ringnote/domains/interactions/interaction";
import { chunk } from "es-toolkit";
import type { Query } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import {
  getInteractionCollection,
  getMemberCollection,
  readDocumentsById,
  readMembers,
  readWorkspace,
} from "../../core/documents";
import { MAX_COLLECTION_SIZE } from "../../providers/salesforce/client";
import { storeResults } from "./storeResults";

/** Makes what `query` selects pending and due, which starts `crmLogActivity`. Returns the count. */
const makeDue = async (context: ServerContext, query: Query<Interaction>): Promise<number> => {
  const { docs } = await query.get();
  const snapshots = docs.filter((snapshot) => snapshot.data().syncState !== "ignored");
  for (const batch of chunk(snapshots, MAX_COLLECTION_SIZE)) {
    await storeResults(
      context,
      batch.map((snapshot) => {
        const nextAttemptAt = getReleaseTime(snapshot.data(), context.getTime());
        const result = { syncState: "pending", pendingReason: null, nextAttemptAt } as const;
        return { snapshot, result, crmIds: {} };
      }),
    );
  }
  return snapshots.length;
};

/** Releases the interactions whose `pendingReason` no longer holds, of `memberIds` or of all. */
export const releasePendingInteractions = async (
  context: ServerContext,
  workspaceId: string,
  memberIds?: string[],
): Promise<void> => {
  const [workspace, members] = await Promise.all([
    readWorkspace(context, workspaceId),
    memberIds
      ? readDocumentsById(getMemberCollection(context), memberIds)
      : readMembers(context, workspaceId),
  ]);
  await Promise.all(
    members
      .filter((member) => member.workspaceId === workspaceId)
      .map((member) => {
        const currentReason = getPendingReason(workspace, member);
        const endedReasons = PENDING_REASONS.filter((reason) => reason !== currentReason);
        return makeDue(
          context,
          getInteractionCollection(context, workspaceId)
            .where("memberId", "==", member.id)
            .where("pendingReason", "in", endedReasons),
        );
      }),
  );
};

export const retryFailedInteractions = (
  context: ServerContext,
  workspaceId: string,
): Promise<number> =>
  makeDue(
    context,
    getInteractionCollection(context, workspaceId).where("syncState", "==", "failed"),
  );
