import { SECOND_MS } from "@ringnote/domains/shared/durations";

/** Returns the delay of a `Retry-After` header in seconds, or null when there is none. */
export const getRetryAfterMs = (headers: Pick<Headers, "get">): number | null =>
  Number(headers.get("retry-after")) * SECOND_MS || null;
