import { expect, test } from "vitest";
import {
  findMissingIndex,
  type IndexConfiguration,
  type StructuredQuery,
} from "../support/indexes/findMissingIndex";

const CONFIGURATION: IndexConfiguration = {
  indexes: [
    {
      collectionGroup: "items",
      queryScope: "COLLECTION",
      fields: [
        { fieldPath: "owner", order: "ASCENDING" },
        { fieldPath: "time", order: "DESCENDING" },
      ],
    },
  ],
  fieldOverrides: [{ collectionGroup: "items", fieldPath: "body", indexes: [] }],
};

const buildQuery = (
  filters: Record<string, string>,
  direction?: string,
  allDescendants = false,
): StructuredQuery => ({
  from: [{ collectionId: "items", allDescendants }],
  where: {
    compositeFilter: {
      filters: Object.entries(filters).map(([fieldPath, op]) => ({
        fieldFilter: { field: { fieldPath }, op },
      })),
    },
  },
  orderBy: direction ? [{ field: { fieldPath: "time" }, direction }] : [],
});

test.for([
  ["two equality filters", buildQuery({ owner: "EQUAL", kind: "IN" })],
  ["a range on the sort field", buildQuery({ time: "LESS_THAN" }, "DESCENDING")],
  ["a listed composite index", buildQuery({ owner: "EQUAL" }, "DESCENDING")],
] as const)("the index check accepts %s", ([_title, query]) => {
  expect(findMissingIndex(query, CONFIGURATION)).toBeNull();
});

test.for([
  ["the opposite sort direction", buildQuery({ owner: "EQUAL" }, "ASCENDING")],
  ["a further equality filter", buildQuery({ owner: "EQUAL", kind: "EQUAL" }, "DESCENDING")],
  ["an equality and a range on different fields", buildQuery({ kind: "EQUAL", time: "LESS_THAN" })],
  ["a collection group without its own index", buildQuery({ owner: "EQUAL" }, undefined, true)],
  ["a field that is exempt from indexing", buildQuery({ body: "EQUAL" })],
] as const)("the index check refuses %s", ([_title, query]) => {
  expect(findMissingIndex(query, CONFIGURATION)).not.toBeNull();
});
