import { isLastAdmin } from "@ringnote/domains/accounts/lastAdmin";
import type { Member, Role } from "@ringnote/domains/accounts/member";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { Transaction } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { getMemberCollection, getMemberQuery } from "../../core/documents";

/** Reading all members in `transaction` serializes two admins who demote each other. */
export const readMembersInTransaction = async (
  context: ServerContext,
  transaction: Transaction,
  workspaceId: string,
): Promise<Member[]> => {
  const query = getMemberQuery(context, workspaceId);
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
};

export const getRequiredMember = (members: Member[], memberId: string): Member => {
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
