import type { Connection } from "@ringnote/domains/connections/connection";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import {
  getConnectionCollection,
  readCaptureRule,
  readExclusions,
  readMember,
  readWorkspace,
} from "../../core/documents";
import type { Lease } from "../../core/lease";
import { getAccountCredentialKey, type ConnectionCursor } from "../connections/connectionDocuments";
import type { CaptureSettings, SyncRun } from "../connections/syncRun";
import { createCredentialCaller } from "../credentials/callWithCredential";

/** The member disconnected, reconnected or left the workspace during the poll. */
export class ConnectionReplacedError extends Error {
  override name = "ConnectionReplacedError";
}

export type ControlledSyncRun = SyncRun<unknown> & {
  /** Throws `ConnectionReplacedError` when another writer has changed the cursor document. */
  saveChanges: (
    cursorChanges: Partial<ConnectionCursor>,
    connectionChanges: Partial<Connection>,
  ) => Promise<void>;
};

const readCaptureSettings = async (
  context: ServerContext,
  workspaceId: string,
  memberId: string,
): Promise<CaptureSettings> => {
  const [member, workspace, captureRule, exclusions] = await Promise.all([
    readMember(context, memberId),
    readWorkspace(context, workspaceId),
    readCaptureRule(context, workspaceId),
    readExclusions(context, memberId),
  ]);
  if (member?.workspaceId !== workspaceId) {
    throw new ConnectionReplacedError(`Member "${memberId}" is not in workspace "${workspaceId}"`);
  }
  return { member, workspace, captureRule, exclusions };
};

const hasChanges = (current: object, changes: object): boolean =>
  Object.entries(changes).some(([key, value]) => Reflect.get(current, key) !== value);

export const createSyncRun = (
  context: ServerContext,
  { workspaceId, connection }: { workspaceId: string; connection: Connection },
  cursorSnapshot: DocumentSnapshot<ConnectionCursor>,
  lease: Lease,
): ControlledSyncRun => {
  const connectionReference = getConnectionCollection(context, workspaceId).doc(connection.id);
  const savedCursor = { ...cursorSnapshot.data() };
  const savedConnection = { ...connection };
  let lastUpdateTime = cursorSnapshot.updateTime;
  let captureSettings: Promise<CaptureSettings> | null = null;

  const saveChanges: ControlledSyncRun["saveChanges"] = async (
    cursorChanges,
    connectionChanges,
  ) => {
    const isCursorChanged = hasChanges(savedCursor, cursorChanges);
    const isConnectionChanged = hasChanges(savedConnection, connectionChanges);
    if (!isCursorChanged && !isConnectionChanged) return;

    const batch = context.firestore.batch();
    if (isCursorChanged) batch.update(cursorSnapshot.ref, cursorChanges, { lastUpdateTime });
    if (isConnectionChanged) batch.update(connectionReference, connectionChanges);
    const results = await tryConditionalWrite(batch.commit());
    if (!results) throw new ConnectionReplacedError(`Connection "${connection.id}" was replaced`);

    if (isCursorChanged) lastUpdateTime = results[0]?.writeTime;
    Object.assign(savedCursor, cursorChanges);
    Object.assign(savedConnection, connectionChanges);
  };

  return {
    workspaceId,
    connection,
    cursor: JSON.parse(savedCursor.cursorJson ?? "null"),
    callProvider: createCredentialCaller(
      context,
      getAccountCredentialKey(workspaceId, connection.memberId),
    ),
    readCaptureSettings: () =>
      (captureSettings ??= readCaptureSettings(context, workspaceId, connection.memberId)),
    saveProgress: ({ cursor, importedCount }) =>
      saveChanges({ cursorJson: JSON.stringify(cursor) }, { importedCount }),
    getRemainingMs: lease.getRemainingMs,
    saveChanges,
  };
};
