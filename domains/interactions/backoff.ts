import { HOUR_MS, MINUTE_MS } from "../shared/durations";

const FIRST_RETRY_DELAYS_MS = [MINUTE_MS, 5 * MINUTE_MS, 30 * MINUTE_MS];
const MAX_ATTEMPTS = 10;

/** Returns when to retry after `failedAttemptCount` failures, or null once attempts are used up. */
export const getNextAttemptAt = (failedAttemptCount: number, now: number): number | null =>
  failedAttemptCount >= MAX_ATTEMPTS
    ? null
    : now + (FIRST_RETRY_DELAYS_MS[failedAttemptCount - 1] ?? HOUR_MS);
