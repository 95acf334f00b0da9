import { sum } from "es-toolkit";
import { Firestore, Query, WriteBatch } from "firebase-admin/firestore";
import { vi } from "vitest";

const WRITE_METHODS = ["create", "set", "update", "delete"] as const;

/** Returns the billed writes of `work`, and its reads outside transactions. An empty query costs one. */
export const countReadsAndWrites = async (work: () => Promise<unknown>) => {
  const documentReads = vi.spyOn(Firestore.prototype, "getAll");
  const queries = vi.spyOn(Query.prototype, "get");
  const writes = WRITE_METHODS.map((method) => vi.spyOn(WriteBatch.prototype, method));
  try {
    await work();
    const queryResults = await Promise.all(queries.mock.results.map(({ value }) => value));
    return {
      readCount: sum([
        ...documentReads.mock.calls.map((references) => references.length),
        ...queryResults.map(({ size }) => Math.max(size, 1)),
      ]),
      writeCount: sum(writes.map(({ mock }) => mock.calls.length)),
    };
  } finally {
    [documentReads, queries, ...writes].forEach((spy) => spy.mockRestore());
  }
};

export const countFirestoreOperations = async (work: () => Promise<unknown>): Promise<number> => {
  const { readCount, writeCount } = await countReadsAndWrites(work);
  return readCount + writeCount;
};
