import type { Member } from "@ringnote/domains/accounts/member";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { readMember } from "../../core/documents";
import type { DocumentTrigger } from "../../core/feature";
import { enforceRateLimit, type RateLimit } from "../../core/rateLimit";
import { buildTextMessage } from "../../providers/slack/blocks";
import { sendReply } from "../../providers/slack/reply";
import { answerCommand } from "./answerCommand";
import { answerSubmission } from "./answerSubmission";
import { callSlack } from "./callSlack";
import type { ChatRequest, CommandTask, SubmissionTask } from "./chatDocuments";
import { claimChatTask } from "./chatRequests";
import { buildClosedFormMessage, buildRecordForm } from "./messages/recordForm";
import { reportFailure } from "./reportFailure";

const CHAT_RATE_LIMIT: RateLimit = { name: "chat", maxRequestCount: 60, windowMs: 5 * MINUTE_MS };

const runCommand = async (
  context: ServerContext,
  member: Member,
  { command, target }: CommandTask,
): Promise<void> => {
  const reply = await enforceRateLimit(context, CHAT_RATE_LIMIT, member.id)
    .then(() => answerCommand(context, member, command))
    .catch((error: unknown) => buildTextMessage(reportFailure(context, error)));
  await sendReply(target, reply);
};

const runSubmission = async (
  context: ServerContext,
  member: Member & { chatUserId: string },
  task: SubmissionTask,
): Promise<void> => {
  const view = await enforceRateLimit(context, CHAT_RATE_LIMIT, member.id)
    .then(() => answerSubmission(context, member, task))
    .catch((error: unknown) =>
      buildRecordForm(task.values, { problem: reportFailure(context, error) }),
    );
  await callSlack(context, member.workspaceId, async (client) => {
    if (await client.updateView(task.viewId, view)) return;
    await client.sendDirectMessage(member.chatUserId, buildClosedFormMessage(task.values, view));
  });
};

/** Runs a stored request at most once, with the role that its member has now. */
export const runChatCommandTrigger: DocumentTrigger<ChatRequest> = {
  functionName: "runChatCommand",
  collection: "chatRequests",
  handle: async (context, { workspaceId, documentId, after }) => {
    if (!after?.task || after.expiresAt <= context.getTime()) return;
    const { task, memberId } = after;
    const member = await readMember(context, memberId);
    if (!(await claimChatTask(context, workspaceId, documentId))) return;
    if (member?.workspaceId !== workspaceId || !member.chatUserId) return;
    try {
      if (task.type === "command") await runCommand(context, member, task);
      else await runSubmission(context, { ...member, chatUserId: member.chatUserId }, task);
    } catch (error) {
      reportFailure(context, error);
    }
  },
};
