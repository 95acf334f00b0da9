import type { Member } from "@ringnote/domains/accounts/member";
import {
  CONNECTION_SERVICES,
  getConnectionId,
  type AccountProvider,
  type ConnectionService,
} from "@ringnote/domains/connections/connection";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import {
  getConnectionCollection,
  readDocument,
  readDocumentsById,
  readMember,
  readWorkspace,
} from "../../core/documents";
import { GOOGLE_SERVICE_SCOPES } from "../../providers/google/googleOAuthProvider";
import { MICROSOFT_SERVICE_SCOPES } from "../../providers/microsoft/microsoftOAuthProvider";
import { verifyIdentity } from "../../providers/oauth/verifyIdentity";
import type { Connector } from "../credentials/connector";
import { storeCredential } from "../credentials/credentialStore";
import { getAccountCredentialKey, getCursorCollection } from "./connectionDocuments";
import { deleteConnections, disconnectAccount } from "./disconnectAccount";

const SERVICE_SCOPES = { google: GOOGLE_SERVICE_SCOPES, microsoft: MICROSOFT_SERVICE_SCOPES };

type Account = { provider: AccountProvider; accountKey: string; accountEmail: string };

/** Microsoft returns a scope in any letter case, and sometimes prefixed with the resource URL. */
const hasScope = (scopes: string[], requiredScope: string): boolean =>
  scopes.some((scope) => `/${scope}`.toLowerCase().endsWith(`/${requiredScope.toLowerCase()}`));

const isOtherAccountConnected = async (
  context: ServerContext,
  member: Member,
  accountKey: string,
): Promise<boolean> => {
  const cursors = await readDocumentsById(
    getCursorCollection(context, member.workspaceId),
    CONNECTION_SERVICES.map((service) => getConnectionId(member.id, service)),
  );
  return cursors.some((cursor) => cursor.connectedAt !== null && cursor.accountKey !== accountKey);
};

/** Writing the connection starts its first poll. A reconnection resumes at the stored cursor. */
const activateConnection = async (
  context: ServerContext,
  member: Member,
  service: ConnectionService,
  { provider, accountKey, accountEmail }: Account,
): Promise<void> => {
  const id = getConnectionId(member.id, service);
  const connectionReference = getConnectionCollection(context, member.workspaceId).doc(id);
  const cursorReference = getCursorCollection(context, member.workspaceId).doc(id);
  const [previous, previousCursor, workspace] = await Promise.all([
    readDocument(connectionReference),
    readDocument(cursorReference),
    readWorkspace(context, member.workspaceId),
  ]);
  const connectedAt = previous?.connectedAt ?? context.getTime();
  const initialImportedCount = workspace.importHistory ? 0 : null;

  await context.firestore
    .batch()
    .set(cursorReference, {
      accountKey,
      connectedAt,
      cursorJson: previousCursor?.accountKey === accountKey ? previousCursor.cursorJson : "null",
      failureCount: 0,
      retryAt: 0,
    })
    .set(connectionReference, {
      id,
      memberId: member.id,
      service,
      provider,
      accountEmail,
      status: "active",
      isDelayed: false,
      importedCount: previous ? previous.importedCount : initialImportedCount,
      connectedAt,
      lastSyncedAt: previous?.lastSyncedAt ?? null,
      syncRequestedAt: context.getTime(),
      settingsChangedAt: context.getTime(),
    })
    .commit();
};

/** Connects the mailbox and calendar that the member granted, in place of any other account. */
export const createAccountConnector = (provider: AccountProvider): Connector => ({
  isAdminOnly: false,
  connect: async (context, member, consent) => {
    const identity = await verifyIdentity(context, provider, consent);
    const grantedServices = CONNECTION_SERVICES.filter((service) =>
      hasScope(consent.scopes, SERVICE_SCOPES[provider][service]),
    );
    const missingServices = CONNECTION_SERVICES.filter(
      (service) => !grantedServices.includes(service),
    );
    if (grantedServices.length === 0) return { status: "denied" };

    const account: Account = {
      provider,
      accountKey: `${provider}:${identity.subject}`,
      accountEmail: identity.email ?? member.email,
    };
    // The same account's old token is only overwritten: revoking it would end the new grant too.
    if (await isOtherAccountConnected(context, member, account.accountKey)) {
      await disconnectAccount(context, member, CONNECTION_SERVICES);
    }
    const credentialKey = getAccountCredentialKey(member.workspaceId, member.id);
    await storeCredential(context, credentialKey, provider, consent.tokens);
    await Promise.all(
      grantedServices.map((service) => activateConnection(context, member, service, account)),
    );

    // A removal during the code exchange has already run its deleters.
    if ((await readMember(context, member.id))?.workspaceId !== member.workspaceId) {
      await deleteConnections(context, member);
      throw new OperationError("forbidden");
    }
    if (missingServices.length === 0) return { status: "connected" };
    await disconnectAccount(context, member, missingServices);
    return { status: "partly_granted", missingServices };
  },
});
