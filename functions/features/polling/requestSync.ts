import type { Member } from "@ringnote/domains/accounts/member";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import type { Query } from "firebase-admin/firestore";
import pLimit from "p-limit";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { getConnectionCollection } from "../../core/documents";

const WRITE_CONCURRENCY = 50;
const MIN_MANUAL_SYNC_INTERVAL_MS = 5 * SECOND_MS;

/** Separate writes, because a connection that was deleted meanwhile would fail a whole batch. */
const markConnectionsDue = async (
  context: ServerContext,
  connections: Query,
  minIntervalMs: number,
): Promise<void> => {
  const now = context.getTime();
  const { docs } = await connections.where("status", "==", "active").get();
  const dueSnapshots = docs.filter(
    (snapshot) => snapshot.get("syncRequestedAt") <= now - minIntervalMs,
  );
  const limit = pLimit(WRITE_CONCURRENCY);
  await Promise.all(
    dueSnapshots.map(({ ref }) =>
      limit(() => tryConditionalWrite(ref.update({ syncRequestedAt: now }))),
    ),
  );
};

export const requestScheduledSyncs = (context: ServerContext): Promise<void> =>
  markConnectionsDue(context, context.firestore.collectionGroup("connections"), 0);

export const requestMemberSync = (context: ServerContext, member: Member): Promise<void> =>
  markConnectionsDue(
    context,
    getConnectionCollection(context, member.workspaceId).where("memberId", "==", member.id),
    MIN_MANUAL_SYNC_INTERVAL_MS,
  );
