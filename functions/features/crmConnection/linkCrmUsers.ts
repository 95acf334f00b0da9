import type { Member } from "@ringnote/domains/accounts/member";
import type { CrmUser } from "@ringnote/domains/crmConnection/crmStatus";
import { OperationError } from "@ringnote/domains/shared/operation";
import { FieldValue } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { readDocument, readMember, readMembers, readWorkspace } from "../../core/documents";
import type { MemberDataDeleter } from "../../core/feature";
import { storeMemberLink } from "../../core/storeMemberLink";
import { findUsersByEmail, listUsers } from "../../providers/salesforce/users";
import { getCrmOrgReference } from "../crmOrg/crmOrg";
import { getSalesforceClient } from "../crmOrg/salesforceClient";
import { throwCrmOperationError } from "../crmOrg/throwCrmOperationError";
import { releasePendingInteractions } from "../crmSync/releaseInteractions";

/**
 * Links each unlinked one of `members` whose verified email belongs to exactly one active user.
 * When Salesforce does not answer, the next setup check links them.
 */
export const linkCrmUsersByEmail = async (
  context: ServerContext,
  workspaceId: string,
  members: Member[],
): Promise<void> => {
  const org = await readDocument(getCrmOrgReference(context, workspaceId));
  const unlinked = members.filter(
    ({ id, crmUserId }) => crmUserId === null && !org?.unlinkedMemberIds.includes(id),
  );
  if (unlinked.length === 0) return;

  const emails = unlinked.map(({ email }) => email);
  const client = getSalesforceClient(context, workspaceId);
  const users = await findUsersByEmail(client, emails).catch((error: unknown) => {
    context.logger.warn("CRM user lookup failed", { workspaceId, ...describeError(error) });
    return [];
  });
  for (const member of unlinked) {
    const [user, ...others] = users.filter(({ email }) => email === member.email.toLowerCase());
    if (user && others.length === 0) await storeMemberLink(context, member, "crmUserId", user.id);
  }
};

/** Links a member who has just joined. */
export const linkMemberToCrmUser = async (
  context: ServerContext,
  member: Member,
): Promise<void> => {
  if (!(await readWorkspace(context, member.workspaceId)).crmConnected) return;
  await linkCrmUsersByEmail(context, member.workspaceId, [member]);
  await releasePendingInteractions(context, member.workspaceId, [member.id]);
};

export const listCrmUsers = async (
  context: ServerContext,
  workspaceId: string,
): Promise<CrmUser[]> => {
  const [users, members] = await Promise.all([
    listUsers(getSalesforceClient(context, workspaceId)).catch(throwCrmOperationError),
    readMembers(context, workspaceId),
  ]);
  const memberIds = new Map(members.map(({ id, crmUserId }) => [crmUserId, id]));
  return users.map((user) => ({ ...user, linkedMemberId: memberIds.get(user.id) ?? null }));
};

/** Stores an admin's choice of the user that owns the activities of `memberId`. */
export const setCrmUserLink = async (
  context: ServerContext,
  workspaceId: string,
  { memberId, crmUserId }: { memberId: string; crmUserId: string | null },
): Promise<void> => {
  const member = await readMember(context, memberId);
  if (member?.workspaceId !== workspaceId) throw new OperationError("member_not_found");
  if (member.crmUserId === crmUserId) return;

  if (crmUserId === null) {
    const unlinkedMemberIds = FieldValue.arrayUnion(memberId);
    await getCrmOrgReference(context, workspaceId).update({ unlinkedMemberIds });
  } else if (!(await listCrmUsers(context, workspaceId)).some(({ id }) => id === crmUserId)) {
    throw new OperationError("crm_user_not_found");
  }
  if (!(await storeMemberLink(context, member, "crmUserId", crmUserId)))
    throw new OperationError("crm_user_taken");
  await releasePendingInteractions(context, workspaceId, [memberId]);
};

/** Forgets that an admin unlinked a member who has left the workspace. */
export const deleteCrmUnlink: MemberDataDeleter = async (context, { id, workspaceId }) => {
  const unlinkedMemberIds = FieldValue.arrayRemove(id);
  await tryConditionalWrite(getCrmOrgReference(context, workspaceId).update({ unlinkedMemberIds }));
};
