import type { Team } from "@ringnote/dev/seed/createTeam";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getLedgerMonth, toLedgerEntry } from "@ringnote/domains/reports/ledger";
import { encodeLedger } from "@ringnote/domains/reports/ledgerEncoding";
import { getLedgerCollection } from "@ringnote/functions/features/reports/ledgerStore";
import { groupBy } from "es-toolkit";
import type { BrowserServer } from "../support/browserFixtures";

/** Writes `interactions` straight into the ledgers that reports read, which runs no trigger. */
export const storeLedgers = async (
  { context }: BrowserServer,
  team: Team,
  interactions: Interaction[],
) => {
  const entries = interactions.flatMap((interaction) => toLedgerEntry(interaction) ?? []);
  const entriesByLedgerId = groupBy(
    entries,
    ({ memberId, startedAt }) => `${memberId}_${getLedgerMonth(startedAt)}`,
  );
  await Promise.all(
    Object.entries(entriesByLedgerId).map(([ledgerId, ledgerEntries]) => {
      const { memberId, startedAt } = ledgerEntries[0]!;
      return getLedgerCollection(context, team.workspaceId)
        .doc(ledgerId)
        .set({ memberId, month: getLedgerMonth(startedAt), entries: encodeLedger(ledgerEntries) });
    }),
  );
};
