import type { QueryCommand } from "@ringnote/domains/chat/command";
import type { RecordFormValues } from "@ringnote/domains/chat/personText";
import type { ServerContext } from "../../core/context";
import {
  defineRootCollection,
  defineWorkspaceCollection,
  readDocuments,
} from "../../core/documents";
import type { ReplyTarget } from "../../providers/slack/reply";

/** `chatTeams/{teamId}`: the Slack team of a workspace. No client reads it. */
export type ChatTeam = {
  id: string;
  name: string;
  workspaceId: string;
  /** Members whose link an admin removed. They are not linked by email again. */
  unlinkedMemberIds: string[];
};

export type CommandTask = { type: "command"; command: QueryCommand; target: ReplyTarget };

export type SubmissionTask = {
  type: "submission";
  viewId: string;
  values: RecordFormValues;
  allowDuplicate: boolean;
};

export type ChatTask = CommandTask | SubmissionTask;

/** `workspaces/{workspaceId}/chatRequests/{id}`. No client reads it. */
export type ChatRequest = {
  memberId: string;
  /** Null once a trigger has claimed it. The document stays, so that a repeat is recognized. */
  task: ChatTask | null;
  expiresAt: number;
};

export const getChatRequestCollection = defineWorkspaceCollection<ChatRequest>("chatRequests");

export const getChatTeamCollection = defineRootCollection<ChatTeam>("chatTeams");

export const readChatTeam = async (
  context: ServerContext,
  workspaceId: string,
): Promise<ChatTeam | null> => {
  const query = getChatTeamCollection(context).where("workspaceId", "==", workspaceId);
  return (await readDocuments(query))[0] ?? null;
};
