import { object } from "yup";
import { idSchema } from "../shared/fields";
import type { NoInput, Operation } from "../shared/operation";

/** An active person in the Slack team. `email` is null unless Slack has confirmed it. */
export type ChatUser = { id: string; name: string; email: string | null };

export type LinkableChatUser = ChatUser & { linkedMemberId: string | null };

/** `teamName` is null while Slack is not installed. */
export type ChatStatus = { isConfigured: boolean; teamName: string | null };

export type ChatUserLink = { memberId: string; chatUserId: string | null };

export const getChatStatusOperation: Operation<NoInput, ChatStatus, "admin"> = {
  name: "getChatStatus",
  access: "admin",
  inputSchema: object({}),
};

/** Revokes the bot token and removes every member's link. */
export const disconnectChatOperation: Operation<NoInput, null, "admin"> = {
  name: "disconnectChat",
  access: "admin",
  inputSchema: object({}),
};

export const listChatUsersOperation: Operation<NoInput, LinkableChatUser[], "admin"> = {
  name: "listChatUsers",
  access: "admin",
  inputSchema: object({}),
};

/** A null `chatUserId` removes the link, and the member is not linked by email again. */
export const linkChatUserOperation: Operation<ChatUserLink, null, "admin"> = {
  name: "linkChatUser",
  access: "admin",
  inputSchema: object({ memberId: idSchema, chatUserId: idSchema.nullable().defined() }),
};
