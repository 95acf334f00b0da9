import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getLedgerMonth, toLedgerEntry, type LedgerEntry } from "@ringnote/domains/reports/ledger";
import { isEqual } from "es-toolkit";
import { FieldValue, type QueryDocumentSnapshot, type Timestamp } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import {
  defineWorkspaceCollection,
  getInteractionCollection,
  readDocumentsById,
} from "../../core/documents";
import type { DocumentChange } from "../../core/feature";

/** One member's counted interactions of one month. `entries` is the output of `encodeLedger`. */
export type Ledger = { memberId: string; month: string; entries: string };

/** Marks an interaction whose entry is outdated in the ledgers of `months`. Its id is the interaction's. */
export type LedgerChange = {
  workspaceId: string;
  memberId: string;
  months: string[];
  markedAt: Timestamp;
};

export const getLedgerCollection = defineWorkspaceCollection<Ledger>("ledgers");
export const getLedgerChangeCollection = defineWorkspaceCollection<LedgerChange>("ledgerChanges");

/**
 * Marks the entry as outdated and stores none of its values, so duplicate and reordered events do
 * no harm, and the events of a backlog do not contend for one ledger.
 */
export const markLedgerChange = async (
  context: ServerContext,
  { workspaceId, documentId, before, after }: DocumentChange<Interaction>,
): Promise<void> => {
  const versions = [before, after].map((interaction) => interaction && toLedgerEntry(interaction));
  const entries = versions.filter((entry) => entry !== null);
  if (!entries[0] || isEqual(versions[0], versions[1])) return;
  const months = entries.map(({ startedAt }) => getLedgerMonth(startedAt));
  await getLedgerChangeCollection(context, workspaceId)
    .doc(documentId)
    .set(
      // `markedAt` makes each write a change, which keeps a concurrent update from deleting the mark.
      {
        workspaceId,
        memberId: entries[0].memberId,
        months: FieldValue.arrayUnion(...months),
        markedAt: FieldValue.serverTimestamp(),
      },
      { merge: true },
    );
};

/** Returns the current entries of the interactions that `changes` mark. */
export const readChangedEntries = async (
  context: ServerContext,
  workspaceId: string,
  changes: QueryDocumentSnapshot<LedgerChange>[],
): Promise<LedgerEntry[]> => {
  const interactions = await readDocumentsById(
    getInteractionCollection(context, workspaceId),
    changes.map(({ id }) => id),
  );
  return interactions.flatMap((interaction) => toLedgerEntry(interaction) ?? []);
};
