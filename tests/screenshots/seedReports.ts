import { storeInteractions } from "@ringnote/dev/seed/seedHistory";
import type { Team } from "@ringnote/dev/seed/createTeam";
import { COMPETITOR_QUOTES } from "@ringnote/dev/seed/historyText";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getLedgerMonth, toLedgerEntry } from "@ringnote/domains/reports/ledger";
import { encodeLedger } from "@ringnote/domains/reports/ledgerEncoding";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { getMentionCollection } from "@ringnote/functions/features/competitors/mentionStore";
import { getLedgerCollection } from "@ringnote/functions/features/reports/ledgerStore";
import { groupBy } from "es-toolkit";
import { expect, type BrowserServer } from "../support/browserFixtures";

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

/** Stores the emails of the last `dayCount` days that name a competitor, and waits for their mentions. */
export const storeCompetitorEmails = async (
  server: BrowserServer,
  team: Team,
  interactions: Interaction[],
  dayCount: number,
) => {
  const emails = interactions.filter(
    ({ email, startedAt }) =>
      COMPETITOR_QUOTES.includes(email?.text ?? "") && startedAt > Date.now() - dayCount * DAY_MS,
  );
  await storeInteractions(server, team, emails);
  const mentions = getMentionCollection(server.context, team.workspaceId);
  await expect
    .poll(async () => (await mentions.get()).size, { timeout: 120_000 })
    .toBeGreaterThanOrEqual(emails.length);
};
