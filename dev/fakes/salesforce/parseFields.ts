import type { FieldValue } from "./fieldDefinitions";
import { formatDateTime } from "./formatDateTime";
import { getFields, type NamedField } from "./objectSchema";
import { findRecord, type OrgState, type RecordFields } from "./orgState";
import { SalesforceApiError } from "./SalesforceApiError";
import { isSalesforceId } from "./salesforceId";
import type { ObjectType } from "./standardObjects";

/** `system` is a control of the fake, which may also set read-only fields. */
export type WriteMode = "create" | "update" | "system";

const createFieldError = (field: NamedField, code: string, message: string): SalesforceApiError =>
  new SalesforceApiError(code, message, { fields: [field.name] });

const createTypeError = (field: NamedField, value: unknown): SalesforceApiError =>
  new SalesforceApiError(
    "JSON_PARSER_ERROR",
    `Cannot deserialize instance of ${field.type} from value ${String(value)} for ${field.name}`,
  );

const parseReference = (org: OrgState, field: NamedField, value: unknown): string => {
  const message = `${field.name}: id value of incorrect type: ${String(value)}`;
  if (typeof value !== "string" || !isSalesforceId(value)) {
    throw createFieldError(field, "MALFORMED_ID", message);
  }
  const target = findRecord(org, value);
  if (!target) {
    throw new SalesforceApiError(
      "INSUFFICIENT_ACCESS_ON_CROSS_REFERENCE_ENTITY",
      `insufficient access rights on cross-reference id: ${value}`,
    );
  }
  if (!field.referenceTo?.includes(target.type)) {
    throw createFieldError(field, "FIELD_INTEGRITY_EXCEPTION", message);
  }
  if (target.fields.IsDeleted)
    throw new SalesforceApiError("ENTITY_IS_DELETED", "entity is deleted");
  if (target.fields.IsConverted) {
    throw new SalesforceApiError("CANNOT_UPDATE_CONVERTED_LEAD", "cannot reference converted lead");
  }
  if (target.fields.IsActive === false) {
    throw new SalesforceApiError(
      "INACTIVE_OWNER_OR_USER",
      `operation performed with inactive user [${value}] as owner`,
    );
  }
  return target.fields.Id;
};

const parseText = (field: NamedField, value: unknown): string | null => {
  if (typeof value === "object") throw createTypeError(field, value);
  const text = String(value).trim();
  if (text === "") return null;
  if (text.length > (field.length ?? Infinity)) {
    const message = `${field.name}: data value too large: ${text} (max length=${field.length})`;
    throw createFieldError(field, "STRING_TOO_LONG", message);
  }
  if (field.restrictedValues?.includes(text) === false) {
    const message = `${field.name}: bad value for restricted picklist field: ${text}`;
    throw createFieldError(field, "INVALID_OR_NULL_FOR_RESTRICTED_PICKLIST", message);
  }
  if (field.type !== "email") return text;
  if (!/^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text)) {
    throw createFieldError(field, "INVALID_EMAIL_ADDRESS", `Email: invalid email address: ${text}`);
  }
  return text.toLowerCase();
};

const isDateText = (value: unknown, pattern: RegExp): value is string =>
  typeof value === "string" && pattern.test(value) && !Number.isNaN(Date.parse(value));

const parseValue = (org: OrgState, field: NamedField, value: unknown): FieldValue => {
  if (value === null) return field.type === "boolean" ? false : null;
  switch (field.type) {
    case "reference":
      return value === "" ? null : parseReference(org, field, value);
    case "junctionIdList":
      if (Array.isArray(value)) return value.map((id) => parseReference(org, field, id));
      break;
    case "boolean":
      if (typeof value === "boolean") return value;
      if (value === "true" || value === "false") return value === "true";
      break;
    case "int":
      if (Number.isInteger(Number(value))) return Number(value);
      break;
    case "currency":
    case "double":
      if (Number.isFinite(Number(value))) return Number(value);
      break;
    case "date":
      if (isDateText(value, /^\d{4}-\d\d-\d\d$/)) return value;
      break;
    case "datetime":
      if (isDateText(value, /^\d{4}-\d\d-\d\dT/)) return formatDateTime(Date.parse(value));
      break;
    default:
      return parseText(field, value);
  }
  throw createTypeError(field, value);
};

/** Validates each field of a request body by itself, and returns the values as they are stored. */
export const parseFields = (
  org: OrgState,
  type: ObjectType,
  body: Record<string, unknown>,
  mode: WriteMode,
): RecordFields => {
  const fields = getFields(org, type);
  const values: RecordFields = {};
  for (const [name, value] of Object.entries(body)) {
    if (name === "attributes" || value === undefined) continue;
    const field = fields.get(name.toLowerCase());
    if (!field) {
      const message = `No such column '${name}' on sobject of type ${type}`;
      throw new SalesforceApiError("INVALID_FIELD", message);
    }
    const isWritable = mode === "create" ? field.access !== "readOnly" : !field.access;
    if (!isWritable && mode !== "system") {
      const message = `Unable to create/update fields: ${field.name}. Please check the security settings of this field and verify that it is read/write for your profile or permission set.`;
      throw createFieldError(field, "INVALID_FIELD_FOR_INSERT_UPDATE", message);
    }
    values[field.name] = parseValue(org, field, value);
  }
  return values;
};
