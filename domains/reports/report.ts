import type { Direction, InteractionKind } from "../interactions/interaction";
import type { Period } from "./period";

export type ReportMember = { memberId: string; displayName: string };

export type KindCounts = Record<InteractionKind, number>;

export type ActivityFigures = {
  count: number;
  previousCount: number;
  days: { date: string; counts: KindCounts }[];
  /** Most active first. `dailyCounts` has one value for each of `days`. */
  members: (ReportMember & { count: number; previousCount: number; dailyCounts: number[] })[];
};

export type ResponseFigures = {
  count: number;
  medianMs: number | null;
  previousMedianMs: number | null;
  /** Slowest first. Members without a response are left out. */
  members: (ReportMember & { count: number; medianMs: number })[];
};

export type StageTotal = { stage: string; count: number; amount: string };

/** Amounts are decimal strings in the org's corporate currency. */
export type PipelineFigures = {
  currencyCode: string;
  amount: string;
  /** The total on the last day of the previous period, or null if none was recorded. */
  previousAmount: string | null;
  stages: StageTotal[];
};

export type LeadFigures = {
  openCount: number;
  untouchedCount: number;
  /** Most untouched first. Members without an untouched lead are left out. */
  members: (ReportMember & { untouchedCount: number })[];
};

export type AccountScore = {
  accountId: string;
  name: string;
  score: number;
  previousScore: number;
};

export type AttentionFigures = {
  waitingCount: number;
  newLeadCount: number;
  slowMembers: (ReportMember & { weekCount: number; weeklyAverage: number })[];
};

export type Report = {
  period: Period;
  attention: AttentionFigures;
  activity: ActivityFigures;
  responses: ResponseFigures;
  /** Null while Salesforce has no open opportunity. */
  pipeline: PipelineFigures | null;
  leads: LeadFigures;
  /** The highest scores. */
  topAccounts: AccountScore[];
};

type RowParty = { name: string; company: string | null; memberName: string };

export type InteractionRowFields = RowParty & {
  interactionId: string;
  kind: InteractionKind;
  direction: Direction;
  startedAt: number;
};

/** One of the items behind a figure. */
export type ReportRow =
  | (InteractionRowFields & { type: "activity" })
  | (InteractionRowFields & { type: "response" | "waiting"; durationMs: number })
  | (RowParty & {
      type: "lead";
      recordId: string;
      createdAt: number;
      lastActivityDate: string | null;
    })
  | (RowParty & {
      type: "opportunity";
      opportunityId: string;
      stage: string;
      amount: string | null;
      currencyCode: string;
      closeDate: string;
    })
  | (AccountScore & { type: "account" });
