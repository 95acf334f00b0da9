import { uniqBy } from "es-toolkit/array";
import type { DateRange } from "../shared/dateRange";
import type { Mention, MentionEntry, MentionSide } from "./mention";

export type MentionCounts = {
  /** Messages in which a customer raised the competitor, a rep's summaries included. */
  customerCount: number;
  /** Messages in which the team raised the competitor. */
  teamCount: number;
  /** `customerCount` of the period before. */
  previousCustomerCount: number;
};

export type CompetitorSummary = MentionCounts & { id: string; name: string };

export type CompetitorReport = {
  range: DateRange;
  /** Every tracked competitor, by `customerCount` in descending order. */
  competitors: CompetitorSummary[];
};

export type RankedItem = { id: string; name: string; count: number };

export type ExposedOpportunity = {
  id: string;
  name: string;
  accountName: string | null;
  stage: string;
  amount: string | null;
  currencyCode: string;
};

export type Quote = Mention & { memberName: string };

export type CompetitorDetail = CompetitorSummary & {
  range: DateRange;
  /** Customer mentions for each day of a 7-day period, else for each week. */
  trend: (DateRange & { count: number })[];
  accounts: RankedItem[];
  members: RankedItem[];
  /** Open opportunities at the accounts that raised the competitor. Null without any. */
  pipeline: { amount: string; currencyCode: string; opportunities: ExposedOpportunity[] } | null;
};

/** Counts a message that several members share once for each competitor and side. */
export const removeSharedDuplicates = (entries: MentionEntry[]): MentionEntry[] =>
  uniqBy(entries, ({ activityKey, competitorId, competitorName, side }) =>
    JSON.stringify([activityKey, competitorId ?? competitorName, side]),
  );

export const selectSide = (entries: MentionEntry[], side: MentionSide): MentionEntry[] =>
  removeSharedDuplicates(entries).filter((entry) => entry.side === side);

export const countMentions = (
  current: MentionEntry[],
  previous: MentionEntry[],
): MentionCounts => ({
  customerCount: selectSide(current, "customer").length,
  teamCount: selectSide(current, "team").length,
  previousCustomerCount: selectSide(previous, "customer").length,
});

/** Counts `items` by id, the most frequent first. */
export const rankItems = (items: { id: string; name: string }[]): RankedItem[] => {
  const ranked = new Map<string, RankedItem>();
  for (const { id, name } of items) {
    ranked.set(id, { id, name, count: 1 + (ranked.get(id)?.count ?? 0) });
  }
  return [...ranked.values()].sort(
    (first, second) => second.count - first.count || first.name.localeCompare(second.name),
  );
};
