import { array, boolean, object, string } from "yup";
import { idSchema } from "../shared/fields";
import type { Operation } from "../shared/operation";
import type { CrmRecord } from "./crmRecord";
import { newRecordSchema, type NewRecord } from "./newRecord";
import type { RecordDetail } from "./recordDetail";

export const MAX_SEARCH_TEXT_LENGTH = 100;
export const MAX_LOOKUP_NUMBER_COUNT = 200;

const searchInputSchema = object({ text: string().trim().max(MAX_SEARCH_TEXT_LENGTH).defined() });

/** Contacts and leads that the caller may read, by name, company, address or number. */
export const crmSearchOperation: Operation<{ text: string }, { records: CrmRecord[] }> = {
  name: "crmSearch",
  functionName: "crmSearch",
  access: "member",
  inputSchema: searchInputSchema,
};

export type PhoneLookupResult = {
  /** Every readable record that has one of the numbers. Apply `selectMatch` for each number. */
  records: CrmRecord[];
  /** Numbers whose lookup could not run. Any other number without a record has no match. */
  unresolvedPhonesE164: string[];
};

/** The numbers can be personal, so the server neither stores nor logs them. */
export const lookUpPhoneNumbersOperation: Operation<{ phonesE164: string[] }, PhoneLookupResult> = {
  name: "lookUpPhoneNumbers",
  functionName: "crmSearch",
  access: "member",
  inputSchema: object({
    phonesE164: array(
      string()
        .required()
        .matches(/^\+\d{4,17}$/),
    )
      .max(MAX_LOOKUP_NUMBER_COUNT)
      .required(),
  }),
};

export type OwnRecordPage = {
  /** The caller's own records, and the other readable records that share a number with one. */
  records: CrmRecord[];
  /** Null on the last page. */
  nextCursor: string | null;
};

/** Fills the phone's record cache. The first page has the cursor null; the total is bounded. */
export const listOwnRecordsOperation: Operation<{ cursor: string | null }, OwnRecordPage> = {
  name: "listOwnRecords",
  functionName: "crmSearch",
  access: "member",
  inputSchema: object({ cursor: string().max(100).nullable().defined() }),
};

export type CrmAccountReference = { id: string; name: string };

export const searchAccountsOperation: Operation<
  { text: string },
  { accounts: CrmAccountReference[] }
> = {
  name: "searchAccounts",
  functionName: "crmSearch",
  access: "member",
  inputSchema: searchInputSchema,
};

/** Follows a merge or a lead conversion. Refuses with `record_not_found`. */
export const getRecordDetailOperation: Operation<{ recordId: string }, RecordDetail> = {
  name: "getRecordDetail",
  functionName: "crmSearch",
  access: "member",
  inputSchema: object({ recordId: idSchema }),
};

export type CreateRecordInput = {
  /** One UUID for each opened form. A repeated request returns the record of the first. */
  requestId: string;
  record: NewRecord;
  /** True once the member has seen the duplicates and chosen to create the record anyway. */
  allowDuplicate: boolean;
};

export type CreateRecordResult =
  | { status: "created"; record: CrmRecord }
  /** `records` holds the existing records that the caller may read, and so can be empty. */
  | { status: "duplicate"; records: CrmRecord[] };

/**
 * Refuses with `crm_refused` (`values.message` is Salesforce's own text), `crm_disconnected`,
 * `crm_unavailable` or `crm_user_unlinked`.
 */
export const crmCreateRecordOperation: Operation<CreateRecordInput, CreateRecordResult> = {
  name: "crmCreateRecord",
  functionName: "crmCreateRecord",
  access: "member",
  inputSchema: object({
    requestId: idSchema,
    record: newRecordSchema,
    allowDuplicate: boolean().required(),
  }),
};
