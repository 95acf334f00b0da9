import { isLastAdmin } from "@ringnote/domains/accounts/lastAdmin";
import type { Member, Role } from "@ringnote/domains/accounts/member";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { Transaction } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { getMemberCollection, getMemberQuery } from "../../core/documents";
import { addDeletionRequest } from "../accounts/deletionRequests";
import { runDeletion } from "../accounts/runDeletion";
import { replaceInviteCode } from "./inviteCodes";

/** Reading all members in `transaction` serializes two admins who demote each other. */
export const readMembersInTransaction = async (
  context: ServerContext,
  transaction: Transaction,
  workspaceId: string,
): Promise<Member[]> => {
  const query = getMemberQuery(context, workspaceId);
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
};

const getRequiredMember = (members: Member[], memberId: string): Member => {
  const member = members.find(({ id }) => id === memberId);
  if (!member) throw new OperationError("member_not_found");
  return member;
};

export const setMemberRole = (
  context: ServerContext,
  workspaceId: string,
  memberId: string,
  role: Role,
): Promise<void> =>
  context.firestore.runTransaction(async (transaction) => {
    const members = await readMembersInTransaction(context, transaction, workspaceId);
    const member = getRequiredMember(members, memberId);
    if (role !== "admin" && isLastAdmin(members, member.id)) throw new OperationError("last_admin");
    transaction.update(getMemberCollection(context).doc(member.id), { role });
  });

/**
 * Access ends with the transaction: the rules and every operation read the Member document. The
 * invite code is replaced, because the removed member could join again with it.
 */
export const removeMember = async (
  context: ServerContext,
  workspaceId: string,
  memberId: string,
): Promise<void> => {
  await context.firestore.runTransaction(async (transaction) => {
    const members = await readMembersInTransaction(context, transaction, workspaceId);
    const member = getRequiredMember(members, memberId);
    if (isLastAdmin(members, member.id)) throw new OperationError("last_admin");

    await replaceInviteCode(context, transaction, workspaceId);
    transaction.delete(getMemberCollection(context).doc(member.id));
    addDeletionRequest(context, transaction, { userId: member.id, member, scopes: ["membership"] });
  });
  await runDeletion(context, memberId);
};
