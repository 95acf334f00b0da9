import { type MatchFields, UNRESOLVED_MATCH_FIELDS } from "../interactions/matchFields";
import { getRecordName, toRecordReference, type CrmRecord } from "./crmRecord";
import { selectMatch, selectOpportunity } from "./matching";
import type { OpportunitySnapshot } from "./opportunity";

const MAX_CANDIDATE_COUNT = 20;

/** A number, or addresses with the main counterpart first, and the member's choices. */
export type MatchRequest = {
  phoneE164?: string | null;
  emails?: string[];
  chosenRecordId?: string | null;
  chosenOpportunityId?: string | null;
};

export type CounterpartMatch = { fields: MatchFields; recordIdByEmail: Record<string, string> };

/** What the member may read of the CRM, as far as one request needs it. */
export type MatchSources = {
  /** The records of each number, address and chosen record id of the request. */
  recordsByKey: ReadonlyMap<string, CrmRecord[]>;
  opportunities: readonly OpportunitySnapshot[];
};

export const UNRESOLVED_MATCH: CounterpartMatch = {
  fields: UNRESOLVED_MATCH_FIELDS,
  recordIdByEmail: {},
};

export const getCounterpartKeys = ({ phoneE164, emails = [] }: MatchRequest): string[] =>
  phoneE164 ? [phoneE164, ...emails] : emails;

/** Applies the match order, the member's choices and the opportunity link to one request. */
export const buildCounterpartMatch = (
  request: MatchRequest,
  { recordsByKey, opportunities }: MatchSources,
): CounterpartMatch => {
  const { emails = [], chosenRecordId, chosenOpportunityId } = request;
  const keys = getCounterpartKeys(request);
  const chosenRecord = chosenRecordId ? recordsByKey.get(chosenRecordId)?.[0] : undefined;

  const matchedByKey = new Map<string, CrmRecord>();
  const candidates = new Map<string, CrmRecord>();
  for (const key of keys) {
    // With one counterpart the choice replaces its match. With several it joins theirs.
    const records = chosenRecord && keys.length === 1 ? [chosenRecord] : recordsByKey.get(key);
    const result = selectMatch(records ?? [], chosenRecord?.id);
    if (result.state === "matched") matchedByKey.set(key, result.record);
    else result.candidates.forEach((candidate) => candidates.set(candidate.id, candidate));
  }

  const matchedRecords = [...matchedByKey.values()];
  const record = chosenRecordId
    ? chosenRecord
    : (matchedRecords.find(({ type }) => type === "contact") ?? matchedRecords[0]);
  if (!record) {
    const fields: MatchFields = {
      ...UNRESOLVED_MATCH.fields,
      matchState: "unmatched",
      candidates: [...candidates.values(), ...matchedRecords]
        .slice(0, MAX_CANDIDATE_COUNT)
        .map(toRecordReference),
      unmatchedEmails: emails,
    };
    return { fields, recordIdByEmail: {} };
  }

  const opportunity = selectOpportunity(record, opportunities, chosenOpportunityId);
  return {
    fields: {
      matchState: "matched",
      matchedRecordId: record.id,
      matchedRecordType: record.type,
      matchedRecordName: getRecordName(record),
      matchedCompany: record.company,
      recordIds: [...new Set([record, ...matchedRecords].map(({ id }) => id))],
      candidates: [],
      unmatchedEmails: emails.filter((email) => !matchedByKey.has(email)),
      accountId: record.accountId,
      opportunityId: opportunity?.id ?? null,
      opportunityName: opportunity?.name ?? null,
    },
    recordIdByEmail: Object.fromEntries(
      [...matchedByKey].filter(([key]) => emails.includes(key)).map(([key, { id }]) => [key, id]),
    ),
  };
};
