import { OperationError } from "@ringnote/domains/shared/operation";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { getWorkspaceCollection, readRequiredDocument } from "../../core/documents";
import type { Connector } from "../credentials/connector";
import { storeCredential } from "../credentials/credentialStore";
import { callSlack, catchRefusal } from "./callSlack";
import { getChatTeamCollection, readChatTeam, type ChatTeam } from "./chatDocuments";
import { getChatCredentialKey } from "./disconnectChat";
import { linkChatUsersByEmail } from "./linkChatUsers";

/**
 * A request from Slack names only its team, so a team belongs to one workspace. A refused grant is
 * not revoked: Slack issues one bot token for each team, which the other workspace is using.
 */
const claimTeam = async (context: ServerContext, team: ChatTeam): Promise<ChatTeam> => {
  const previous = await readChatTeam(context, team.workspaceId);
  if (previous && previous.id !== team.id) {
    throw new OperationError("chat_different_team", { teamName: previous.name });
  }
  const reference = getChatTeamCollection(context).doc(team.id);
  await tryConditionalWrite(reference.create(team));
  const storedTeam = await readRequiredDocument(reference);
  if (storedTeam.workspaceId !== team.workspaceId) throw new OperationError("chat_team_taken");
  return storedTeam;
};

export const slackConnector: Connector = {
  isAdminOnly: true,
  connect: async (context, { workspaceId }, { tokens }) => {
    const { teamId: id, teamName: name = "" } = tokens.metadata;
    if (!id) throw new OperationError("authorization_failed");
    const team = await claimTeam(context, { id, name, workspaceId, unlinkedMemberIds: [] });

    await storeCredential(context, getChatCredentialKey(workspaceId), "slack", tokens);
    await getWorkspaceCollection(context).doc(workspaceId).update({ chatConnected: true });
    // When Slack does not answer, each member's first command links them.
    const users = await callSlack(context, workspaceId, (client) => client.listUsers()).catch(
      catchRefusal,
    );
    await linkChatUsersByEmail(context, team, users ?? []);
    return { status: "connected" };
  },
};
