import type { FieldType, Subquery } from "@jetstreamapp/soql-parser-js";
import { findRecord, type OrgState, type StoredRecord } from "../orgState";
import { SalesforceApiError } from "../SalesforceApiError";
import type { ObjectType } from "../standardObjects";
import { resolveFieldPath, type FieldPath } from "./fieldPath";
import { createMalformedQueryError } from "./literals";
import { listQueryableRecords } from "./queryableRecords";
import { compileSelection } from "./selectRecords";

export const DATA_API_PATH = "/services/data/v66.0";

type Row = Record<string, unknown>;
type Projector = (record: StoredRecord, row: Row) => void;

const CHILD_RELATIONSHIPS: Record<string, { type: ObjectType; referenceField: string }> = {
  "Opportunity.OpportunityContactRoles": {
    type: "OpportunityContactRole",
    referenceField: "OpportunityId",
  },
  "Task.TaskRelations": { type: "TaskRelation", referenceField: "TaskId" },
  "Event.EventRelations": { type: "EventRelation", referenceField: "EventId" },
  "Lead.Tasks": { type: "Task", referenceField: "WhoId" },
  "Lead.Events": { type: "Event", referenceField: "WhoId" },
  "Opportunity.Tasks": { type: "Task", referenceField: "WhatId" },
  "Opportunity.Events": { type: "Event", referenceField: "WhatId" },
};

export const createRow = ({ type, fields }: StoredRecord): Row => ({
  attributes: { type, url: `${DATA_API_PATH}/sobjects/${type}/${fields.Id}` },
});

const projectPath = (org: OrgState, path: FieldPath, record: StoredRecord, row: Row): void => {
  const [reference, ...references] = path.references;
  if (!reference) {
    row[path.field.name] = record.fields[path.field.name] ?? null;
    return;
  }
  const relationshipName = reference.name.replace(/Id$/, "");
  const parent = findRecord(org, record.fields[reference.name]);
  row[relationshipName] ??= parent ? createRow(parent) : null;
  if (parent) projectPath(org, { ...path, references }, parent, row[relationshipName] as Row);
};

const compileSubquery = (org: OrgState, parentType: ObjectType, subquery: Subquery): Projector => {
  const { relationshipName } = subquery;
  const relationship = CHILD_RELATIONSHIPS[`${parentType}.${relationshipName}`];
  if (!relationship) {
    const message = `Didn't understand relationship '${relationshipName}' in FROM part of query call.`;
    throw new SalesforceApiError("INVALID_TYPE", message);
  }
  const childrenByParentId = new Map<unknown, StoredRecord[]>();
  for (const child of listQueryableRecords(org, relationship.type)) {
    const parentId = child.fields[relationship.referenceField];
    childrenByParentId.set(parentId, [...(childrenByParentId.get(parentId) ?? []), child]);
  }
  const selectChildren = compileSelection(org, relationship.type, subquery);
  const projectChild = compileProjection(org, relationship.type, subquery.fields);
  return (record, row) => {
    const records = selectChildren(childrenByParentId.get(record.fields.Id) ?? []).map(
      projectChild,
    );
    row[relationshipName] =
      records.length > 0 ? { totalSize: records.length, done: true, records } : null;
  };
};

const compileField = (org: OrgState, type: ObjectType, field: FieldType): Projector => {
  if (field.type === "FieldSubquery") return compileSubquery(org, type, field.subquery);
  if (field.type !== "Field" && field.type !== "FieldRelationship") {
    throw createMalformedQueryError(`The fake does not implement ${field.type} in SELECT`);
  }
  const names = [...("relationships" in field ? field.relationships : []), field.field];
  const path = resolveFieldPath(org, type, names.join("."));
  return (record, row) => projectPath(org, path, record, row);
};

/** Returns a function that gives the response row of a record for a SELECT clause. */
export const compileProjection = (
  org: OrgState,
  type: ObjectType,
  fields: FieldType[] = [],
): ((record: StoredRecord) => Row) => {
  if (new Set(fields.map((field) => JSON.stringify(field))).size < fields.length) {
    throw new SalesforceApiError("INVALID_FIELD", "duplicate field selected");
  }
  const projectors = fields.map((field) => compileField(org, type, field));
  return (record) => {
    const row = createRow(record);
    for (const project of projectors) project(record, row);
    return row;
  };
};
