import type { ServerContext } from "../../core/context";
import { getMemberQuery, getWorkspaceCollection } from "../../core/documents";
import { deleteCredential, type CredentialKey } from "../credentials/credentialStore";
import { getChatTeamCollection } from "./chatDocuments";

export const getChatCredentialKey = (workspaceId: string): CredentialKey => ({
  workspaceId,
  name: "slack",
});

/** Releases the Slack team, removes the members' links and revokes the bot token. Idempotent. */
export const disconnectChat = async (
  context: ServerContext,
  workspaceId: string,
): Promise<void> => {
  await context.firestore.runTransaction(async (transaction) => {
    const [workspace, teams, members] = await Promise.all([
      transaction.get(getWorkspaceCollection(context).doc(workspaceId)),
      transaction.get(getChatTeamCollection(context).where("workspaceId", "==", workspaceId)),
      transaction.get(getMemberQuery(context, workspaceId)),
    ]);
    if (workspace.exists) transaction.update(workspace.ref, { chatConnected: false });
    teams.forEach(({ ref }) => transaction.delete(ref));
    members.docs
      .filter((member) => member.data().chatUserId !== null)
      .forEach(({ ref }) => transaction.update(ref, { chatUserId: null }));
  });
  await deleteCredential(context, getChatCredentialKey(workspaceId));
};
