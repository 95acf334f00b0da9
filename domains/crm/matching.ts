import type { CrmRecord } from "./crmRecord";
import type { OpportunitySnapshot } from "./opportunity";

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

/** Returns the opportunities on which `record` has a role, then the others of its account. */
export const listFittingOpportunities = (
  record: Pick<CrmRecord, "id" | "accountId">,
  opportunities: readonly OpportunitySnapshot[],
): OpportunitySnapshot[] => [
  ...opportunities.filter(({ contactIds }) => contactIds.includes(record.id)),
  ...opportunities.filter(
    ({ accountId, contactIds }) =>
      accountId !== null && accountId === record.accountId && !contactIds.includes(record.id),
  ),
];

/** Returns the chosen opportunity, or else the only one that fits: by role first, then by account. */
export const selectOpportunity = (
  record: Pick<CrmRecord, "id" | "accountId">,
  opportunities: readonly OpportunitySnapshot[],
  chosenOpportunityId: string | null = null,
): OpportunitySnapshot | null => {
  const fitting = listFittingOpportunities(record, opportunities);
  const withRole = fitting.filter(({ contactIds }) => contactIds.includes(record.id));
  const [first = null, ...others] = withRole.length > 0 ? withRole : fitting;
  return fitting.find(({ id }) => id === chosenOpportunityId) ?? (others.length > 0 ? null : first);
};
