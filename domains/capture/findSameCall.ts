import { minBy } from "es-toolkit/array/minBy";
import type { Interaction } from "../interactions/interaction";
import { MINUTE_MS, SECOND_MS } from "../shared/durations";
import { getEndedAt } from "../interactions/getEndedAt";

/** A member enters times from memory. */
const TIME_TOLERANCE_MS = 5 * MINUTE_MS;

const hasSameCounterpart = (manual: Interaction, captured: Interaction): boolean =>
  (manual.counterpartE164 !== null && manual.counterpartE164 === captured.counterpartE164) ||
  (manual.matchedRecordId !== null && manual.matchedRecordId === captured.matchedRecordId);

const canBeSameCall = (manual: Interaction, captured: Interaction): boolean =>
  manual.kind === "call" &&
  captured.kind === "call" &&
  (manual.direction === "missed") === (captured.direction === "missed") &&
  hasSameCounterpart(manual, captured) &&
  // A call that began after the entry was made is a new call, however close in time.
  captured.startedAt <= manual.capturedAt &&
  captured.startedAt <= getEndedAt(manual) + TIME_TOLERANCE_MS &&
  manual.startedAt <= getEndedAt(captured) + TIME_TOLERANCE_MS;

const getDifferenceMs = (manual: Interaction, captured: Interaction): number =>
  Math.abs(manual.startedAt - captured.startedAt) +
  Math.abs(manual.durationSec - captured.durationSec) * SECOND_MS;

/**
 * Returns the call-log call that a manual entry describes. An unanswered call and its redial are
 * both within the tolerance, so the closest in start and duration is chosen.
 */
export const findSameCall = (
  manual: Interaction,
  capturedCalls: Interaction[],
): Interaction | undefined =>
  minBy(
    capturedCalls.filter((captured) => canBeSameCall(manual, captured)),
    (captured) => getDifferenceMs(manual, captured),
  );
