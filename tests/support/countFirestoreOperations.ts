import { Firestore, Query, WriteBatch } from "firebase-admin/firestore";
import { vi } from "vitest";

const WRITE_METHODS = ["create", "set", "update", "delete"] as const;

/** Returns the billed reads and writes of `work` outside transactions. An empty query costs one. */
export const countFirestoreOperations = async (work: () => Promise<unknown>): Promise<number> => {
  const documentReads = vi.spyOn(Firestore.prototype, "getAll");
  const queries = vi.spyOn(Query.prototype, "get");
  const writes = WRITE_METHODS.map((method) => vi.spyOn(WriteBatch.prototype, method));
  try {
    await work();
    const queryResults = await Promise.all(queries.mock.results.map(({ value }) => value));
    return [
      ...documentReads.mock.calls.map((references) => references.length),
      ...queryResults.map(({ size }) => Math.max(size, 1)),
      ...writes.map(({ mock }) => mock.calls.length),
    ].reduce((total, count) => total + count, 0);
  } finally {
    [documentReads, queries, ...writes].forEach((spy) => spy.mockRestore());
  }
};
