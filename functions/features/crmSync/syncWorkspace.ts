import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import pLimit from "p-limit";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { getDueQuery, syncBatch } from "./syncBatch";
import { runWithSyncLease } from "./crmSyncRun";

/** Leaves one lease of time before the function's timeout. The schedule continues a backlog. */
const MAX_RUN_DURATION_MS = 5 * MINUTE_MS;

const MAX_SCANNED_INTERACTION_COUNT = 2000;
const WORKSPACE_CONCURRENCY = 10;

/**
 * Syncs the workspace's due interactions, one batch per lease. A caller that finds the lease taken
 * can leave, because every holder queries again after it has released the lease. The first
 * batch holds only `savedId`, if given, so that the member who waits for it waits for nothing else.
 */
export const syncWorkspace = async (
  context: ServerContext,
  workspaceId: string,
  savedId: string | null = null,
): Promise<void> => {
  const deadline = context.getTime() + MAX_RUN_DURATION_MS;
  for (let onlyId = savedId; context.getTime() < deadline; onlyId = null) {
    const { isAcquired } = await runWithSyncLease(context, workspaceId, (lease) =>
      syncBatch(context, workspaceId, lease, onlyId),
    );
    if (!isAcquired) return;
    if ((await getDueQuery(context, workspaceId).limit(1).select().get()).empty) return;
  }
};

/** Syncs retries, ended deferrals, and the interactions of a killed lease holder. */
export const syncDueWorkspaces = async (context: ServerContext): Promise<void> => {
  const { docs } = await context.firestore
    .collectionGroup("interactions")
    .where("nextAttemptAt", "<=", context.getTime())
    .limit(MAX_SCANNED_INTERACTION_COUNT)
    .select()
    .get();
  const workspaceIds = new Set(docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []));
  const limit = pLimit(WORKSPACE_CONCURRENCY);
  await Promise.all(
    [...workspaceIds].map((workspaceId) =>
      limit(() => syncWorkspace(context, workspaceId)).catch((error: unknown) =>
        context.logger.error("CRM sync stopped", { workspaceId, ...describeError(error) }),
      ),
    ),
  );
};
