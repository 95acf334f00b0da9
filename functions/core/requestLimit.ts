import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";

export const MAX_REQUESTS_PER_MINUTE = 300;

let currentMinute = 0;
const requestCountsByUserId = new Map<string, number>();

/**
 * Counts one request of `userId`, and throws the reason `too_many_requests` past the limit. The
 * counts are in this instance's memory, so a request costs no Firestore operation and each instance
 * counts on its own. `enforceRateLimit` is exact across instances.
 */
export const enforceRequestLimit = (userId: string, now: number): void => {
  const minute = Math.floor(now / MINUTE_MS);
  if (minute !== currentMinute) requestCountsByUserId.clear();
  currentMinute = minute;

  const requestCount = (requestCountsByUserId.get(userId) ?? 0) + 1;
  if (requestCount > MAX_REQUESTS_PER_MINUTE) throw new OperationError("too_many_requests");
  requestCountsByUserId.set(userId, requestCount);
};
