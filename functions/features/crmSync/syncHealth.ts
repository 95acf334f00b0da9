import type { MemberSyncHealth } from "@ringnote/domains/crmConnection/crmStatus";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { Query } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection, readDocuments, readMembers } from "../../core/documents";

const countDocuments = async (query: Query<Interaction>): Promise<number> =>
  (await query.count().get()).data().count;

const readMemberHealth = async (
  interactions: Query<Interaction>,
  memberId: string,
): Promise<MemberSyncHealth> => {
  const own = interactions.where("memberId", "==", memberId);
  // An unmatched interaction is pending too, but it is private and waits for nothing.
  const pending = own
    .where("syncState", "==", "pending")
    .where("matchState", "in", ["matched", "unresolved"]);
  const failed = own.where("syncState", "==", "failed");
  const [pendingCount, failedCount, [failure], [latest]] = await Promise.all([
    countDocuments(pending),
    countDocuments(failed),
    readDocuments(failed.limit(1)),
    readDocuments(own.orderBy("capturedAt", "desc").limit(1)),
  ]);
  return {
    memberId,
    pendingCount,
    failedCount,
    lastError: failure?.lastError ?? null,
    lastCapturedAt: latest?.capturedAt ?? null,
  };
};

export const readSyncHealth = async (
  context: ServerContext,
  workspaceId: string,
): Promise<MemberSyncHealth[]> => {
  const interactions = getInteractionCollection(context, workspaceId);
  const members = await readMembers(context, workspaceId);
  return Promise.all(members.map(({ id }) => readMemberHealth(interactions, id)));
};
