import { DAY_MS } from "../shared/durations";
import type { LedgerEntry } from "./ledger";

/** A message that has had no reply for this long no longer counts as waiting for one. */
export const MAX_WAIT_MS = 30 * DAY_MS;

/** `reply` is one member's entry; members who share the reply each have a response. */
export type Response = { reply: LedgerEntry; durationMs: number };

export type ResponseHistory = {
  responses: Response[];
  /** The messages of each record that have no reply yet, oldest first. */
  unansweredByRecord: Map<string, LedgerEntry[]>;
};

const isRequestForReply = ({ kind, direction }: LedgerEntry): boolean =>
  direction === "missed" || (direction === "inbound" && (kind === "email" || kind === "text"));

/**
 * Pairs the first unanswered inbound email, text or missed call of a record with the next outbound
 * interaction with that record. `entries` is oldest first.
 */
export const traceResponses = (entries: LedgerEntry[]): ResponseHistory => {
  const responses: Response[] = [];
  const unansweredByRecord = new Map<string, LedgerEntry[]>();
  const durationsByActivity = new Map<string, number>();

  for (const entry of entries) {
    const { recordIds } = entry.party;
    const [counterpartId] = recordIds;
    if (counterpartId && isRequestForReply(entry)) {
      const unanswered = unansweredByRecord.get(counterpartId) ?? [];
      unanswered.push(entry);
      unansweredByRecord.set(counterpartId, unanswered);
    } else if (entry.direction === "outbound") {
      let longestWaitMs = -1;
      for (const recordId of recordIds) {
        const request = unansweredByRecord
          .get(recordId)
          ?.find(({ startedAt }) => entry.startedAt - startedAt <= MAX_WAIT_MS);
        if (request) longestWaitMs = Math.max(longestWaitMs, entry.startedAt - request.startedAt);
        unansweredByRecord.delete(recordId);
      }
      if (longestWaitMs >= 0) durationsByActivity.set(entry.activityKey, longestWaitMs);
      const durationMs = durationsByActivity.get(entry.activityKey);
      if (durationMs !== undefined) responses.push({ reply: entry, durationMs });
    }
  }
  return { responses, unansweredByRecord };
};
