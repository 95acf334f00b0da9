import type { SyncResult } from "@ringnote/domains/crmSync/syncResult";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { DocumentSnapshot, QueryDocumentSnapshot, WriteBatch } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import type { CrmIds } from "./writeInteractions";

export type SnapshotResult = {
  snapshot: QueryDocumentSnapshot<Interaction>;
  result: SyncResult;
  crmIds: CrmIds;
};

/** A newer revision stays due. It receives only the ids of what now exists in the CRM. */
const addWrite = (
  batch: WriteBatch,
  { snapshot, result, crmIds }: SnapshotResult,
  current: DocumentSnapshot | undefined,
): void => {
  if (!current?.exists) return;
  const precondition = { lastUpdateTime: current.updateTime };
  const isSameRevision =
    current.get("revision") === snapshot.get("revision") &&
    current.createTime?.isEqual(snapshot.createTime);

  if (!isSameRevision) {
    if (Object.keys(crmIds).length > 0) batch.update(snapshot.ref, crmIds, precondition);
  } else if (result === "delete") {
    batch.delete(snapshot.ref, precondition);
  } else {
    batch.update(snapshot.ref, { ...crmIds, ...result }, precondition);
  }
};

/**
 * Stores `results` in one commit, and reads the documents again when one has changed. Preconditions
 * hold no lock, so the members' saves never wait for a batch.
 */
export const storeResults = async (
  context: ServerContext,
  results: SnapshotResult[],
): Promise<void> => {
  let documents: DocumentSnapshot[] = results.map(({ snapshot }) => snapshot);
  while (true) {
    const batch = context.firestore.batch();
    results.forEach((result, index) => addWrite(batch, result, documents[index]));
    if (await tryConditionalWrite(batch.commit())) return;
    documents = await context.firestore.getAll(...documents.map(({ ref }) => ref));
  }
};
