import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import pLimit from "p-limit";
import { deleteDocuments } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { getOpportunityCollection, readWorkspace } from "../../core/documents";
import { waitForLease, type Lease } from "../../core/lease";
import { refreshOpportunities } from "../opportunities/refreshOpportunities";
import {
  getAccountCollection,
  getAliasCollection,
  getIndexStateCollection,
  getRecordCollection,
  updateIndexState,
} from "./indexDocuments";
import { INDEX_LEASE_NAME, pullIndex } from "./pullIndex";
import { tryCrmRequest } from "./tryCrmRequest";

/** Just under five minutes, so that the fifth run of the one-minute schedule finds it due. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS - 10 * SECOND_MS;
/** Spaces the refreshes of a pipeline of many pages, which keeps them under 1,200 calls a day. */
const INTERVAL_PER_API_CALL_MS = 72 * SECOND_MS;
const LEASE = { name: INDEX_LEASE_NAME, timeoutMs: 10 * SECOND_MS };
const SCHEDULED_DURATION_MS = 4 * MINUTE_MS;
const MAX_CONCURRENT_WORKSPACE_COUNT = 4;

/** Returns the time until the next refresh. */
const runRefresh = async (
  context: ServerContext,
  workspaceId: string,
  lease: Lease,
): Promise<number> => {
  if (!(await pullIndex(context, workspaceId, lease))) return 0;
  const apiCallCount = 1 + (await refreshOpportunities(context, workspaceId));
  return Math.max(REFRESH_INTERVAL_MS, apiCallCount * INTERVAL_PER_API_CALL_MS);
};

/**
 * Updates the record index and the opportunity snapshots, and schedules the next refresh. What
 * `durationMs` is too short for, the schedule continues. A Salesforce failure is only logged.
 */
export const refreshCrmData = async (
  context: ServerContext,
  workspaceId: string,
  durationMs = 45 * SECOND_MS,
): Promise<void> => {
  const startedAt = context.getTime();
  const scheduleRefresh = (delayMs: number): Promise<void> =>
    updateIndexState(context, workspaceId, { nextRefreshAt: startedAt + delayMs });

  await scheduleRefresh(REFRESH_INTERVAL_MS);
  if (!(await readWorkspace(context, workspaceId)).crmConnected) return;
  const result = await waitForLease(context, { ...LEASE, workspaceId, durationMs }, (lease) =>
    tryCrmRequest(context, runRefresh(context, workspaceId, lease)),
  );
  const delayMs = result.isAcquired ? (result.value ?? REFRESH_INTERVAL_MS) : 0;
  if (delayMs !== REFRESH_INTERVAL_MS) await scheduleRefresh(delayMs);
};

export const refreshDueWorkspaces = async (context: ServerContext): Promise<void> => {
  const due = getIndexStateCollection(context).where("nextRefreshAt", "<=", context.getTime());
  const limit = pLimit(MAX_CONCURRENT_WORKSPACE_COUNT);
  await Promise.all(
    (await due.select().get()).docs.map(({ id: workspaceId }) =>
      limit(() => refreshCrmData(context, workspaceId, SCHEDULED_DURATION_MS)).catch(
        (error: unknown) =>
          context.logger.error("CRM refresh failed", { workspaceId, ...describeError(error) }),
      ),
    ),
  );
};

/** Deletes the workspace's copy of Salesforce data and ends its refreshes. */
export const deleteCrmData = async (context: ServerContext, workspaceId: string): Promise<void> => {
  await getIndexStateCollection(context).doc(workspaceId).delete();
  await Promise.all([
    deleteDocuments(context, getRecordCollection(context, workspaceId)),
    deleteDocuments(context, getAliasCollection(context, workspaceId)),
    deleteDocuments(context, getAccountCollection(context, workspaceId)),
    deleteDocuments(context, getOpportunityCollection(context, workspaceId)),
  ]);
};
