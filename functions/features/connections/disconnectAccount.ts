import type { Member } from "@ringnote/domains/accounts/member";
import {
  CONNECTION_SERVICES,
  getConnectionId,
  type ConnectionService,
} from "@ringnote/domains/connections/connection";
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
  const batch = context.firestore.batch();
  for (const service of services) {
    const id = getConnectionId(memberId, service);
    batch.delete(connections.doc(id)).delete(getCursorCollection(context, workspaceId).doc(id));
  }
  await batch.commit();

  const remainingConnections = await readDocuments(connections.where("memberId", "==", memberId));
  if (remainingConnections.length === 0) {
    await deleteCredential(context, getAccountCredentialKey(workspaceId, memberId));
  }
};

export const deleteConnections: MemberDataDeleter = (context, member) =>
  disconnectAccount(context, member, CONNECTION_SERVICES);
