import type { Member } from "@ringnote/domains/accounts/member";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { MAX_REQUEST_AGE_MS } from "../../providers/slack/signature";
import { getChatRequestCollection, type ChatTask } from "./chatDocuments";

/** A request's signature is valid from before its timestamp until after it. */
const REQUEST_LIFETIME_MS = 2 * MAX_REQUEST_AGE_MS;

/** Stores `task` for `runChatCommand`. A second request with the same `triggerId` stores nothing. */
export const storeChatTask = async (
  context: ServerContext,
  member: Member,
  triggerId: string,
  task: ChatTask,
): Promise<void> => {
  const requests = getChatRequestCollection(context, member.workspaceId);
  const expiresAt = context.getTime() + REQUEST_LIFETIME_MS;
  await tryConditionalWrite(
    requests.doc(deriveId("chat", triggerId)).create({ memberId: member.id, task, expiresAt }),
  );
};

/** Erases the task of a request. Of repeated and concurrent callers, one gets true. */
export const claimChatTask = async (
  context: ServerContext,
  workspaceId: string,
  requestId: string,
): Promise<boolean> => {
  const snapshot = await getChatRequestCollection(context, workspaceId).doc(requestId).get();
  if (!snapshot.data()?.task) return false;
  const claim = snapshot.ref.update({ task: null }, { lastUpdateTime: snapshot.updateTime });
  return (await tryConditionalWrite(claim)) !== null;
};
