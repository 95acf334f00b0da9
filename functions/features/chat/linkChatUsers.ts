import type { Member } from "@ringnote/domains/accounts/member";
import type { ChatUser, ChatUserLink, LinkableChatUser } from "@ringnote/domains/chat/operations";
import { OperationError } from "@ringnote/domains/shared/operation";
import { FieldValue } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { getMemberQuery, readDocuments, readMember, readMembers } from "../../core/documents";
import type { MemberDataDeleter } from "../../core/feature";
import { storeMemberLink } from "../../core/storeMemberLink";
import { callSlack, catchRefusal } from "./callSlack";
import { getChatTeamCollection, readChatTeam, type ChatTeam } from "./chatDocuments";

/** Links the unlinked members whose address one of `users` has confirmed, and returns them. */
export const linkChatUsersByEmail = async (
  context: ServerContext,
  team: ChatTeam,
  users: ChatUser[],
): Promise<Member[]> => {
  const linkedMembers: Member[] = [];
  for (const member of await readMembers(context, team.workspaceId)) {
    if (member.chatUserId !== null || team.unlinkedMemberIds.includes(member.id)) continue;
    const user = users.find(({ email }) => email === member.email.toLowerCase());
    if (user && (await storeMemberLink(context, member, "chatUserId", user.id))) {
      linkedMembers.push({ ...member, chatUserId: user.id });
    }
  }
  return linkedMembers;
};

/** Links a member who has just joined. When Slack does not answer, their first command does. */
export const linkMemberToChatUser = async (
  context: ServerContext,
  { workspaceId, email }: Member,
): Promise<void> => {
  const team = await readChatTeam(context, workspaceId);
  if (!team) return;
  const user = await callSlack(context, workspaceId, (client) =>
    client.findUserByEmail(email),
  ).catch(catchRefusal);
  if (user) await linkChatUsersByEmail(context, team, [user]);
};

/** Returns the member that the Slack user `chatUserId` acts as, linking them by email if needed. */
export const findChatMember = async (
  context: ServerContext,
  team: ChatTeam,
  chatUserId: string,
  timeoutMs: number,
): Promise<Member | null> => {
  const { workspaceId } = team;
  const [member] = await readDocuments(
    getMemberQuery(context, workspaceId).where("chatUserId", "==", chatUserId),
  );
  if (member) return member;
  const user = await callSlack(
    context,
    workspaceId,
    (client) => client.findUser(chatUserId),
    timeoutMs,
  );
  const [linkedMember] = user ? await linkChatUsersByEmail(context, team, [user]) : [];
  return linkedMember ?? null;
};

export const listChatUsers = async (
  context: ServerContext,
  workspaceId: string,
): Promise<LinkableChatUser[]> => {
  const [users, members] = await Promise.all([
    callSlack(context, workspaceId, (client) => client.listUsers()),
    readMembers(context, workspaceId),
  ]);
  const memberIds = new Map(members.map(({ id, chatUserId }) => [chatUserId, id]));
  return users
    .map((user) => ({ ...user, linkedMemberId: memberIds.get(user.id) ?? null }))
    .sort((first, second) => first.name.localeCompare(second.name));
};

/** Stores an admin's choice of the Slack user that acts as `memberId`. */
export const setChatUserLink = async (
  context: ServerContext,
  workspaceId: string,
  { memberId, chatUserId }: ChatUserLink,
): Promise<void> => {
  const member = await readMember(context, memberId);
  if (member?.workspaceId !== workspaceId) throw new OperationError("member_not_found");
  const team = await readChatTeam(context, workspaceId);
  if (!team) throw new OperationError("chat_disconnected");

  if (chatUserId === null) {
    const unlinkedMemberIds = FieldValue.arrayUnion(memberId);
    await getChatTeamCollection(context).doc(team.id).update({ unlinkedMemberIds });
  } else if (!(await callSlack(context, workspaceId, (client) => client.findUser(chatUserId)))) {
    throw new OperationError("chat_user_not_found");
  }
  if (!(await storeMemberLink(context, member, "chatUserId", chatUserId)))
    throw new OperationError("chat_user_taken");
};

/** Forgets that an admin unlinked a member who has left the workspace. */
export const deleteChatUnlink: MemberDataDeleter = async (context, { id, workspaceId }) => {
  const team = await readChatTeam(context, workspaceId);
  if (!team?.unlinkedMemberIds.includes(id)) return;
  await getChatTeamCollection(context)
    .doc(team.id)
    .update({ unlinkedMemberIds: FieldValue.arrayRemove(id) });
};
