import { orderBy, uniqBy } from "es-toolkit";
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

type Engagement = { name: string; score: number };

const sumByAccount = (input: ReportInput, range: DateRange): Map<string, Engagement> => {
  const accounts = new Map<string, Engagement>();
  const entries = selectEntries(input, range).filter(({ party }) => party.accountId !== null);
  for (const { kind, party } of uniqBy(
    entries,
    ({ activityKey, party }) => party.accountId + activityKey,
  )) {
    const accountId = party.accountId as string;
    const score = (accounts.get(accountId)?.score ?? 0) + ENGAGEMENT_WEIGHTS[kind];
    accounts.set(accountId, { name: party.company ?? party.name, score });
  }
  return accounts;
};

/** Returns each account with activity in the period, highest first. Shared activity counts once. */
export const computeAccountScores = (input: ReportInput): AccountScore[] => {
  const previous = sumByAccount(input, input.period.previous);
  const scores = [...sumByAccount(input, input.period.current)].map(([accountId, engagement]) => ({
    accountId,
    ...engagement,
    previousScore: previous.get(accountId)?.score ?? 0,
  }));
  return orderBy(scores, ["score", "name"], ["desc", "asc"]);
};
