import type { Interaction } from "../interactions/interaction";
import { MINUTE_MS } from "../shared/durations";
import { getEndedAt } from "../interactions/getEndedAt";

/** A member enters times from memory. */
const TIME_TOLERANCE_MS = 5 * MINUTE_MS;

const hasSameCounterpart = (manual: Interaction, captured: Interaction): boolean =>
  (manual.counterpartE164 !== null && manual.counterpartE164 === captured.counterpartE164) ||
  (manual.matchedRecordId !== null && manual.matchedRecordId === captured.matchedRecordId);

/** Tests whether a call that was logged by hand describes a call from the call log. */
export const isSameCall = (manual: Interaction, captured: Interaction): boolean =>
  manual.kind === "call" &&
  captured.kind === "call" &&
  (manual.direction === "missed") === (captured.direction === "missed") &&
  hasSameCounterpart(manual, captured) &&
  // A call that began after the entry was made is a new call, however close in time.
  captured.startedAt <= manual.capturedAt &&
  captured.startedAt <= getEndedAt(manual) + TIME_TOLERANCE_MS &&
  manual.startedAt <= getEndedAt(captured) + TIME_TOLERANCE_MS;
