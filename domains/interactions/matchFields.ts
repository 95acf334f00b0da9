import type { CrmRecordType, RecordReference } from "../crm/crmRecord";

/** The fields of an interaction that hold its match to CRM records. */
export type MatchFields = {
  /** `unresolved`: the lookup has not run yet. */
  matchState: "unresolved" | "matched" | "unmatched";
  matchedRecordId: string | null;
  matchedRecordType: CrmRecordType | null;
  matchedRecordName: string | null;
  matchedCompany: string | null;
  /** Every matched record, `matchedRecordId` first. */
  recordIds: string[];
  candidates: RecordReference[];
  /** The addresses among `participants` without a match. A new record rematches by this field. */
  unmatchedEmails: string[];
  accountId: string | null;
  opportunityId: string | null;
  opportunityName: string | null;
};

export const UNRESOLVED_MATCH_FIELDS: MatchFields = {
  matchState: "unresolved",
  matchedRecordId: null,
  matchedRecordType: null,
  matchedRecordName: null,
  matchedCompany: null,
  recordIds: [],
  candidates: [],
  unmatchedEmails: [],
  accountId: null,
  opportunityId: null,
  opportunityName: null,
};
