import { createHmac, timingSafeEqual } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import type { Request } from "firebase-functions/https";

/** The largest accepted difference between a request's timestamp and the server's time. */
export const MAX_REQUEST_AGE_MS = 5 * MINUTE_MS;

/** Tests that Slack signed the exact bytes of `request` within `MAX_REQUEST_AGE_MS` of `now`. */
export const hasValidSignature = (
  request: Request,
  signingSecret: string,
  now: number,
): boolean => {
  const timestamp = request.get("X-Slack-Request-Timestamp") ?? "";
  const isRecent = Math.abs(now - Number(timestamp) * SECOND_MS) <= MAX_REQUEST_AGE_MS;
  if (!isRecent || !request.rawBody) return false;

  const hmac = createHmac("sha256", signingSecret)
    .update(`v0:${timestamp}:`)
    .update(request.rawBody);
  const expected = Buffer.from(`v0=${hmac.digest("hex")}`);
  const received = Buffer.from(request.get("X-Slack-Signature") ?? "");
  return received.length === expected.length && timingSafeEqual(received, expected);
};
