import { DUE_IMMEDIATELY, type Interaction } from "@ringnote/domains/interactions/interaction";
import { UNMATCHED_RETENTION_MS } from "@ringnote/domains/crmSync/syncResult";
import { isFromPhone } from "@ringnote/domains/crmSync/syncRules";
import { doc, getDocFromServer } from "firebase/firestore";
import { getInteractionCollection, type MemberContext } from "../runtime/memberContext";
import {
  awaitsMatchConfirmation,
  ENTRY_DEFAULTS,
  type Entry,
  type EntryStore,
} from "../outbox/entry";
import { matchRecords } from "./matchFields";
import type { RecordCache } from "./recordCache";
import type { RecordChoices } from "./recordChoices";

/** The server's match is final: an upload that it cannot match returns to the phone. */
export type Reclaimer = {
  /** Applies the server's match results in `documents`, and counts the uploads that returned. */
  applyServerMatches: (documents: Interaction[]) => Promise<number>;
  /** Reads the uploads whose match result no listener delivered before the server could delete them. */
  checkOverdueUploads: () => Promise<void>;
};

/** A match result counts once the server has processed the phone's latest write. */
const hasServerMatch = (document: Interaction, entry: Entry | null): boolean =>
  isFromPhone(document) &&
  document.nextAttemptAt !== DUE_IMMEDIATELY &&
  (!entry ||
    (entry.isOnServer && !entry.pendingWrite && document.revision >= entry.interaction.revision));

const isReturned = (document: Interaction, entry: Entry | null): boolean =>
  document.matchState === "unmatched" && hasServerMatch(document, entry);

const isAccepted = (document: Interaction, entry: Entry | null): boolean =>
  entry !== null &&
  !entry.isMatchConfirmed &&
  (document.matchState === "matched" || document.syncState === "ignored") &&
  hasServerMatch(document, entry);

const moveToPhone = (entry: Entry, interaction: Interaction): Entry => ({
  ...entry,
  isOnServer: false,
  interaction: {
    ...interaction,
    syncState: interaction.syncState === "ignored" ? "ignored" : "pending",
    chosenRecordId: null,
    chosenOpportunityId: null,
    nextAttemptAt: DUE_IMMEDIATELY,
  },
});

/** The pending write deletes the document, which therefore happens after the copy is stored. */
const reclaimDocument = (document: Interaction, entry: Entry | null): Entry => ({
  ...moveToPhone(
    entry ?? { ...ENTRY_DEFAULTS, interaction: document, isEdited: document.summary !== null },
    document,
  ),
  pendingWrite: { changes: {}, failedAttemptCount: 0, nextAttemptAt: DUE_IMMEDIATELY },
});

export const createReclaimer = (
  context: MemberContext,
  entries: EntryStore,
  cache: RecordCache,
  choices: RecordChoices,
): Reclaimer => {
  const forgetNumber = async ({ counterpartE164 }: Interaction): Promise<void> => {
    if (!counterpartE164) return;
    await choices.set(counterpartE164, null);
    await cache.addUsedRecords([], [counterpartE164]);
  };

  const applyServerMatches = async (documents: Interaction[]): Promise<number> => {
    let returnedCount = 0;
    for (const document of documents) {
      if (isReturned(document, entries.get(document.id))) {
        await entries.update(document.id, (entry) =>
          isReturned(document, entry) ? reclaimDocument(document, entry) : entry,
        );
        await forgetNumber(document);
        returnedCount += 1;
      } else if (isAccepted(document, entries.get(document.id))) {
        await entries.update(document.id, (entry) =>
          entry && isAccepted(document, entry) ? { ...entry, isMatchConfirmed: true } : entry,
        );
      }
    }
    return returnedCount;
  };

  const checkUpload = async (uploaded: Entry): Promise<void> => {
    const { interaction } = uploaded;
    const snapshot = await getDocFromServer(doc(getInteractionCollection(context), interaction.id));
    if (snapshot.exists()) return void (await applyServerMatches([snapshot.data() as Interaction]));
    await entries.update(interaction.id, (entry) =>
      entry === uploaded ? moveToPhone(entry, { ...interaction, ...matchRecords([]) }) : entry,
    );
    await forgetNumber(interaction);
  };

  return {
    applyServerMatches,
    checkOverdueUploads: async () => {
      // While the CRM is disconnected, the server matches nothing.
      if (!context.canReachServer() || !context.getMembership().workspace.crmConnected) return;
      const overdueBefore = context.adapters.getTime() - UNMATCHED_RETENTION_MS;
      const isOverdue = (entry: Entry): boolean =>
        awaitsMatchConfirmation(entry) && entry.interaction.updatedAt < overdueBefore;
      await Promise.all(entries.getAll().filter(isOverdue).map(checkUpload));
    },
  };
};
