import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import pLimit from "p-limit";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { readWorkspace } from "../../core/documents";
import { waitForLease } from "../../core/lease";
import { tryCrmRequest } from "../crmOrg/tryCrmRequest";
import { getIndexStateCollection, updateIndexState } from "../crmRecords/indexDocuments";
import { INDEX_LEASE_NAME, pullIndex } from "../crmRecords/pullIndex";
import { refreshOpportunities } from "./refreshOpportunities";
import { trackReadAccess } from "./trackReadAccess";

/** Just under five minutes, so that the fifth run of the one-minute schedule finds it due. */
const REFRESH_INTERVAL_MS = 5 * MINUTE_MS - 10 * SECOND_MS;
/** Spaces the refreshes of a pipeline of many pages, which keeps them under 1,200 calls a day. */
const INTERVAL_PER_API_CALL_MS = 72 * SECOND_MS;
const LEASE_TIMEOUT_MS = 10 * SECOND_MS;
const SCHEDULED_DURATION_MS = 2 * MINUTE_MS;
const MAX_CONCURRENT_WORKSPACE_COUNT = 4;

/** Returns the time until the next refresh, which is 0 while work remains. */
const runRefresh = async (
  context: ServerContext,
  workspaceId: string,
  durationMs: number,
): Promise<number> => {
  const options = { workspaceId, durationMs, timeoutMs: LEASE_TIMEOUT_MS };
  const pull = await waitForLease(context, { ...options, name: INDEX_LEASE_NAME }, (lease) =>
    pullIndex(context, workspaceId, lease),
  );
  if (!pull.isAcquired || !pull.value) return 0;

  // A lease of its own, so that a pull after a miss does not wait for the pipeline.
  const pipeline = await waitForLease(context, { ...options, name: "opportunities" }, () =>
    refreshOpportunities(context, workspaceId),
  );
  if (!pipeline.isAcquired) return 0;
  return Math.max(REFRESH_INTERVAL_MS, (1 + pipeline.value) * INTERVAL_PER_API_CALL_MS);
};

/**
 * Updates the record index and the opportunity snapshots, and schedules the next refresh. What
 * `durationMs` is too short for, the schedule continues. A Salesforce failure is not thrown.
 */
export const refreshCrmData = async (
  context: ServerContext,
  workspaceId: string,
  durationMs = 45 * SECOND_MS,
): Promise<void> => {
  const startedAt = context.getTime();
  const scheduleRefresh = (delayMs: number): Promise<void> =>
    updateIndexState(context, workspaceId, { nextRefreshAt: startedAt + delayMs });

  const workspace = await readWorkspace(context, workspaceId);
  await scheduleRefresh(REFRESH_INTERVAL_MS);
  if (!workspace.crmConnected) return;
  const refresh = runRefresh(context, workspaceId, durationMs);
  const delayMs = await tryCrmRequest(context, trackReadAccess(context, workspace, refresh));
  if (delayMs !== null && delayMs !== REFRESH_INTERVAL_MS) await scheduleRefresh(delayMs);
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
