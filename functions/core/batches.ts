import type { Query, WriteBatch } from "firebase-admin/firestore";
import type { ServerContext } from "./context";

const BATCH_SIZE = 400;

/** The most values that a Firestore `in` or `array-contains-any` filter accepts. */
export const MAX_FILTER_VALUE_COUNT = 30;

export const splitIntoChunks = <Item>(items: readonly Item[], chunkSize: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** Calls `addWrite` for each of `items` and commits the writes in sequential batches. */
export const writeInBatches = async <Item>(
  context: ServerContext,
  items: readonly Item[],
  addWrite: (batch: WriteBatch, item: Item) => void,
): Promise<void> => {
  for (const chunk of splitIntoChunks(items, BATCH_SIZE)) {
    const batch = context.firestore.batch();
    chunk.forEach((item) => addWrite(batch, item));
    await batch.commit();
  }
};

/** Deletes every document that `query` selects. A repeated call resumes an interrupted one. */
export const deleteDocuments = async <Document>(
  context: ServerContext,
  query: Query<Document>,
): Promise<void> => {
  for (;;) {
    const { docs } = await query.select().limit(BATCH_SIZE).get();
    await writeInBatches(context, docs, (batch, snapshot) => batch.delete(snapshot.ref));
    if (docs.length < BATCH_SIZE) return;
  }
};
