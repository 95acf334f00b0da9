import type { Interaction } from "../interactions/interaction";
import { MINUTE_MS } from "../shared/durations";
import type { CaptureRule } from "./captureRule";
import { getEndedAt } from "../interactions/getEndedAt";

/** How long after its end a call or a meeting prompts for a summary. */
export const PROMPT_TIMEOUT_MS = 30 * MINUTE_MS;

/** Returns until when a captured item waits for a summary, or null when it logs at once. */
export const getSyncDeferral = (
  item: Pick<Interaction, "kind" | "direction" | "startedAt" | "durationSec">,
  now: number,
): number | null => {
  if (item.kind !== "call" || item.direction === "missed") return null;
  const deferredUntil = Math.min(getEndedAt(item), now) + PROMPT_TIMEOUT_MS;
  return deferredUntil > now ? deferredUntil : null;
};

const isCallPromptDue = (call: Interaction, rule: CaptureRule, now: number): boolean =>
  call.syncState === "pending" &&
  call.syncDeferredUntil !== null &&
  call.syncDeferredUntil > now &&
  (call.matchState === "matched" || (!rule.ignorePersonalNumbers && call.counterpartE164 !== null));

const isMeetingPromptDue = (meeting: Interaction, now: number): boolean =>
  meeting.meeting?.status === "confirmed" &&
  meeting.meeting.allDay === null &&
  meeting.matchState === "matched" &&
  meeting.syncState !== "ignored" &&
  meeting.summary === null &&
  meeting.outcome === null &&
  getEndedAt(meeting) <= now &&
  getEndedAt(meeting) + PROMPT_TIMEOUT_MS > now;

export const isPromptDue = (interaction: Interaction, rule: CaptureRule, now: number): boolean =>
  interaction.kind === "meeting"
    ? isMeetingPromptDue(interaction, now)
    : isCallPromptDue(interaction, rule, now);

/** True for a call whose prompt was answered with Later. */
export const isHeld = (interaction: Interaction): boolean =>
  interaction.isHeldForSummary && interaction.syncState !== "ignored";
