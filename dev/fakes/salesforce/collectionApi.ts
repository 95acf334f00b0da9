import { findRecord, type OrgState, type StoredRecord } from "./orgState";
import { createNotFoundError, SalesforceApiError } from "./SalesforceApiError";
import {
  assertExternalIdField,
  createSaveResult,
  getObjectType,
  retrieveRecord,
  upsertRecord,
  type ApiRequest,
  type SaveResult,
} from "./sobjectApi";
import type { ObjectType } from "./standardObjects";
import {
  deleteRecord,
  insertRecord,
  rollBackWrites,
  updateRecord,
  type Writer,
} from "./writeRecords";

const MAX_RECORD_COUNT = 200;
const MAX_TYPE_CHUNK_COUNT = 10;
const ROLLED_BACK_ERROR = new SalesforceApiError(
  "ALL_OR_NONE_OPERATION_ROLLED_BACK",
  "Record rolled back because not all records were valid and the request was using AllOrNone header",
);

type InputRecord = Record<string, unknown> & { attributes?: { type?: string } };
type Save = (writer: Writer) => SaveResult;

const toFailure = ({ errorCode, message, fields }: SalesforceApiError): unknown => ({
  success: false,
  errors: [{ statusCode: errorCode, message, fields }],
});

const runSaves = (writer: Writer, saves: Save[], isAllOrNone: boolean): unknown[] => {
  if (saves.length > MAX_RECORD_COUNT) {
    const message = "record limit reached. cannot submit more than 200 records into this call";
    throw new SalesforceApiError("EXCEEDED_ID_LIMIT", message);
  }
  const collectionWriter: Writer = { ...writer, undoSteps: [] };
  const results = saves.map((save) => {
    try {
      return save(collectionWriter);
    } catch (error) {
      if (error instanceof SalesforceApiError) return error;
      throw error;
    }
  });
  const isRolledBack = isAllOrNone && results.some((result) => result instanceof Error);
  if (isRolledBack) rollBackWrites(collectionWriter);
  writer.undoSteps.push(...collectionWriter.undoSteps);
  return results.map((result) => {
    if (result instanceof SalesforceApiError) return toFailure(result);
    return isRolledBack ? toFailure(ROLLED_BACK_ERROR) : result;
  });
};

const getTargetRecord = (org: OrgState, id: unknown): StoredRecord => {
  if (!id) throw new SalesforceApiError("MISSING_ARGUMENT", "Id not specified in an update call");
  const record = findRecord(org, String(id));
  if (record) return record;
  throw new SalesforceApiError("INVALID_CROSS_REFERENCE_KEY", "invalid cross reference id");
};

const parseRecords = (org: OrgState, records: unknown): [ObjectType, InputRecord][] => {
  if (!Array.isArray(records)) {
    throw new SalesforceApiError("JSON_PARSER_ERROR", "Missing required field: records");
  }
  const entries = (records as InputRecord[]).map((record): [ObjectType, InputRecord] => [
    getObjectType(org, record.attributes?.type),
    record,
  ]);
  const chunkCount = entries.filter(([type], index) => type !== entries[index - 1]?.[0]).length;
  if (chunkCount > MAX_TYPE_CHUNK_COUNT) {
    const message = "Cannot have more than 10 chunks in a single operation.";
    throw new SalesforceApiError("INVALID_BATCH_REQUEST", message);
  }
  return entries;
};

const createUpdate =
  ({ Id, id, ...fields }: InputRecord): Save =>
  (writer) => {
    const record = getTargetRecord(writer.org, Id ?? id);
    updateRecord(writer, record, fields);
    return createSaveResult(record.fields.Id);
  };

const createDelete =
  (id: string): Save =>
  (writer) => {
    deleteRecord(writer, getTargetRecord(writer.org, id));
    return createSaveResult(id);
  };

const retrieveRecords = (org: OrgState, type: ObjectType, request: ApiRequest): unknown[] => {
  const getList = (name: string): string[] =>
    (request.body[name] as string[] | undefined) ?? request.query.get(name)?.split(",") ?? [];
  return getList("ids").map((id) => {
    const record = findRecord(org, id);
    const isFound = record?.type === type && !record.fields.IsDeleted;
    return isFound ? retrieveRecord(org, record, getList("fields")) : null;
  });
};

/** Serves `/composite/sobjects`. The status is 200 also when single records fail. */
export const handleCollectionRequest = (writer: Writer, request: ApiRequest): unknown[] => {
  const { org } = writer;
  const { method, query, body } = request;
  const [, , typeName, keyField] = request.segments;
  if (typeName && !keyField) return retrieveRecords(org, getObjectType(org, typeName), request);
  if (method === "DELETE") {
    const saves = (query.get("ids")?.split(",") ?? []).map(createDelete);
    return runSaves(writer, saves, query.get("allOrNone") === "true");
  }
  if (method !== "PATCH" && (method !== "POST" || keyField)) throw createNotFoundError();
  if (keyField) assertExternalIdField(org, getObjectType(org, typeName), keyField);

  const saves = parseRecords(org, body.records).map(([type, record]): Save => {
    if (keyField) return (saveWriter) => upsertRecord(saveWriter, type, record);
    if (method === "PATCH") return createUpdate(record);
    return (saveWriter) => createSaveResult(insertRecord(saveWriter, type, record));
  });
  return runSaves(writer, saves, body.allOrNone === true);
};
