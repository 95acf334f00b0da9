import { createHash } from "node:crypto";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import { writeInBatches } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import {
  defineWorkspaceCollection,
  getOpportunityCollection,
  readDocument,
  readDocuments,
} from "../../core/documents";

/** By opportunity id. */
type Hashes = Record<string, string>;

const HASH_LENGTH = 8;
/** Keeps the hashes under Firestore's limit of 1 MiB a document. */
const MAX_HASH_COUNT = 30_000;

/** Its one document holds JSON of `Hashes`, which a refresh reads in place of every snapshot. */
export const getSnapshotHashCollection = defineWorkspaceCollection<{ json: string }>(
  "opportunityHashes",
);

const hashSnapshot = ({ fetchedAt, ...fields }: OpportunitySnapshot): string =>
  createHash("sha256")
    .update(JSON.stringify(fields, Object.keys(fields).sort()))
    .digest("base64")
    .slice(0, HASH_LENGTH);

const hashSnapshots = (snapshots: OpportunitySnapshot[]): Hashes =>
  Object.fromEntries(snapshots.map((snapshot) => [snapshot.id, hashSnapshot(snapshot)]));

/** Writes the snapshots that changed, and deletes those of closed or deleted opportunities. */
export const storeSnapshots = async (
  context: ServerContext,
  workspaceId: string,
  snapshots: OpportunitySnapshot[],
): Promise<void> => {
  const collection = getOpportunityCollection(context, workspaceId);
  const hashReference = getSnapshotHashCollection(context, workspaceId).doc("all");
  const stored = await readDocument(hashReference);
  const storedHashes: Hashes = stored
    ? JSON.parse(stored.json)
    : hashSnapshots(await readDocuments(collection));
  const hashes = hashSnapshots(snapshots);
  const changed = snapshots.filter(({ id }) => hashes[id] !== storedHashes[id]);
  const closedIds = Object.keys(storedHashes).filter((id) => !(id in hashes));
  if (stored && changed.length === 0 && closedIds.length === 0) return;

  // After an interrupted run the hashes are absent, and the next run reads the snapshots.
  await hashReference.delete();
  await writeInBatches(context, changed, (batch, item) => batch.set(collection.doc(item.id), item));
  await writeInBatches(context, closedIds, (batch, id) => batch.delete(collection.doc(id)));
  if (snapshots.length <= MAX_HASH_COUNT) await hashReference.set({ json: JSON.stringify(hashes) });
};
