import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { type InferType, mixed, object } from "yup";
import { dateSchema } from "../shared/fields";

const MAX_FIELD_COUNT = 50;
export const MAX_DEFAULT_VALUE_LENGTH = 255;
const FIELD_NAME_PATTERN = /^[A-Za-z]\w{0,79}$/;

const fieldValuesSchema = mixed<Record<string, string>>()
  .required()
  .test("field-values", "invalid_input", (values) => {
    if (typeof values !== "object" || Array.isArray(values)) return false;
    const entries = Object.entries<unknown>(values);
    const isValidEntry = ([name, value]: [string, unknown]): boolean =>
      FIELD_NAME_PATTERN.test(name) &&
      typeof value === "string" &&
      value.length <= MAX_DEFAULT_VALUE_LENGTH;
    return entries.length <= MAX_FIELD_COUNT && entries.every(isValidEntry);
  });

/** `workspaces/{workspaceId}/settings/crmDefaults`: values by field API name for new records. */
export const crmDefaultsSchema = object({ lead: fieldValuesSchema, contact: fieldValuesSchema });
export type CrmDefaults = InferType<typeof crmDefaultsSchema>;

/** A field that the org requires and that Ringnote's form does not collect. */
export type RequiredCrmField = {
  name: string;
  label: string;
  /** Salesforce's field type, such as `string`, `picklist`, `double` or `date`. */
  type: string;
  /** Empty unless the field is a picklist. */
  options: { value: string; label: string }[];
};

export const NUMERIC_FIELD_TYPES = ["int", "double", "currency", "percent"];

export const isValidFieldValue = ({ type, options }: RequiredCrmField, value: string): boolean => {
  if (options.length > 0) return options.some((option) => option.value === value);
  if (NUMERIC_FIELD_TYPES.includes(type)) return /^-?\d+(\.\d+)?$/.test(value);
  return type !== "date" || (dateSchema.isValidSync(value) && isValid(parseISO(value)));
};
