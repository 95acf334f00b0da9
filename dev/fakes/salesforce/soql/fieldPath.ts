import type { FieldValue } from "../fieldDefinitions";
import { getFields, type NamedField } from "../objectSchema";
import { findRecord, type OrgState, type StoredRecord } from "../orgState";
import { SalesforceApiError } from "../SalesforceApiError";
import type { ObjectType } from "../standardObjects";

/** A field of the queried object or, as in `Account.Name`, of a parent. */
export type FieldPath = { references: NamedField[]; field: NamedField };

const getField = (org: OrgState, type: ObjectType, name: string): NamedField => {
  const field = getFields(org, type).get(name.toLowerCase());
  if (field && !org.options.hiddenFields.includes(`${type}.${field.name}`)) return field;
  throw new SalesforceApiError("INVALID_FIELD", `No such column '${name}' on entity '${type}'.`);
};

export const resolveFieldPath = (org: OrgState, type: ObjectType, path: string): FieldPath => {
  const [name = "", ...remainingNames] = path.split(".");
  if (remainingNames.length === 0) return { references: [], field: getField(org, type, name) };
  const reference = getField(org, type, `${name}Id`);
  const parentType = reference.referenceTo?.[0] as ObjectType;
  const { references, field } = resolveFieldPath(org, parentType, remainingNames.join("."));
  return { references: [reference, ...references], field };
};

export const readFieldPath = (org: OrgState, record: StoredRecord, path: FieldPath): FieldValue =>
  path.references.reduce<StoredRecord | undefined>(
    (child, reference) => findRecord(org, child?.fields[reference.name]),
    record,
  )?.fields[path.field.name] ?? null;
