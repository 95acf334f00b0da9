import type { RecordReference } from "../crm/crmRecord";
import type { Interaction } from "../interactions/interaction";

/** The record that stands for a contact or lead now: itself, or its merge or conversion result. */
export type SurvivingRecord = RecordReference & {
  accountId: string | null;
  /** The opportunity that a lead conversion created. */
  convertedOpportunityId: string | null;
};

export type CurrentRecords = {
  /** By original id. A deleted record has no entry. */
  survivors: Map<string, SurvivingRecord>;
  /** By id. A deleted opportunity has no entry. */
  opportunityNames: Map<string, string>;
};

/** Returns the match fields of `interaction` with merged, converted and deleted records replaced. */
export const replaceRecords = (
  interaction: Interaction,
  { survivors, opportunityNames }: CurrentRecords,
): Partial<Interaction> => {
  if (interaction.matchState !== "matched") return {};
  const records = interaction.recordIds.flatMap((recordId) => survivors.get(recordId) ?? []);
  const [primary] = records;
  const opportunityId = primary && (interaction.opportunityId ?? primary.convertedOpportunityId);
  const opportunityName = opportunityNames.get(opportunityId ?? "") ?? null;
  return {
    matchState: primary ? "matched" : "unmatched",
    matchedRecordId: primary?.id ?? null,
    matchedRecordType: primary?.type ?? null,
    matchedRecordName: primary?.name ?? null,
    matchedCompany: primary?.company ?? null,
    recordIds: [...new Set(records.map(({ id }) => id))],
    accountId: primary?.accountId ?? null,
    opportunityId: opportunityName === null ? null : opportunityId,
    opportunityName,
    chosenRecordId: survivors.get(interaction.chosenRecordId ?? "")?.id ?? null,
    chosenOpportunityId: opportunityName === null ? null : interaction.chosenOpportunityId,
  };
};
