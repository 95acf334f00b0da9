import { randomUUID } from "node:crypto";
import { parseQuery, type Query } from "@jetstreamapp/soql-parser-js";
import { listAllRecords, listLiveRecords, type OrgState } from "../orgState";
import { SalesforceApiError } from "../SalesforceApiError";
import { createMalformedQueryError } from "./literals";
import { compileProjection, DATA_API_PATH } from "./projectRecords";
import { compileSelection, getQueriedType } from "./selectRecords";
import { queryUserRecordAccess } from "./userRecordAccess";

const MAX_STATEMENT_LENGTH = 100_000;
const MAX_CURSOR_COUNT = 50;

type QueryPage = { totalSize: number; done: boolean; nextRecordsUrl?: string; records: unknown[] };

const parseStatement = (statement: string): Query => {
  if (statement.length > MAX_STATEMENT_LENGTH) {
    throw createMalformedQueryError("SOQL statements can not be longer than 100000 characters");
  }
  try {
    return parseQuery(statement);
  } catch (error) {
    throw createMalformedQueryError(String(error));
  }
};

const getPage = (org: OrgState, cursorId: string, rows: unknown[], offset: number): QueryPage => {
  const end = offset + org.options.queryPageSize;
  const page = { totalSize: rows.length, records: rows.slice(offset, end) };
  if (end >= rows.length) return { ...page, done: true };
  org.queryCursors.set(cursorId, rows);
  const [oldestCursorId = ""] = org.queryCursors.keys();
  if (org.queryCursors.size > MAX_CURSOR_COUNT) org.queryCursors.delete(oldestCursorId);
  return { ...page, done: false, nextRecordsUrl: `${DATA_API_PATH}/query/${cursorId}-${end}` };
};

/** Returns the first page. `includesDeleted` is the difference of `queryAll` from `query`. */
export const runQuery = (org: OrgState, statement: string, includesDeleted: boolean): QueryPage => {
  const query = parseStatement(statement);
  const cursorId = randomUUID().replaceAll("-", "");
  if (query.sObject === "UserRecordAccess") {
    return getPage(org, cursorId, queryUserRecordAccess(org, query), 0);
  }
  const type = getQueriedType(org, query);
  const listRecords = includesDeleted ? listAllRecords : listLiveRecords;
  const records = compileSelection(org, type, query)(listRecords(org, type));
  if (/^\s*SELECT\s+COUNT\(\)\s+FROM/i.test(statement)) {
    return { totalSize: records.length, done: true, records: [] };
  }
  return getPage(org, cursorId, records.map(compileProjection(org, type, query.fields)), 0);
};

export const readNextPage = (org: OrgState, locator: string): QueryPage => {
  const [cursorId = "", offset] = locator.split("-");
  const rows = org.queryCursors.get(cursorId);
  if (!rows) throw new SalesforceApiError("INVALID_QUERY_LOCATOR", "invalid query locator");
  return getPage(org, cursorId, rows, Number(offset));
};
