import { createHmac } from "node:crypto";
import { SLACK_CLIENT } from "../clientCredentials";

export type SignedRequest = { headers: Record<string, string>; body: string };

/** Commands and interactions are form-encoded; events are JSON. */
export const signRequest = (content: URLSearchParams | object, now: number): SignedRequest => {
  const isForm = content instanceof URLSearchParams;
  const body = isForm ? content.toString() : JSON.stringify(content);
  const timestamp = String(Math.floor(now / 1000));
  const digest = createHmac("sha256", SLACK_CLIENT.signingSecret)
    .update(`v0:${timestamp}:${body}`)
    .digest("hex");
  const headers = {
    "Content-Type": isForm ? "application/x-www-form-urlencoded" : "application/json",
    "X-Slack-Request-Timestamp": timestamp,
    "X-Slack-Signature": `v0=${digest}`,
  };
  return { headers, body };
};
