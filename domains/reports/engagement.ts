import { orderBy } from "es-toolkit";
import type { InteractionKind } from "../interactions/interaction";
import type { DateRange } from "../shared/dateRange";
import type { AccountScore } from "./report";
import { selectEntries, type ReportInput } from "./reportInput";

const ENGAGEMENT_WEIGHTS: Record<InteractionKind, number> = {
  call: 3,
  meeting: 4,
  email: 1,
  text: 1,
};

type Engagement = { name: string; score: number; countedKeys: Set<string> };

const sumByAccount = (input: ReportInput, range: DateRange): Map<string, Engagement> => {
  const accounts = new Map<string, Engagement>();
  for (const { kind, party, activityKey } of selectEntries(input, range)) {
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

/** Returns each account with activity in the period, highest first. Shared activity counts once. */
export const computeAccountScores = (input: ReportInput): AccountScore[] => {
  const previous = sumByAccount(input, input.period.previous);
  const scores = [...sumByAccount(input, input.period.current)].map(
    ([accountId, { name, score }]) => ({
      accountId,
      name,
      score,
      previousScore: previous.get(accountId)?.score ?? 0,
    }),
  );
  return orderBy(scores, ["score", "name"], ["desc", "asc"]);
};
