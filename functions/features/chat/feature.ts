import {
  disconnectChatOperation,
  getChatStatusOperation,
  linkChatUserOperation,
  listChatUsersOperation,
} from "@ringnote/domains/chat/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { readChatTeam } from "./chatDocuments";
import { disconnectChat } from "./disconnectChat";
import { listChatUsers, setChatUserLink } from "./linkChatUsers";
import { runChatCommandTrigger } from "./runChatCommand";
import { slackBotEndpoint } from "./slackBot";

export const chatFeature: Feature = {
  operations: [
    implementOperation(getChatStatusOperation, async (context, { workspaceId }) => ({
      isConfigured: context.settings.slack !== null,
      teamName: (await readChatTeam(context, workspaceId))?.name ?? null,
    })),

    implementOperation(disconnectChatOperation, async (context, { workspaceId }) => {
      await disconnectChat(context, workspaceId);
      return null;
    }),

    implementOperation(listChatUsersOperation, (context, { workspaceId }) =>
      listChatUsers(context, workspaceId),
    ),

    implementOperation(linkChatUserOperation, async (context, { workspaceId }, link) => {
      await setChatUserLink(context, workspaceId, link);
      return null;
    }),
  ],
  endpoints: [slackBotEndpoint],
  triggers: [runChatCommandTrigger],
};
