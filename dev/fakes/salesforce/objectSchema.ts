import type { FieldDefinition, FieldDefinitions } from "./fieldDefinitions";
import { isMultiCurrency, type OrgState } from "./orgState";
import { STANDARD_OBJECTS, SYSTEM_FIELDS, type ObjectType } from "./standardObjects";

export const EXTERNAL_ID_FIELD = "Interaction_Id__c";

export type NamedField = FieldDefinition & { name: string };

export const isActivityType = (type: ObjectType): boolean => type === "Task" || type === "Event";

/** API names are case-insensitive. */
export const findObjectType = (org: OrgState, name: string): ObjectType | undefined => {
  const types = Object.keys(STANDARD_OBJECTS) as ObjectType[];
  const type = types.find((candidate) => candidate.toLowerCase() === name.toLowerCase());
  if (type === "TaskRelation" && !org.options.hasSharedActivities) return undefined;
  return type === "CurrencyType" && !isMultiCurrency(org) ? undefined : type;
};

const getOptionalFields = (org: OrgState, type: ObjectType): FieldDefinitions => {
  const fields: FieldDefinitions = { ...org.customFields.get(type) };
  if (isActivityType(type) && org.options.hasExternalIdField) {
    fields[EXTERNAL_ID_FIELD] = { type: "string", length: 64, isUniqueExternalId: true };
    fields.Last_Written__c = { type: "string", length: 64 };
  }
  if (isActivityType(type) && org.options.hasSharedActivities) {
    fields[`${type}WhoIds`] = { type: "junctionIdList", referenceTo: ["Contact", "Lead"] };
  }
  if (type === "Opportunity" && isMultiCurrency(org)) {
    fields.CurrencyIsoCode = { type: "picklist", defaultValue: org.options.corporateCurrencyCode };
  }
  return fields;
};

/** Returns the fields that `type` has under the org's current options, by lower-case name. */
export const getFields = (org: OrgState, type: ObjectType): Map<string, NamedField> =>
  new Map(
    Object.entries<FieldDefinition>({
      ...SYSTEM_FIELDS,
      ...STANDARD_OBJECTS[type].fields,
      ...getOptionalFields(org, type),
    }).map(([name, field]) => [name.toLowerCase(), { ...field, name }]),
  );

export const isFilterable = (field: FieldDefinition): boolean =>
  field.type !== "textarea" && field.type !== "junctionIdList";

/** Returns the body of GET `/sobjects/{type}/describe`. */
export const describeObject = (org: OrgState, type: ObjectType): unknown => {
  const { keyPrefix, isWritable } = STANDARD_OBJECTS[type];
  return {
    name: type,
    label: type,
    keyPrefix,
    queryable: true,
    createable: isWritable,
    updateable: isWritable,
    deletable: isWritable,
    fields: [...getFields(org, type).values()].map(({ access = "readWrite", ...field }) => ({
      name: field.name,
      label: field.name.replace(/__c$/, "").replaceAll("_", " "),
      type: field.type === "junctionIdList" ? "reference" : field.type,
      length: field.length ?? 0,
      custom: field.name.endsWith("__c"),
      createable: isWritable && access !== "readOnly",
      updateable: isWritable && access === "readWrite",
      filterable: isFilterable(field),
      nillable: !field.isRequired && field.type !== "boolean",
      defaultedOnCreate: field.defaultValue !== undefined || field.name === "OwnerId",
      externalId: !!field.isUniqueExternalId,
      unique: !!field.isUniqueExternalId && org.options.hasUniqueExternalId,
      referenceTo: field.referenceTo ?? [],
      restrictedPicklist: !!field.restrictedValues,
      picklistValues: (field.restrictedValues ?? []).map((value) => ({ active: true, value })),
    })),
  };
};
