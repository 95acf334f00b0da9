import { array, object, string, type InferType } from "yup";
import { idSchema, instantSchema, nullableTextSchema } from "../shared/fields";

export const CRM_RECORD_TYPES = ["contact", "lead"] as const;
export type CrmRecordType = (typeof CRM_RECORD_TYPES)[number];

/** A Salesforce Contact or open Lead, as the server returns it and the phone caches it. */
export const crmRecordSchema = object({
  id: idSchema,
  type: string().oneOf(CRM_RECORD_TYPES).required(),
  firstName: string().defined(),
  lastName: string().required(),
  title: nullableTextSchema,
  company: nullableTextSchema,
  accountId: nullableTextSchema,
  emails: array(string().required()).required(),
  phonesE164: array(string().required()).required(),
  ownerCrmUserId: string().required(),
  fetchedAt: instantSchema,
});
export type CrmRecord = InferType<typeof crmRecordSchema>;

/** `workspaces/{workspaceId}/crmRecords/{id}`. Only the server reads it. */
export type IndexedCrmRecord = CrmRecord & {
  createdAt: number;
  /** Salesforce's `LastActivityDate` as `yyyy-MM-dd`. It can be in the future. */
  lastActivityDate: string | null;
};

/** The fields that name a record in a list. */
export const recordReferenceSchema = object({
  id: idSchema,
  type: string().oneOf(CRM_RECORD_TYPES).required(),
  name: string().required(),
  company: nullableTextSchema,
});
export type RecordReference = InferType<typeof recordReferenceSchema>;

export const getRecordName = (record: Pick<CrmRecord, "firstName" | "lastName">): string =>
  `${record.firstName} ${record.lastName}`.trim();

export const toRecordReference = (record: CrmRecord): RecordReference => ({
  id: record.id,
  type: record.type,
  name: getRecordName(record),
  company: record.company,
});
