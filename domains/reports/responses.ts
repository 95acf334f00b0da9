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
      const waitsMs = recordIds
        .flatMap((recordId) => unansweredByRecord.get(recordId) ?? [])
        .map((request) => entry.startedAt - request.startedAt)
        .filter((waitMs) => waitMs <= MAX_WAIT_MS);
      recordIds.forEach((recordId) => unansweredByRecord.delete(recordId));
      if (waitsMs.length > 0) durationsByActivity.set(entry.activityKey, Math.max(...waitsMs));
      const durationMs = durationsByActivity.get(entry.activityKey);
      if (durationMs !== undefined) responses.push({ reply: entry, durationMs });
    }
  }
  return { responses, unansweredByRecord };
};
