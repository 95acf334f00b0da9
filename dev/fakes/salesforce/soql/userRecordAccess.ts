import type { Query } from "@jetstreamapp/soql-parser-js";
import { canReadRecord, type OrgState } from "../orgState";
import { flattenWhere } from "./compileWhere";
import { createMalformedQueryError, parseLiteral } from "./literals";

const MAX_RECORD_ID_COUNT = 200;

/** `UserRecordAccess` accepts only a few query forms; the fake serves the one that filters. */
export const queryUserRecordAccess = (org: OrgState, query: Query): unknown[] => {
  const tokens = query.where ? flattenWhere(query.where) : [];
  const conditions = tokens.filter((token) => typeof token === "object");
  const getLiterals = (name: string): string[] =>
    [conditions.find(({ field }) => field === name)?.value ?? []].flat();
  const getIds = (name: string): string[] =>
    getLiterals(name).map((literal) => String(parseLiteral({ name, type: "id" }, literal)));

  const [userId, ...otherUserIds] = getIds("UserId");
  const recordIds = getIds("RecordId");
  const selectsOnlyRecordId =
    query.fields?.length === 1 &&
    query.fields.every((field) => field.type === "Field" && field.field === "RecordId");
  const filtersOnReadAccess = /^true$/i.test(getLiterals("HasReadAccess").join());
  if (!userId || otherUserIds.length > 0 || recordIds.length === 0 || tokens.includes("OR")) {
    throw createMalformedQueryError("Where clauses must contain one UserId and the RecordId");
  }
  if (!selectsOnlyRecordId || !filtersOnReadAccess) {
    throw createMalformedQueryError("Can select only RecordId with a filter on HasReadAccess");
  }
  if (recordIds.length > MAX_RECORD_ID_COUNT) {
    throw createMalformedQueryError("Can not query more than 200 record ids");
  }
  return recordIds
    .filter((recordId) => canReadRecord(org, userId, recordId))
    .map((RecordId) => ({ attributes: { type: "UserRecordAccess" }, RecordId }));
};
