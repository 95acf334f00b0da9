import { assertUniqueExternalId, deriveRelations } from "./activities";
import { deriveEventTimes } from "./eventTimes";
import { formatDateTime } from "./formatDateTime";
import { getFields } from "./objectSchema";
import {
  listAllRecords,
  listLiveRecords,
  type OrgState,
  type RecordFields,
  type StoredRecord,
} from "./orgState";
import { SalesforceApiError } from "./SalesforceApiError";
import type { ObjectType } from "./standardObjects";

const findByApiName = (org: OrgState, type: ObjectType, apiName: unknown): RecordFields =>
  listAllRecords(org, type).find(({ fields }) => fields.ApiName === apiName)?.fields ?? {};

/** Returns the fields that Salesforce computes for `record` after a write that sent `changes`. */
export const deriveFields = (
  org: OrgState,
  record: StoredRecord,
  changes: RecordFields,
): RecordFields => {
  const { type, fields } = record;
  switch (type) {
    case "Contact":
    case "Lead":
      return { Name: [fields.FirstName, fields.LastName].filter(Boolean).join(" ") };
    case "Opportunity": {
      const stage = findByApiName(org, "OpportunityStage", fields.StageName);
      return { IsClosed: !!stage.IsClosed, IsWon: !!stage.IsWon };
    }
    case "Task": {
      const isClosed = !!findByApiName(org, "TaskStatus", fields.Status).IsClosed;
      const completedAt = fields.CompletedDateTime ?? formatDateTime(org.getTime());
      return {
        ...deriveRelations(org, record, changes),
        IsClosed: isClosed,
        CompletedDateTime: isClosed ? completedAt : null,
      };
    }
    case "Event":
      return {
        ...deriveRelations(org, record, changes),
        ...deriveEventTimes(org, fields, changes),
      };
    default:
      return {};
  }
};

/** A control of the fake writes past the rules that an admin added, as a data load can. */
export const assertRecordIsValid = (
  org: OrgState,
  record: StoredRecord,
  isSystemWrite: boolean,
): void => {
  const fields = [...getFields(org, record.type).values()]
    .filter(({ name, isRequired }) => isRequired && (record.fields[name] ?? null) === null)
    .map(({ name }) => name)
    .filter((name) => !(isSystemWrite && name.endsWith("__c")));
  if (fields.length > 0) {
    const message = `Required fields are missing: [${fields.join(", ")}]`;
    throw new SalesforceApiError("REQUIRED_FIELD_MISSING", message, { fields });
  }
  assertUniqueExternalId(org, record);
  if (isSystemWrite) return;
  const violatedRule = org.validationRules.find(
    ({ objectType, isViolated }) => objectType === record.type && isViolated(record.fields),
  );
  if (violatedRule) {
    throw new SalesforceApiError("FIELD_CUSTOM_VALIDATION_EXCEPTION", violatedRule.message);
  }
};

export const assertNoDuplicate = (
  org: OrgState,
  { type, fields }: StoredRecord,
  allowsDuplicate: boolean,
): void => {
  if (type !== "Contact" && type !== "Lead") return;
  for (const { field, action } of org.duplicateRules) {
    if (!fields[field] || (allowsDuplicate && action === "alert")) continue;
    const duplicates = [...listLiveRecords(org, "Contact"), ...listLiveRecords(org, "Lead")].filter(
      (other) => !other.fields.IsConverted && other.fields[field] === fields[field],
    );
    if (duplicates.length === 0) continue;
    const matchResults = duplicates.map((duplicate) => ({
      entityType: duplicate.type,
      matchRecords: [{ record: { attributes: { type: duplicate.type }, Id: duplicate.fields.Id } }],
    }));
    // `duplicateResut` is Salesforce's own spelling.
    throw new SalesforceApiError("DUPLICATES_DETECTED", "Use one of these records?", {
      details: { duplicateResut: { allowSave: action === "alert", matchResults } },
    });
  }
};
