import type { Member } from "@ringnote/domains/accounts/member";
import {
  CONNECTION_SERVICES,
  getConnectionId,
  type ConnectionService,
} from "@ringnote/domains/connections/connection";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { getConnectionCollection, readDocuments } from "../../core/documents";
import type { MemberDataDeleter } from "../../core/feature";
import { deleteCredential } from "../credentials/credentialStore";
import { getAccountCredentialKey, getCursorCollection } from "./connectionDocuments";

/** Deletes the connections of `services`, and the grant once no connection uses it. */
export const disconnectAccount = async (
  context: ServerContext,
  { id: memberId, workspaceId }: Member,
  services: readonly ConnectionService[],
): Promise<void> => {
  const connections = getConnectionCollection(context, workspaceId);
  for (const service of services) {
    const id = getConnectionId(memberId, service);
    // The cursor stays for a reconnection: the next poll resumes from it.
    const cursorReference = getCursorCollection(context, workspaceId).doc(id);
    await tryConditionalWrite(cursorReference.update({ connectedAt: null }));
    await connections.doc(id).delete();
  }

  const remainingConnections = await readDocuments(connections.where("memberId", "==", memberId));
  if (remainingConnections.length === 0) {
    await deleteCredential(context, getAccountCredentialKey(workspaceId, memberId));
  }
};

export const deleteConnections: MemberDataDeleter = async (context, member) => {
  await disconnectAccount(context, member, CONNECTION_SERVICES);
  const cursors = getCursorCollection(context, member.workspaceId);
  for (const service of CONNECTION_SERVICES) {
    await cursors.doc(getConnectionId(member.id, service)).delete();
  }
};
