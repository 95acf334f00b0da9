import { describeObject, EXTERNAL_ID_FIELD, findObjectType, getFields } from "./objectSchema";
import { findRecord, type OrgState, type StoredRecord } from "./orgState";
import { createNotFoundError, SalesforceApiError } from "./SalesforceApiError";
import { createRow } from "./soql/projectRecords";
import type { ObjectType } from "./standardObjects";
import { deleteRecord, insertRecord, updateRecord, type Writer } from "./writeRecords";

/** `segments` is the decoded path after the API version. */
export type ApiRequest = {
  method: string;
  segments: string[];
  query: URLSearchParams;
  body: Record<string, unknown>;
};

export type ApiResponse = { status: number; body: unknown };

export type SaveResult = { id: string; success: true; errors: []; created?: boolean };

export const createSaveResult = (id: string): SaveResult => ({ id, success: true, errors: [] });

export const getObjectType = (org: OrgState, name: unknown): ObjectType => {
  const type = findObjectType(org, String(name));
  if (!type) throw createNotFoundError();
  return type;
};

export const assertExternalIdField = (org: OrgState, type: ObjectType, name: string): void => {
  if (getFields(org, type).get(name.toLowerCase())?.isUniqueExternalId) return;
  const message = `Provided external ID field does not exist or is not accessible: ${name}`;
  throw new SalesforceApiError("NOT_FOUND", message, { status: 404 });
};

const findByExternalId = (org: OrgState, type: ObjectType, key: unknown): StoredRecord | null => {
  const record = org.activitiesByExternalId.get(String(key).toLowerCase());
  return record?.type === type ? record : null;
};

/** `body` holds the external id. */
export const upsertRecord = (
  writer: Writer,
  type: ObjectType,
  body: Record<string, unknown>,
): SaveResult => {
  if (!body[EXTERNAL_ID_FIELD]) {
    throw new SalesforceApiError("MISSING_ARGUMENT", `${EXTERNAL_ID_FIELD} not specified`);
  }
  const record = findByExternalId(writer.org, type, body[EXTERNAL_ID_FIELD]);
  if (!record) return { ...createSaveResult(insertRecord(writer, type, body)), created: true };
  updateRecord(writer, record, body);
  return { ...createSaveResult(record.fields.Id), created: false };
};

export const retrieveRecord = (org: OrgState, record: StoredRecord, names?: string[]): unknown => {
  const fields = getFields(org, record.type);
  const row = createRow(record);
  for (const name of names ?? fields.keys()) {
    const field = fields.get(name.toLowerCase());
    if (!field) {
      const message = `No such column '${name}' on entity '${record.type}'.`;
      throw new SalesforceApiError("INVALID_FIELD", message);
    }
    row[field.name] = record.fields[field.name] ?? null;
  }
  return { ...row, Id: record.fields.Id };
};

const handleRecordRequest = (
  writer: Writer,
  record: StoredRecord,
  { method, query, body }: ApiRequest,
): ApiResponse => {
  if (method === "GET") {
    if (record.fields.IsDeleted) throw createNotFoundError();
    return {
      status: 200,
      body: retrieveRecord(writer.org, record, query.get("fields")?.split(",")),
    };
  }
  if (method === "PATCH") updateRecord(writer, record, body);
  else if (method === "DELETE") deleteRecord(writer, record);
  else {
    const message = `HTTP Method '${method}' not allowed.`;
    throw new SalesforceApiError("METHOD_NOT_ALLOWED", message, { status: 405 });
  }
  return { status: 204, body: null };
};

/** Serves `/sobjects/{type}`, and under it `describe`, `{id}` and `{field}/{value}`. */
export const handleSobjectRequest = (writer: Writer, request: ApiRequest): ApiResponse => {
  const { org } = writer;
  const { method, body } = request;
  const [, typeName, idOrField, key] = request.segments;
  const type = getObjectType(org, typeName);
  if (!idOrField) {
    if (method !== "POST") throw createNotFoundError();
    return { status: 201, body: createSaveResult(insertRecord(writer, type, body)) };
  }
  if (idOrField === "describe") return { status: 200, body: describeObject(org, type) };

  if (key) assertExternalIdField(org, type, idOrField);
  if (key && method === "PATCH") {
    if (EXTERNAL_ID_FIELD in body) {
      const message = `The ${EXTERNAL_ID_FIELD} field should not be specified in the sobject data.`;
      throw new SalesforceApiError("INVALID_FIELD", message);
    }
    const result = upsertRecord(writer, type, { ...body, [EXTERNAL_ID_FIELD]: key });
    return { status: result.created ? 201 : 200, body: result };
  }
  const record = key ? findByExternalId(org, type, key) : findRecord(org, idOrField);
  if (record?.type !== type) throw createNotFoundError();
  return handleRecordRequest(writer, record, request);
};
