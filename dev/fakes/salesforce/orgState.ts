import type { FieldDefinitions, FieldValue } from "./fieldDefinitions";
import { toLongId } from "./salesforceId";
import type { ObjectType } from "./standardObjects";

export type RecordFields = Record<string, FieldValue>;

/** Field values by API name. A field that is absent is null. */
export type SalesforceRecord = RecordFields & { Id: string };

export type StoredRecord = { type: ObjectType; fields: SalesforceRecord };

/** A test may change these at any time. */
export type OrgOptions = {
  name: string;
  /** Whether `Activity.Interaction_Id__c` is installed. */
  hasExternalIdField: boolean;
  /** Whether describe reports that field as Unique. */
  hasUniqueExternalId: boolean;
  /** False lets two activities have one value, whatever describe reports. */
  enforcesUniqueExternalId: boolean;
  /** Fields, such as `Contact.Title`, that field-level security hides from queries. */
  hiddenFields: string[];
  hasSharedActivities: boolean;
  allowsMultidayEvents: boolean;
  rotatesRefreshTokens: boolean;
  isApiEnabled: boolean;
  apiRequestLimit: number;
  queryPageSize: number;
  corporateCurrencyCode: string;
  /** `private`: only the owner and the admin read a record, unless `setAccess` shares it. */
  sharing: "public" | "private";
  /** The user that the lead assignment rule picks, or null for an org without that rule. */
  leadAssigneeId: string | null;
};

export const DEFAULT_ORG_OPTIONS: OrgOptions = {
  name: "Fernhill",
  hasExternalIdField: true,
  hasUniqueExternalId: true,
  enforcesUniqueExternalId: true,
  hiddenFields: [],
  hasSharedActivities: true,
  allowsMultidayEvents: true,
  rotatesRefreshTokens: true,
  isApiEnabled: true,
  apiRequestLimit: 100_000,
  queryPageSize: 2000,
  corporateCurrencyCode: "USD",
  sharing: "public",
  leadAssigneeId: null,
};

export type ValidationRule = {
  objectType: ObjectType;
  message: string;
  isViolated: (record: SalesforceRecord) => boolean;
};

/** Compares a new contact or lead with all others. `allowSave=true` overrides only an `alert`. */
export type DuplicateRule = { field: "Email" | "Phone"; action: "alert" | "block" };

export type OrgState = {
  id: string;
  orgNumber: number;
  adminUserId: string;
  options: OrgOptions;
  getTime: () => number;
  recordsById: Map<string, StoredRecord>;
  /** In creation order, deleted records included. */
  recordsByType: Map<ObjectType, StoredRecord[]>;
  /** Tasks and Events that are not deleted, by their lower-case external id. */
  activitiesByExternalId: Map<string, StoredRecord>;
  /** Tasks and Events by the id of each record that they relate to. */
  activitiesByRelatedId: Map<string, Set<StoredRecord>>;
  customFields: Map<ObjectType, FieldDefinitions>;
  validationRules: ValidationRule[];
  duplicateRules: DuplicateRule[];
  /** Overrides of `options.sharing`, by `${userId}:${recordId}`. */
  accessOverrides: Map<string, boolean>;
  queryCursors: Map<string, unknown[]>;
};

export const findRecord = (org: OrgState, id: FieldValue | undefined): StoredRecord | undefined =>
  typeof id === "string" ? org.recordsById.get(toLongId(id)) : undefined;

export const getStoredRecord = (org: OrgState, id: string): StoredRecord => {
  const record = findRecord(org, id);
  if (!record) throw new Error(`Org "${org.id}" has no record with id "${id}"`);
  return record;
};

export const listAllRecords = (org: OrgState, type: ObjectType): StoredRecord[] =>
  org.recordsByType.get(type) ?? [];

export const listLiveRecords = (org: OrgState, type: ObjectType): StoredRecord[] =>
  listAllRecords(org, type).filter(({ fields }) => !fields.IsDeleted);

export const isMultiCurrency = (org: OrgState): boolean =>
  listAllRecords(org, "CurrencyType").length > 0;

export const canReadRecord = (org: OrgState, userId: string, recordId: string): boolean => {
  const record = findRecord(org, recordId);
  if (!record || record.fields.IsDeleted) return false;
  if (record.fields.OwnerId === userId) return true;
  const isPrivateContact = record.type === "Contact" && !record.fields.AccountId;
  return (
    org.accessOverrides.get(`${userId}:${record.fields.Id}`) ??
    (userId === org.adminUserId || (org.options.sharing === "public" && !isPrivateContact))
  );
};
