import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "./context";
import { defineRootCollection } from "./documents";

export type RateLimit = { name: string; maxRequestCount: number; windowMs: number };

/** `rateLimits/{name}_{subjectId}`: the requests of one subject in a fixed window. */
type RateLimitWindow = { requestCount: number; expiresAt: number };

const getRateLimitCollection = defineRootCollection<RateLimitWindow>("rateLimits");

/** Counts one request of `subjectId`. Throws the reason `rate_limited` past `maxRequestCount`. */
export const enforceRateLimit = (
  context: ServerContext,
  { name, maxRequestCount, windowMs }: RateLimit,
  subjectId: string,
): Promise<void> =>
  context.firestore.runTransaction(async (transaction) => {
    const reference = getRateLimitCollection(context).doc(`${name}_${subjectId}`);
    const now = context.getTime();
    const stored = (await transaction.get(reference)).data();
    const { requestCount, expiresAt } =
      stored && stored.expiresAt > now ? stored : { requestCount: 0, expiresAt: now + windowMs };

    if (requestCount >= maxRequestCount) {
      throw new OperationError("rate_limited", {
        minutes: Math.ceil((expiresAt - now) / MINUTE_MS),
      });
    }
    transaction.set(reference, { requestCount: requestCount + 1, expiresAt });
  });
