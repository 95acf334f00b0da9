import {
  toRecordReference,
  type CrmRecord,
  type RecordReference,
} from "@ringnote/domains/crm/crmRecord";
import { selectMatch } from "@ringnote/domains/crm/matching";
import type { Interaction } from "@ringnote/domains/interactions/interaction";

/** A switchboard number can belong to hundreds of contacts. Record search finds the others. */
const MAX_CANDIDATE_COUNT = 10;

/** The part of a match that the phone can compute. */
export type ProvisionalMatchFields = Pick<
  Interaction,
  | "matchState"
  | "matchedRecordId"
  | "matchedRecordType"
  | "matchedRecordName"
  | "matchedCompany"
  | "candidates"
>;

export const pickMatchFields = (interaction: Interaction): ProvisionalMatchFields => ({
  matchState: interaction.matchState,
  matchedRecordId: interaction.matchedRecordId,
  matchedRecordType: interaction.matchedRecordType,
  matchedRecordName: interaction.matchedRecordName,
  matchedCompany: interaction.matchedCompany,
  candidates: interaction.candidates,
});

export const createMatchedFields = (record: RecordReference): ProvisionalMatchFields => ({
  matchState: "matched",
  matchedRecordId: record.id,
  matchedRecordType: record.type,
  matchedRecordName: record.name,
  matchedCompany: record.company,
  candidates: [],
});

/** Applies the match order to all the `records` that have one number. */
export const matchRecords = (records: CrmRecord[]): ProvisionalMatchFields => {
  const match = selectMatch(records);
  if (match.state === "matched") return createMatchedFields(toRecordReference(match.record));
  return {
    matchState: "unmatched",
    matchedRecordId: null,
    matchedRecordType: null,
    matchedRecordName: null,
    matchedCompany: null,
    candidates: match.candidates.slice(0, MAX_CANDIDATE_COUNT).map(toRecordReference),
  };
};
