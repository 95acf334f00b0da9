import { listLedgerMonths, sortEntries, type LedgerEntry } from "@ringnote/domains/reports/ledger";
import type { ServerContext } from "../../core/context";
import { getLedgerChangeCollection, readChangedEntries } from "./ledgerStore";
import { readLedgerMonth } from "./readLedgerMonth";

/** Returns the team's interactions that started at `since` or later and have happened, oldest first. */
export const readLedgerEntries = async (
  context: ServerContext,
  workspaceId: string,
  since: number,
): Promise<LedgerEntry[]> => {
  const now = context.getTime();
  // Marks are read first: one that is deleted in between is then already in its ledger.
  const { docs: changes } = await getLedgerChangeCollection(context, workspaceId).get();
  const [changedEntries, ...months] = await Promise.all([
    readChangedEntries(context, workspaceId, changes),
    ...listLedgerMonths(since, now).map((month) => readLedgerMonth(context, workspaceId, month)),
  ]);

  const changedIds = new Set(changes.map(({ id }) => id));
  const isCounted = ({ startedAt, countsFrom }: LedgerEntry): boolean =>
    startedAt >= since && countsFrom <= now;
  const storedEntries = months.map((entries) =>
    entries.filter((entry) => isCounted(entry) && !changedIds.has(entry.id)),
  );
  return sortEntries(changedEntries.filter(isCounted).concat(...storedEntries));
};
