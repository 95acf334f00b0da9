import { Query, Transaction } from "firebase-admin/firestore";
import { afterEach, beforeEach, expect } from "vitest";
import { findMissingIndex, type StructuredQuery } from "./findMissingIndex";

type SerializableQuery = { toProto: () => { structuredQuery: StructuredQuery } };

const missingIndexes = new Set<string>();

/** Tests send queries of their own, which production never serves. */
const checkQuery = (query: unknown) => {
  if (!(query instanceof Query) || !new Error().stack?.includes("/functions/features/")) return;
  const missingIndex = findMissingIndex(
    (query as unknown as SerializableQuery).toProto().structuredQuery,
  );
  if (missingIndex) missingIndexes.add(missingIndex);
};

const interceptMethod = <Target extends object>(
  target: Target,
  name: keyof Target,
  getQuery: (self: unknown, parameter: unknown) => unknown,
) => {
  const original = target[name] as (...parameters: unknown[]) => unknown;
  target[name] = function (this: unknown, ...parameters: unknown[]) {
    checkQuery(getQuery(this, parameters[0]));
    return original.apply(this, parameters);
  } as Target[keyof Target];
  return () => void (target[name] = original as Target[keyof Target]);
};

// The emulator serves any query, so each test checks its queries against firestore.indexes.json.
beforeEach(() => {
  const restorers = [
    interceptMethod(Query.prototype, "get", (query) => query),
    interceptMethod(Query.prototype, "stream", (query) => query),
    interceptMethod(Query.prototype, "count", (query) => query),
    interceptMethod(Transaction.prototype, "get", (_transaction, query) => query),
  ];
  return () => restorers.forEach((restore) => restore());
});

afterEach(() => {
  const indexes = [...missingIndexes];
  missingIndexes.clear();
  expect(indexes, "indexes that firestore.indexes.json lacks").toEqual([]);
});
