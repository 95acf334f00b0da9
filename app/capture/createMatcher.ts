import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import {
  lookUpPhoneNumbersOperation,
  MAX_LOOKUP_NUMBER_COUNT,
} from "@ringnote/domains/crm/operations";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { Mutex } from "async-mutex";
import { chunk } from "es-toolkit/array/chunk";
import { uniq } from "es-toolkit/array/uniq";
import { isEqual } from "es-toolkit/predicate/isEqual";
import type { MemberContext } from "../runtime/memberContext";
import {
  isExemptFromRematch,
  isOnlyOnPhone,
  queueWrite,
  type Entry,
  type EntryStore,
} from "../outbox/entry";
import { createMatchedFields, matchRecords, pickMatchFields } from "./matchFields";
import type { RecordCache } from "./recordCache";
import type { RecordChoices } from "./recordChoices";

export type Matcher = {
  /** Returns the match that needs no request. Empty when only a lookup can decide. */
  matchOffline: (phoneE164: string | null) => Partial<Interaction>;
  /** Looks up the unresolved entries, and with `includeUnmatched` also the unmatched ones. */
  lookUpEntries: (options: { includeUnmatched: boolean }) => Promise<void>;
};

/** These numbers are personal by the member's own statement, so they are never sent. */
const isWithheldFromLookup = ({ ignoreReason }: Entry): boolean =>
  ignoreReason === "excluded" || ignoreReason === "other_sim";

const applyRecords = (entry: Entry, records: CrmRecord[]): Entry => {
  const fields = matchRecords(records);
  if (isEqual(fields, pickMatchFields(entry.interaction))) return entry;
  return queueWrite({ ...entry, interaction: { ...entry.interaction, ...fields } });
};

export const createMatcher = (
  context: MemberContext,
  entries: EntryStore,
  cache: RecordCache,
  choices: RecordChoices,
): Matcher => {
  const mutex = new Mutex();

  const needsLookup = (entry: Entry, includeUnmatched: boolean): boolean => {
    const { matchState, isDeleted } = entry.interaction;
    if (!isOnlyOnPhone(entry) || isDeleted || isWithheldFromLookup(entry)) return false;
    if (isExemptFromRematch(entry, context.getMembership().captureRule)) return false;
    return matchState === "unresolved" || (includeUnmatched && matchState === "unmatched");
  };

  const lookUpNumbers = async (phonesE164: string[], includeUnmatched: boolean): Promise<void> => {
    const result = await context.callOperation(lookUpPhoneNumbersOperation, { phonesE164 });
    const resolvedNumbers = new Set(phonesE164);
    for (const phoneE164 of result.unresolvedPhonesE164) resolvedNumbers.delete(phoneE164);

    for (const { interaction } of entries.getAll()) {
      const phoneE164 = interaction.counterpartE164;
      if (!phoneE164 || !resolvedNumbers.has(phoneE164)) continue;
      const records = result.records.filter((record) => record.phonesE164.includes(phoneE164));
      await entries.update(interaction.id, (entry) =>
        entry && needsLookup(entry, includeUnmatched) ? applyRecords(entry, records) : entry,
      );
    }
    await cache.addUsedRecords(result.records, [...resolvedNumbers]);
  };

  return {
    matchOffline: (phoneE164) => {
      if (phoneE164 === null) return matchRecords([]);
      const chosenRecord = choices.get(phoneE164);
      if (chosenRecord) {
        return { ...createMatchedFields(chosenRecord), chosenRecordId: chosenRecord.id };
      }
      const records = cache.findByPhone(phoneE164);
      return records.length > 0 ? matchRecords(records) : {};
    },

    lookUpEntries: ({ includeUnmatched }) =>
      mutex.runExclusive(async () => {
        const hasRecordIndex = context.getMembership().workspace.crmInstanceUrl !== null;
        if (!hasRecordIndex || !context.canReachServer()) return;
        const numbers = entries
          .getAll()
          .filter((entry) => needsLookup(entry, includeUnmatched))
          .flatMap(({ interaction }) => interaction.counterpartE164 ?? []);
        for (const batch of chunk(uniq(numbers), MAX_LOOKUP_NUMBER_COUNT)) {
          await lookUpNumbers(batch, includeUnmatched);
        }
      }),
  };
};
