import { addActivityToIndexes, removeActivityFromIndexes } from "./activities";
import { formatDateTime } from "./formatDateTime";
import { getFields, isActivityType } from "./objectSchema";
import type { OrgState, RecordFields, SalesforceRecord, StoredRecord } from "./orgState";
import { parseFields } from "./parseFields";
import { assertNoDuplicate, assertRecordIsValid, deriveFields } from "./recordRules";
import { SalesforceApiError } from "./SalesforceApiError";
import { createSalesforceId } from "./salesforceId";
import { STANDARD_OBJECTS, type ObjectType } from "./standardObjects";

/** Who writes, and with which request headers. */
export type Writer = {
  org: OrgState;
  userId: string;
  /** True for a control of the fake. */
  isSystem: boolean;
  allowsDuplicate: boolean;
  runsAssignmentRules: boolean;
  /** Receives a function that reverts each write, for `allOrNone`. */
  undoSteps: (() => void)[];
};

export const createSystemWriter = (org: OrgState): Writer => ({
  org,
  userId: org.adminUserId,
  isSystem: true,
  allowsDuplicate: true,
  runsAssignmentRules: false,
  undoSteps: [],
});

const replaceFields = (org: OrgState, record: StoredRecord, fields: SalesforceRecord): void => {
  const isActivity = isActivityType(record.type);
  if (isActivity && !record.fields.IsDeleted) removeActivityFromIndexes(org, record);
  record.fields = fields;
  if (isActivity && !fields.IsDeleted) addActivityToIndexes(org, record);
};

const assertWritable = (writer: Writer, type: ObjectType, fields: RecordFields = {}): void => {
  if (writer.isSystem) return;
  if (!STANDARD_OBJECTS[type].isWritable) {
    const message = `entity type cannot be written: ${type}`;
    throw new SalesforceApiError("CANNOT_INSERT_UPDATE_ACTIVATE_ENTITY", message);
  }
  if (fields.IsDeleted) {
    throw new SalesforceApiError("ENTITY_IS_DELETED", "entity is deleted", { status: 404 });
  }
  if (fields.IsConverted) {
    throw new SalesforceApiError("CANNOT_UPDATE_CONVERTED_LEAD", "cannot reference converted lead");
  }
};

const applyChanges = (
  { org, isSystem }: Writer,
  { type, fields }: StoredRecord,
  changes: RecordFields,
): StoredRecord => {
  const now = formatDateTime(org.getTime());
  const record = {
    type,
    fields: { ...fields, LastModifiedDate: now, SystemModstamp: now, ...changes, Id: fields.Id },
  };
  Object.assign(record.fields, deriveFields(org, record, changes));
  assertRecordIsValid(org, record, isSystem);
  return record;
};

const getInitialFields = ({ org, userId }: Writer, type: ObjectType): SalesforceRecord => {
  const definitions = getFields(org, type);
  const { keyPrefix } = STANDARD_OBJECTS[type];
  const fields: SalesforceRecord = {
    Id: createSalesforceId(keyPrefix, org.orgNumber, org.recordsById.size + 1),
    CreatedDate: formatDateTime(org.getTime()),
    CreatedById: userId,
    ...(definitions.has("ownerid") && { OwnerId: userId }),
  };
  for (const { name, defaultValue } of definitions.values()) {
    if (defaultValue !== undefined) fields[name] = defaultValue;
  }
  return fields;
};

export const insertRecord = (
  writer: Writer,
  type: ObjectType,
  body: Record<string, unknown>,
): string => {
  const { org } = writer;
  assertWritable(writer, type);
  const changes = parseFields(org, type, body, writer.isSystem ? "system" : "create");
  if (type === "Lead" && writer.runsAssignmentRules && org.options.leadAssigneeId) {
    changes.OwnerId = org.options.leadAssigneeId;
  }
  const record = applyChanges(writer, { type, fields: getInitialFields(writer, type) }, changes);
  if (!writer.isSystem) assertNoDuplicate(org, record, writer.allowsDuplicate);

  const records = org.recordsByType.get(type) ?? [];
  records.push(record);
  org.recordsByType.set(type, records);
  org.recordsById.set(record.fields.Id, record);
  if (isActivityType(type)) addActivityToIndexes(org, record);
  writer.undoSteps.push(() => {
    replaceFields(org, record, { ...record.fields, IsDeleted: true });
    records.pop();
    org.recordsById.delete(record.fields.Id);
  });
  return record.fields.Id;
};

const storeFields = (writer: Writer, record: StoredRecord, fields: SalesforceRecord): void => {
  const previousFields = record.fields;
  replaceFields(writer.org, record, fields);
  writer.undoSteps.push(() => replaceFields(writer.org, record, previousFields));
};

export const updateRecord = (
  writer: Writer,
  record: StoredRecord,
  body: Record<string, unknown>,
): void => {
  assertWritable(writer, record.type, record.fields);
  const changes = parseFields(writer.org, record.type, body, writer.isSystem ? "system" : "update");
  storeFields(writer, record, applyChanges(writer, record, changes).fields);
};

export const deleteRecord = (writer: Writer, record: StoredRecord): void => {
  assertWritable(writer, record.type, record.fields);
  const SystemModstamp = formatDateTime(writer.org.getTime());
  storeFields(writer, record, { ...record.fields, IsDeleted: true, SystemModstamp });
};

export const rollBackWrites = (writer: Writer): void => {
  for (const undo of writer.undoSteps.splice(0).reverse()) undo();
};
