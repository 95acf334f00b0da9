import type { SummaryInput } from "@ringnote/domains/capture/memberInput";
import {
  MAX_SUMMARY_LENGTH,
  OUTCOMES,
  type Interaction,
  type InteractionKind,
  type Outcome,
} from "@ringnote/domains/interactions/interaction";
import { addDaysToDate, getDeviceDate } from "@ringnote/domains/shared/localTime";

export const CONNECTED_CALL_INPUT: SummaryInput = {
  summary: "",
  outcome: "connected",
  followUpDate: null,
};

export const toSummaryInput = ({ summary, outcome, followUpDate }: Interaction): SummaryInput => ({
  summary: summary ?? "",
  outcome,
  followUpDate,
});

export const getExcessLength = (summary: string): number =>
  Math.max(0, summary.trim().length - MAX_SUMMARY_LENGTH);

/** Only a call can be connected or unanswered. */
export const listOutcomes = (kind: InteractionKind): readonly Outcome[] =>
  kind === "call" ? OUTCOMES : ["follow_up"];

/** Returns the phone's `yyyy-MM-dd` date `dayCount` days after `instant`. */
export const getDateAfter = (instant: number, dayCount: number): string =>
  addDaysToDate(getDeviceDate(instant), dayCount);

/** Returns the change that selects `outcome`. A follow-up is due tomorrow by default. */
export const selectOutcome = (outcome: Outcome | null, now: number): Partial<SummaryInput> => ({
  outcome,
  followUpDate: outcome === "follow_up" ? getDateAfter(now, 1) : null,
});
