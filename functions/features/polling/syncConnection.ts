import type { Connection } from "@ringnote/domains/connections/connection";
import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import type { DocumentTrigger } from "../../core/feature";
import { runWithLease, type Lease } from "../../core/lease";
import { CredentialRevokedError, ProviderThrottledError } from "../../providers/errors";
import { getCursorCollection } from "../connections/connectionDocuments";
import { ConnectionReplacedError, createSyncRun, type ControlledSyncRun } from "./createSyncRun";
import { SERVICE_SYNCS } from "./serviceSyncs";

const LEASE_DURATION_MS = 3 * MINUTE_MS;
const FIRST_BACKOFF_MS = 30 * SECOND_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;

/** The backoff reaches this count after about 10 minutes. */
const DELAYED_FAILURE_COUNT = 5;

const getBackoffMs = (error: unknown, failureCount: number): number => {
  const exponentialMs = Math.min(FIRST_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  const retryAfterMs = error instanceof ProviderThrottledError ? error.retryAfterMs : null;
  return Math.max(exponentialMs, retryAfterMs ?? 0);
};

/** Only a revocation asks the member to reconnect. Every other failure is retried. */
const recordFailure = async (
  context: ServerContext,
  run: ControlledSyncRun,
  error: unknown,
  failureCount: number,
): Promise<void> => {
  const fields = { connectionId: run.connection.id, failureCount, ...describeError(error) };
  context.logger.warn("Connection sync failed", fields);
  const retryAt = context.getTime() + getBackoffMs(error, failureCount);
  await run.saveChanges(
    { failureCount, retryAt },
    error instanceof CredentialRevokedError
      ? { status: "revoked" }
      : { isDelayed: failureCount >= DELAYED_FAILURE_COUNT },
  );
};

const pollConnection = async (
  context: ServerContext,
  workspaceId: string,
  connection: Connection,
  lease: Lease,
): Promise<void> => {
  const snapshot = await getCursorCollection(context, workspaceId).doc(connection.id).get();
  const stored = snapshot.data();
  if (stored?.connectedAt !== connection.connectedAt || stored.retryAt > context.getTime()) return;

  const run = createSyncRun(context, { workspaceId, connection }, snapshot, lease);
  try {
    await SERVICE_SYNCS[connection.service].sync(context, run);
    await run.saveChanges(
      { failureCount: 0 },
      { lastSyncedAt: context.getTime(), isDelayed: false },
    );
  } catch (error) {
    if (error instanceof ConnectionReplacedError) throw error;
    await recordFailure(context, run, error, stored.failureCount + 1);
  }
};

/** Polls a connection that was created, reactivated or marked due. */
export const syncConnectionTrigger: DocumentTrigger<Connection> = {
  functionName: "syncConnection",
  collection: "connections",
  handle: async (context, { workspaceId, before, after }) => {
    if (after?.status !== "active") return;
    if (before?.status === "active" && before.syncRequestedAt === after.syncRequestedAt) return;

    const leaseOptions = { workspaceId, name: `sync_${after.id}`, durationMs: LEASE_DURATION_MS };
    try {
      await runWithLease(context, leaseOptions, (lease) =>
        pollConnection(context, workspaceId, after, lease),
      );
    } catch (error) {
      if (!(error instanceof ConnectionReplacedError)) throw error;
    }
  },
};
