import { chunk, uniqBy } from "es-toolkit";
import type { Query, WriteBatch } from "firebase-admin/firestore";
import type { ServerContext } from "./context";
import { readDocuments } from "./documents";

const BATCH_SIZE = 400;

/** The most values that a Firestore `in` or `array-contains-any` filter accepts. */
export const MAX_FILTER_VALUE_COUNT = 30;

/** Calls `addWrite` for each of `items` and commits the writes in sequential batches. */
export const writeInBatches = async <Item>(
  context: ServerContext,
  items: readonly Item[],
  addWrite: (batch: WriteBatch, item: Item) => void,
): Promise<void> => {
  for (const batchItems of chunk(items, BATCH_SIZE)) {
    const batch = context.firestore.batch();
    batchItems.forEach((item) => addWrite(batch, item));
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

/** Returns the distinct documents for which `field` is, or contains, one of `values`. */
export const readByValues = async <Document extends { id: string }>(
  query: Query<Document>,
  field: keyof Document & string,
  operator: "in" | "array-contains-any",
  values: string[],
): Promise<Document[]> => {
  const valueLists = chunk([...new Set(values)], MAX_FILTER_VALUE_COUNT);
  const results = await Promise.all(
    valueLists.map((valueList) => readDocuments(query.where(field, operator, valueList))),
  );
  return uniqBy(results.flat(), ({ id }) => id);
};
