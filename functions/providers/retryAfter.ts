import { SECOND_MS } from "@ringnote/domains/shared/durations";

/** Converts the seconds of a `Retry-After` header to milliseconds. Null when there is none. */
export const getRetryAfterMs = (headers: Pick<Headers, "get">): number | null =>
  Number(headers.get("retry-after")) * SECOND_MS || null;
