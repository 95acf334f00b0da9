import { isLastAdmin } from "@ringnote/domains/accounts/lastAdmin";
import type { Member } from "@ringnote/domains/accounts/member";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { getMemberCollection } from "../../core/documents";
import { addDeletionRequest } from "../workspaces/deletionRequests";
import { getInviteCodeQuery, replaceInviteCode } from "../workspaces/inviteCodes";
import { getRequiredMember, readMembersInTransaction } from "../workspaces/members";
import { assertNoMembership } from "../workspaces/newMember";

/** Writes `captureAfter` with the request, so that nothing deleted can be stored again. */
export const requestDataDeletion = (context: ServerContext, member: Member): Promise<void> =>
  context.firestore.runTransaction(async (transaction) => {
    const captureAfter = context.getTime();
    transaction.update(getMemberCollection(context).doc(member.id), { captureAfter });
    addDeletionRequest(context, transaction, {
      userId: member.id,
      member: { ...member, captureAfter },
      scopes: [],
    });
  });

/** Ends the membership of `userId` at once. The workspace is deleted with its last member. */
export const requestAccountDeletion = (context: ServerContext, userId: string): Promise<void> =>
  context.firestore.runTransaction(async (transaction) => {
    const memberReference = getMemberCollection(context).doc(userId);
    const member = (await transaction.get(memberReference)).data();
    if (!member) {
      await assertNoMembership(context, transaction, userId);
      addDeletionRequest(context, transaction, { userId, member: null, scopes: ["account"] });
      return;
    }

    const members = await readMembersInTransaction(context, transaction, member.workspaceId);
    const isLastMember = members.length === 1;
    if (!isLastMember && isLastAdmin(members, userId)) throw new OperationError("last_admin");

    if (isLastMember) {
      const { docs } = await transaction.get(getInviteCodeQuery(context, member.workspaceId));
      docs.forEach(({ ref }) => transaction.delete(ref));
    }
    transaction.delete(memberReference);
    addDeletionRequest(context, transaction, {
      userId,
      member,
      scopes: isLastMember ? ["membership", "workspace", "account"] : ["membership", "account"],
    });
  });

/**
 * Access ends with the transaction: the rules and every operation read the Member document. The
 * invite code is replaced, because the removed member could join again with it.
 */
export const requestMemberRemoval = (
  context: ServerContext,
  workspaceId: string,
  memberId: string,
): Promise<void> =>
  context.firestore.runTransaction(async (transaction) => {
    const members = await readMembersInTransaction(context, transaction, workspaceId);
    const member = getRequiredMember(members, memberId);
    if (isLastAdmin(members, member.id)) throw new OperationError("last_admin");

    await replaceInviteCode(context, transaction, workspaceId);
    transaction.delete(getMemberCollection(context).doc(member.id));
    addDeletionRequest(context, transaction, { userId: member.id, member, scopes: ["membership"] });
  });
