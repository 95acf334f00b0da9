import { isDeepStrictEqual } from "node:util";
import indexFile from "../../../firestore.indexes.json" with { type: "json" };

type FieldReference = { field: { fieldPath: string } };

type Filter = {
  compositeFilter?: { filters: Filter[] };
  fieldFilter?: FieldReference & { op: string };
  unaryFilter?: FieldReference & { op: string };
};

/** A query in Firestore's wire format, which the Admin SDK and the app's SDK share. */
export type StructuredQuery = {
  from: { collectionId: string; allDescendants?: boolean }[];
  where?: Filter;
  orderBy?: (FieldReference & { direction: string })[];
};

type IndexField = { fieldPath: string; order?: string; arrayConfig?: string };

export type IndexConfiguration = {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { queryScope: string; order?: string; arrayConfig?: string }[];
  }[];
};

const EQUALITY_OPERATORS = ["EQUAL", "IN", "IS_NULL"];
const ARRAY_OPERATORS = ["ARRAY_CONTAINS", "ARRAY_CONTAINS_ANY"];
const AUTOMATIC_INDEXES = [
  { order: "ASCENDING" },
  { order: "DESCENDING" },
  { arrayConfig: "CONTAINS" },
].map((mode) => ({
  ...mode,
  queryScope: "COLLECTION",
}));

const listConditions = (filter: Filter | undefined): { fieldPath: string; op: string }[] => {
  if (filter?.compositeFilter) return filter.compositeFilter.filters.flatMap(listConditions);
  const condition = filter?.fieldFilter ?? filter?.unaryFilter;
  return condition ? [{ fieldPath: condition.field.fieldPath, op: condition.op }] : [];
};

/** Returns the fields that an index must start with, in any order, and then end with, in order. */
const getRequiredFields = ({ where, orderBy = [] }: StructuredQuery) => {
  const sortFields: IndexField[] = orderBy.map(({ field, direction }) => ({
    fieldPath: field.fieldPath,
    order: direction,
  }));
  const filterFields: IndexField[] = [];
  for (const { fieldPath, op } of listConditions(where)) {
    if (sortFields.some((field) => field.fieldPath === fieldPath)) continue;
    if (ARRAY_OPERATORS.includes(op)) filterFields.push({ fieldPath, arrayConfig: "CONTAINS" });
    else if (EQUALITY_OPERATORS.includes(op)) filterFields.push({ fieldPath, order: "ASCENDING" });
    else sortFields.push({ fieldPath, order: "ASCENDING" });
  }
  const isStored = ({ fieldPath }: IndexField) => fieldPath !== "__name__";
  return { filterFields: filterFields.filter(isStored), sortFields: sortFields.filter(isStored) };
};

/** Returns the index that production would ask for to serve `query`, or null if it is served. */
export const findMissingIndex = (
  query: StructuredQuery,
  configuration: IndexConfiguration = indexFile,
) => {
  const { collectionId: collectionGroup, allDescendants } = query.from[0]!;
  const queryScope = allDescendants ? "COLLECTION_GROUP" : "COLLECTION";
  const { filterFields, sortFields } = getRequiredFields(query);
  const fields = [...filterFields, ...sortFields];
  if (fields.length === 0) return null;

  const singleFieldIndexes = fields.flatMap(({ fieldPath }) => {
    const override = configuration.fieldOverrides.find(
      (item) =>
        item.collectionGroup === collectionGroup &&
        `${fieldPath}.`.startsWith(`${item.fieldPath}.`),
    );
    return (override?.indexes ?? AUTOMATIC_INDEXES).map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    }));
  });

  // Firestore merges indexes that end with the query's order and start with some of its filters.
  const isFilterField = (field: IndexField) =>
    filterFields.some(
      ({ fieldPath, arrayConfig }) =>
        fieldPath === field.fieldPath && arrayConfig === field.arrayConfig,
    );
  const usablePrefixes = [...configuration.indexes, ...singleFieldIndexes]
    .filter((index) => index.collectionGroup === collectionGroup && index.queryScope === queryScope)
    .flatMap((index) => {
      const prefixLength = Math.max(index.fields.length - sortFields.length, 0);
      const prefix: IndexField[] = index.fields.slice(0, prefixLength);
      return isDeepStrictEqual(index.fields.slice(prefixLength), sortFields) &&
        prefix.every(isFilterField)
        ? [prefix]
        : [];
    });
  const servedPaths = usablePrefixes.flat().map(({ fieldPath }) => fieldPath);
  const isServed =
    usablePrefixes.length > 0 &&
    filterFields.every(({ fieldPath }) => servedPaths.includes(fieldPath));
  return isServed ? null : JSON.stringify({ collectionGroup, queryScope, fields });
};
