import type { SyncResult } from "@ringnote/domains/crmSync/syncResult";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import type { CrmIds } from "./writeInteractions";

export type SnapshotResult = {
  snapshot: QueryDocumentSnapshot<Interaction>;
  result: SyncResult;
  crmIds: CrmIds;
};

/** A newer revision stays due. It receives only the ids of what now exists in the CRM. */
const storeIfCurrent = (
  context: ServerContext,
  { snapshot, result, crmIds }: SnapshotResult,
): Promise<void> =>
  context.firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(snapshot.ref);
    if (!current.exists) return;
    const isSameRevision =
      current.data()?.revision === snapshot.data().revision &&
      current.createTime?.isEqual(snapshot.createTime);

    if (!isSameRevision) {
      if (Object.keys(crmIds).length > 0) transaction.update(snapshot.ref, crmIds);
    } else if (result === "delete") {
      transaction.delete(snapshot.ref);
    } else {
      transaction.update(snapshot.ref, { ...crmIds, ...result });
    }
  });

/** Stores `results` in one commit, or one by one when a document changed since it was read. */
export const storeResults = async (
  context: ServerContext,
  results: SnapshotResult[],
): Promise<void> => {
  const batch = context.firestore.batch();
  for (const { snapshot, result, crmIds } of results) {
    const precondition = { lastUpdateTime: snapshot.updateTime };
    if (result === "delete") batch.delete(snapshot.ref, precondition);
    else batch.update(snapshot.ref, { ...crmIds, ...result }, precondition);
  }
  if (await tryConditionalWrite(batch.commit())) return;
  await Promise.all(results.map((result) => storeIfCurrent(context, result)));
};
