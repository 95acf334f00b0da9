import { isValid } from "date-fns/isValid";
import { range, takeRightWhile, uniq } from "es-toolkit";
import type { Interaction } from "../interactions/interaction";
import { getActivityKey } from "../interactions/interactionId";
import { getEndedAt } from "../interactions/getEndedAt";
import { DAY_MS } from "../shared/durations";

const SHORTEST_MONTH_MS = 28 * DAY_MS;

/** Who an interaction was with. Many entries share one. */
export type Party = {
  /** Every matched record, the counterpart first. */
  recordIds: string[];
  name: string;
  company: string | null;
  accountId: string | null;
  opportunityId: string | null;
};

/** All that reports need of one interaction. It holds no message text. */
export type LedgerEntry = Pick<
  Interaction,
  "id" | "memberId" | "kind" | "direction" | "startedAt"
> & {
  /** Equal for all members on one email or meeting. */
  activityKey: string;
  /** A meeting counts from its end, and everything else from its start. */
  countsFrom: number;
  party: Party;
};

/** Returns null for an interaction that never counts: ignored, unmatched, cancelled or undated. */
export const toLedgerEntry = (interaction: Interaction): LedgerEntry | null => {
  const { id, memberId, kind, direction, startedAt } = interaction;
  if (!interaction.teamVisible || interaction.syncState === "ignored" || !isValid(startedAt))
    return null;
  return {
    id,
    memberId,
    kind,
    direction,
    startedAt,
    activityKey: getActivityKey(interaction),
    countsFrom: kind === "meeting" ? getEndedAt(interaction) : startedAt,
    party: {
      recordIds: interaction.recordIds,
      name: interaction.matchedRecordName ?? "",
      company: interaction.matchedCompany,
      accountId: interaction.accountId,
      opportunityId: interaction.opportunityId,
    },
  };
};

/** Returns the `yyyy-MM` month in UTC, so that a change of time zone moves no entry. */
export const getLedgerMonth = (instant: number): string =>
  new Date(instant).toISOString().slice(0, 7);

/** Returns the months from that of `since` to that of `until`. */
export const listLedgerMonths = (since: number, until: number): string[] =>
  uniq([...range(since, until, SHORTEST_MONTH_MS), until].map(getLedgerMonth));

/** Sorts `entries` in place, oldest first. */
export const sortEntries = (entries: LedgerEntry[]): LedgerEntry[] =>
  entries.sort((first, second) => first.startedAt - second.startedAt);

/** Returns the entries that started at `since` or later. `entries` is oldest first. */
export const selectEntriesSince = (entries: LedgerEntry[], since: number): LedgerEntry[] =>
  takeRightWhile(entries, ({ startedAt }) => startedAt >= since);

/** Returns the latest `startedAt` by record id. `entries` is oldest first. */
export const getLastContactTimes = (entries: LedgerEntry[]): Map<string, number> => {
  const times = new Map<string, number>();
  for (const { party, startedAt } of entries)
    party.recordIds.forEach((id) => times.set(id, startedAt));
  return times;
};
