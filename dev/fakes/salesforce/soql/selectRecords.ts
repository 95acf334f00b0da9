import type { OrderByFieldClause, Query, QueryBase } from "@jetstreamapp/soql-parser-js";
import type { FieldValue } from "../fieldDefinitions";
import { findObjectType } from "../objectSchema";
import { type OrgState, type StoredRecord } from "../orgState";
import { SalesforceApiError } from "../SalesforceApiError";
import type { ObjectType } from "../standardObjects";
import { compileWhere } from "./compileWhere";
import { readFieldPath, resolveFieldPath } from "./fieldPath";
import { createMalformedQueryError, toComparable } from "./literals";
import { listQueryableRecords } from "./queryableRecords";

type Comparator = (first: StoredRecord, second: StoredRecord) => number;

export const getQueriedType = (org: OrgState, { sObject = "" }: Query): ObjectType => {
  const type = findObjectType(org, sObject);
  if (type) return type;
  throw new SalesforceApiError("INVALID_TYPE", `sObject type '${sObject}' is not supported.`);
};

const compileOrder = (org: OrgState, type: ObjectType, clause: OrderByFieldClause): Comparator => {
  const path = resolveFieldPath(org, type, clause.field);
  const direction = clause.order === "DESC" ? -1 : 1;
  const nullRank = clause.nulls === "LAST" ? 1 : -1;
  return (first, second) => {
    const firstValue = toComparable(path.field, readFieldPath(org, first, path));
    const secondValue = toComparable(path.field, readFieldPath(org, second, path));
    if (firstValue === secondValue) return 0;
    if (firstValue === null) return nullRank;
    if (secondValue === null) return -nullRank;
    return firstValue < secondValue ? -direction : direction;
  };
};

const selectValues = (org: OrgState, query: Query): FieldValue[] => {
  const type = getQueriedType(org, query);
  const [selected, ...others] = query.fields ?? [];
  if (selected?.type !== "Field" || others.length > 0) {
    throw createMalformedQueryError("The inner select must name one id or reference field");
  }
  const path = resolveFieldPath(org, type, selected.field);
  const records = compileSelection(org, type, query)(listQueryableRecords(org, type));
  return records.map((record) => readFieldPath(org, record, path));
};

/** Returns a function that applies the WHERE, ORDER BY, OFFSET and LIMIT clauses of `query`. */
export const compileSelection = (
  org: OrgState,
  type: ObjectType,
  query: QueryBase,
): ((records: StoredRecord[]) => StoredRecord[]) => {
  if (query.groupBy) throw createMalformedQueryError("The fake does not implement GROUP BY");
  const scope = { org, type, selectValues: (inner: Query) => selectValues(org, inner) };
  const isSelected = compileWhere(scope, query.where);
  const comparators = [query.orderBy ?? []]
    .flat()
    .map((clause) => compileOrder(org, type, clause as OrderByFieldClause));
  const { offset = 0, limit = Infinity } = query;
  return (records) =>
    records
      .filter(isSelected)
      .sort((first, second) =>
        comparators.reduce((order, compare) => order || compare(first, second), 0),
      )
      .slice(offset, offset + limit);
};
