import { summaryInputSchema, type SummaryInput } from "@ringnote/domains/capture/memberInput";
import { toRecordReference, type RecordReference } from "@ringnote/domains/crm/crmRecord";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { logError } from "../adapters/logger";
import { createMatchedFields } from "../capture/matchFields";
import {
  editEntry,
  ENTRY_DEFAULTS,
  isExemptFromRematch,
  isOnlyOnPhone,
  toTombstone,
  type Entry,
  type InteractionChanges,
} from "../outbox/entry";
import type { MemberActions } from "./activityTypes";
import type { MemberContext } from "../runtime/memberContext";
import type { MemberData } from "./memberData";
import { mergeInteraction } from "./mergeRows";

export type RowActions = Pick<
  MemberActions,
  | "saveSummary"
  | "postponeSummary"
  | "dismissPrompt"
  | "ignore"
  | "restore"
  | "deleteLocally"
  | "retry"
  | "logAsNoAnswer"
  | "matchToRecord"
  | "chooseOpportunity"
  | "matchToCreatedRecord"
>;

/** The changes that make a call go to the CRM without waiting for a summary. */
const LOG_NOW = { syncDeferredUntil: null, isHeldForSummary: false } as const;

export const toSummaryChanges = ({
  summary,
  outcome,
  followUpDate,
}: SummaryInput): Pick<Interaction, "summary" | "outcome" | "followUpDate"> => ({
  summary: summary || null,
  outcome,
  followUpDate: outcome === "follow_up" ? followUpDate : null,
});

const chooseRecord = (entry: Entry, record: RecordReference, now: number): Entry =>
  editEntry(
    entry,
    { chosenRecordId: record.id, chosenOpportunityId: null, syncDeferredUntil: null },
    now,
    { ...createMatchedFields(record), accountId: null, opportunityId: null, opportunityName: null },
  );

export const createRowActions = (context: MemberContext, data: MemberData): RowActions => {
  const { entries, feed, drafts } = data;
  const { getTime, notifications } = context.adapters;

  /** Gives `change` the row's latest version, creating an entry for a row that has none. */
  const updateRow = (id: string, change: (entry: Entry) => Entry): Promise<void> =>
    entries.update(id, (entry) => {
      const document = feed.documentsById.get(id);
      if (entry?.interaction.isDeleted) return entry;
      if (entry) return change({ ...entry, interaction: mergeInteraction(entry, document) });
      if (!document) throw new Error(`Interaction "${id}" is not loaded`);
      return change({ ...ENTRY_DEFAULTS, interaction: document, isOnServer: true });
    });

  const answerPrompt = async (id: string, change: (entry: Entry) => Entry): Promise<void> => {
    await updateRow(id, (entry) => ({ ...change(entry), promptState: "dismissed" }));
    await notifications.cancel(id).catch((error) => logError("Notification removal failed", error));
  };

  const edit =
    (changes: InteractionChanges, provisionalFields?: Partial<Interaction>) =>
    (entry: Entry): Entry =>
      editEntry(entry, changes, getTime(), provisionalFields);

  const matchToRecord = async (id: string, record: RecordReference): Promise<void> => {
    let wasMatched = false;
    await updateRow(id, (entry) => {
      wasMatched = entry.interaction.matchState === "matched";
      return chooseRecord(entry, record, getTime());
    });
    const phoneE164 = entries.get(id)?.interaction.counterpartE164;
    if (!phoneE164) return;
    // Moving one call must not redirect a number that the CRM already assigns to one person.
    const isAssignedByCrm = wasMatched && data.choices.get(phoneE164) === null;
    if (!isAssignedByCrm) await data.choices.set(phoneE164, record);
  };

  return {
    saveSummary: async (id, input) => {
      const changes = toSummaryChanges(await summaryInputSchema.validate(input));
      await answerPrompt(id, edit({ ...changes, ...LOG_NOW }));
      await drafts.update(id, () => null);
    },
    postponeSummary: (id) =>
      answerPrompt(id, (entry) => {
        // A meeting, or a call whose prompt has timed out, is in the CRM already.
        const canHold =
          entry.interaction.kind === "call" && entry.interaction.syncState === "pending";
        return canHold ? edit({ isHeldForSummary: true, syncDeferredUntil: null })(entry) : entry;
      }),
    dismissPrompt: (id) => answerPrompt(id, (entry) => entry),
    ignore: (id) => answerPrompt(id, edit({ syncState: "ignored" })),
    restore: (id) => updateRow(id, edit({})),
    retry: (id) => updateRow(id, edit({})),
    logAsNoAnswer: (id) => answerPrompt(id, edit({ outcome: "no_answer", ...LOG_NOW })),
    deleteLocally: async (id) => {
      await answerPrompt(id, (entry) =>
        toTombstone(edit({ syncState: "ignored", isDeleted: true })(entry)),
      );
      await drafts.update(id, () => null);
    },
    matchToRecord,
    chooseOpportunity: (id, opportunity) =>
      updateRow(
        id,
        edit(
          { chosenOpportunityId: opportunity.id },
          { opportunityId: opportunity.id, opportunityName: opportunity.name },
        ),
      ),
    matchToCreatedRecord: async (id, record) => {
      const reference = toRecordReference(record);
      if (id) await matchToRecord(id, reference);
      const rowNumber = id && entries.get(id)?.interaction.counterpartE164;
      const numbers = new Set([...record.phonesE164, ...(rowNumber ? [rowNumber] : [])]);

      const isFromSameNumber = (entry: Entry): boolean => {
        if (isExemptFromRematch(entry, context.getMembership().captureRule)) return false;
        const { counterpartE164, matchState, syncState } = entry.interaction;
        const isOpen = isOnlyOnPhone(entry) && matchState !== "matched" && syncState !== "ignored";
        return isOpen && counterpartE164 !== null && numbers.has(counterpartE164);
      };
      for (const { interaction } of entries.getAll().filter(isFromSameNumber)) {
        await updateRow(interaction.id, (entry) => chooseRecord(entry, reference, getTime()));
      }
      await data.records.addUsedRecords([record]);
    },
  };
};
