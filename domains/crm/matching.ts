import type { CrmRecord } from "./crmRecord";

export type MatchResult<Candidate> =
  { state: "matched"; record: Candidate } | { state: "unmatched"; candidates: Candidate[] };

/**
 * Applies the match order to the distinct records that share one number or address. One contact
 * wins over any leads; several contacts, or several leads and no contact, are only candidates.
 * `preferredRecordId`, the member's remembered choice, wins while it is among `records`.
 */
export const selectMatch = <Candidate extends Pick<CrmRecord, "id" | "type">>(
  records: readonly Candidate[],
  preferredRecordId: string | null = null,
): MatchResult<Candidate> => {
  const preferredRecord = records.find(({ id }) => id === preferredRecordId);
  if (preferredRecord) return { state: "matched", record: preferredRecord };

  const contacts = records.filter(({ type }) => type === "contact");
  const candidates = contacts.length > 0 ? contacts : [...records];
  const [record] = candidates;
  return record && candidates.length === 1
    ? { state: "matched", record }
    : { state: "unmatched", candidates };
};
