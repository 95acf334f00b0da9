import type { Interaction } from "../interactions/interaction";
import { getLocalTime, isTimeInRange } from "../shared/localTime";
import type { CaptureRule } from "./captureRule";

/** `member` is the Ignore action. The others are capture rules. */
export type IgnoreReason =
  "excluded" | "other_sim" | "outside_hours" | "no_answer" | "too_short" | "member";

export type CaptureContext = {
  rule: CaptureRule;
  /** The member's IANA time zone. */
  timezone: string;
  excludedNumbers: ReadonlySet<string>;
  /** The SIMs that the member does not log. */
  ignoredSimIds: ReadonlySet<string>;
};

type CapturedFields = Pick<
  Interaction,
  "kind" | "direction" | "counterpartE164" | "startedAt" | "durationSec"
> & { simId: string | null };

/** Returns the first capture rule that keeps a call or a text out of the CRM, or null. */
export const getIgnoreReason = (
  item: CapturedFields,
  { rule, timezone, excludedNumbers, ignoredSimIds }: CaptureContext,
): IgnoreReason | null => {
  if (item.counterpartE164 && excludedNumbers.has(item.counterpartE164)) return "excluded";
  if (item.simId && ignoredSimIds.has(item.simId)) return "other_sim";
  if (
    rule.businessHoursOnly &&
    !isTimeInRange(getLocalTime(item.startedAt, timezone), rule.hoursStart, rule.hoursEnd)
  ) {
    return "outside_hours";
  }
  if (item.kind !== "call" || item.direction === "missed") return null;
  if (item.durationSec >= rule.minCallSeconds) return null;
  return item.direction === "outbound" && item.durationSec === 0 ? "no_answer" : "too_short";
};
