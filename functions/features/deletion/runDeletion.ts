import type { Member } from "@ringnote/domains/accounts/member";
import type { Timestamp } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { getMemberCollection, getWorkspaceCollection, readDocuments } from "../../core/documents";
import { disconnectChat } from "../chat/disconnectChat";
import { deleteCrmConnection } from "../crmConnection/disconnectCrm";
import { getDeletionRequestCollection, type DeletionScope } from "../workspaces/deletionRequests";
import { deleteInteractions } from "./deleteInteractions";
import { MEMBER_DATA_DELETERS, MEMBERSHIP_DELETERS } from "./memberDataDeleters";

const deleteMemberDocuments = async (
  context: ServerContext,
  member: Member,
  scopes: DeletionScope[],
  requestedAt: Timestamp,
): Promise<void> => {
  const endsMembership = scopes.includes("membership");
  // Connections are deleted before interactions, so that no poll stores new ones afterwards.
  if (endsMembership) {
    for (const deleteData of MEMBERSHIP_DELETERS) await deleteData(context, member);
    await context.firestore.recursiveDelete(getMemberCollection(context).doc(member.id));
  }
  // Before the derived data, so that no trigger derives it again after its deleter has run.
  await deleteInteractions(context, member, endsMembership ? null : requestedAt);
  for (const deleteData of MEMBER_DATA_DELETERS) await deleteData(context, member);
  if (scopes.includes("workspace")) {
    await disconnectChat(context, member.workspaceId);
    await deleteCrmConnection(context, member.workspaceId);
    await context.firestore.recursiveDelete(
      getWorkspaceCollection(context).doc(member.workspaceId),
    );
  }
};

const deleteUser = async (context: ServerContext, userId: string): Promise<void> => {
  // Unlike `deleteUser`, `deleteUsers` succeeds for a user that an earlier run has deleted.
  const { errors } = await context.auth.deleteUsers([userId]);
  if (errors[0]) throw errors[0].error;
};

/** Carries out the deletion request of `userId`. Every step is idempotent. */
export const runDeletion = async (context: ServerContext, userId: string): Promise<void> => {
  const snapshot = await getDeletionRequestCollection(context).doc(userId).get();
  const request = snapshot.data();
  if (!request || !snapshot.updateTime) return;

  if (request.member) {
    await deleteMemberDocuments(context, request.member, request.scopes, snapshot.updateTime);
  }
  if (request.scopes.includes("account")) await deleteUser(context, userId);

  // The precondition keeps a request that was replaced by a wider one during this run.
  await tryConditionalWrite(snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime }));
};

export const resumeDeletions = async (context: ServerContext): Promise<void> => {
  const requests = await readDocuments(
    getDeletionRequestCollection(context).where("resumeAt", "<=", context.getTime()),
  );
  for (const { userId } of requests) {
    await runDeletion(context, userId).catch((error: unknown) =>
      context.logger.error("Deletion failed", { userId, ...describeError(error) }),
    );
  }
};
