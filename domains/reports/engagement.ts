import { orderBy } from "es-toolkit";
import type { InteractionKind } from "../interactions/interaction";
import type { LedgerEntry } from "./ledger";
import type { AccountScore } from "./report";
import { selectEntries, type ReportInput } from "./reportInput";

const ENGAGEMENT_WEIGHTS: Record<InteractionKind, number> = {
  call: 3,
  meeting: 4,
  email: 1,
  text: 1,
};

type Engagement = { name: string; score: number; countedKeys: Set<string> };

const sumByAccount = (entries: LedgerEntry[]): Map<string, Engagement> => {
  const accounts = new Map<string, Engagement>();
  for (const { kind, party, activityKey } of entries) {
    if (party.accountId === null) continue;
    const engagement = accounts.get(party.accountId) ?? {
      name: "",
      score: 0,
      countedKeys: new Set(),
    };
    if (engagement.countedKeys.has(activityKey)) continue;
    engagement.countedKeys.add(activityKey);
    engagement.name = party.company ?? party.name;
    engagement.score += ENGAGEMENT_WEIGHTS[kind];
    accounts.set(party.accountId, engagement);
  }
  return accounts;
};

/** Returns the accounts with activity in the period, highest first. Shared activity counts once. */
export const computeAccountScores = (input: ReportInput, maxCount = Infinity): AccountScore[] => {
  const scores = [...sumByAccount(selectEntries(input, input.period.current))].map(
    ([accountId, { name, score }]) => ({ accountId, name, score }),
  );
  const topScores = orderBy(scores, ["score", "name"], ["desc", "asc"]).slice(0, maxCount);
  const topIds = new Set<string | null>(topScores.map(({ accountId }) => accountId));
  const previous = sumByAccount(
    selectEntries(input, input.period.previous).filter(({ party }) => topIds.has(party.accountId)),
  );
  return topScores.map((account) => ({
    ...account,
    previousScore: previous.get(account.accountId)?.score ?? 0,
  }));
};
