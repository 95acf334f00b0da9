import { getLedgerMonth } from "@ringnote/domains/reports/ledger";
import { decodeLedger, encodeLedger } from "@ringnote/domains/reports/ledgerEncoding";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { groupBy } from "es-toolkit";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { getCollectionGroup, readDocument } from "../../core/documents";
import { runWithLease } from "../../core/lease";
import { getLedgerCollection, readChangedEntries, type LedgerChange } from "./ledgerStore";

type ChangeSnapshot = QueryDocumentSnapshot<LedgerChange>;

export const PAGE_SIZE = 2000;
const LEASE_DURATION_MS = 2 * MINUTE_MS;
const MAX_RUN_MS = MINUTE_MS;

const applyMemberChanges = async (
  context: ServerContext,
  { workspaceId, memberId }: LedgerChange,
  changes: ChangeSnapshot[],
): Promise<void> => {
  const changedIds = new Set(changes.map(({ id }) => id));
  const changedEntries = await readChangedEntries(context, workspaceId, changes);
  const entriesByMonth = groupBy(changedEntries, ({ startedAt }) => getLedgerMonth(startedAt));
  const months = new Set([
    ...changes.flatMap((change) => change.data().months),
    ...Object.keys(entriesByMonth),
  ]);

  const batch = context.firestore.batch();
  for (const month of months) {
    const reference = getLedgerCollection(context, workspaceId).doc(`${memberId}_${month}`);
    const ledger = await readDocument(reference);
    const entries = (ledger ? decodeLedger(memberId, ledger.entries) : [])
      .filter(({ id }) => !changedIds.has(id))
      .concat(entriesByMonth[month] ?? []);
    if (entries.length === 0) batch.delete(reference);
    else batch.set(reference, { memberId, month, entries: encodeLedger(entries) });
  }
  // If a mark changed since it was read, nothing is written and the next run starts over.
  changes.forEach((change) => batch.delete(change.ref, { lastUpdateTime: change.updateTime }));
  await tryConditionalWrite(batch.commit());
};

/** Writes the marked interactions of all workspaces into their ledgers. */
export const updateLedgers = async (context: ServerContext): Promise<void> => {
  const query = getCollectionGroup<LedgerChange>(context, "ledgerChanges").limit(PAGE_SIZE);
  const deadline = context.getTime() + MAX_RUN_MS;
  while (context.getTime() < deadline) {
    const { docs: page } = await query.get();
    const groups = groupBy(
      page,
      (change) => `${change.data().workspaceId}/${change.data().memberId}`,
    );
    const results = await Promise.all(
      (Object.values(groups) as [ChangeSnapshot, ...ChangeSnapshot[]][]).map((changes) => {
        const owner = changes[0].data();
        const lease = {
          workspaceId: owner.workspaceId,
          name: `ledger_${owner.memberId}`,
          durationMs: LEASE_DURATION_MS,
        };
        return runWithLease(context, lease, () => applyMemberChanges(context, owner, changes));
      }),
    );
    // Without a lease nothing was applied, and the next query would return the same page.
    if (page.length < PAGE_SIZE || !results.some(({ isAcquired }) => isAcquired)) return;
  }
};
