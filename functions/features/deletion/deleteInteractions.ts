import type { Member } from "@ringnote/domains/accounts/member";
import type { Timestamp } from "firebase-admin/firestore";
import { writeInBatches } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection } from "../../core/documents";

/**
 * Deletes the interactions of `member`, except those that Firestore created after `keepAfter`.
 * `createTime` decides, because the fields of a call come from the phone's clock.
 */
export const deleteInteractions = async (
  context: ServerContext,
  { id, workspaceId }: Member,
  keepAfter: Timestamp | null,
): Promise<void> => {
  const { docs } = await getInteractionCollection(context, workspaceId)
    .where("memberId", "==", id)
    .select()
    .get();
  const snapshots = docs.filter(({ createTime }) => !keepAfter || createTime <= keepAfter);
  await writeInBatches(context, snapshots, (batch, { ref }) => batch.delete(ref));
};
