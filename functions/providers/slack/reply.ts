import { ProviderUnavailableError } from "../errors";
import { encodeMessage, type SlackMessage } from "./blocks";
import { DEFAULT_TIMEOUT_MS } from "./client";
import type { CommandRequest } from "./parseRequest";

export type ReplyTarget = Pick<CommandRequest, "responseUrl" | "isButton">;

/** Returns the body of a reply that only the caller sees. */
export const toPrivateReply = (message: SlackMessage): object => ({
  ...encodeMessage(message),
  response_type: "ephemeral",
});

/** Replies to a command. The reply to a button replaces the message that holds the button. */
export const sendReply = async (
  { responseUrl, isButton }: ReplyTarget,
  message: SlackMessage,
): Promise<void> => {
  const response = await fetch(responseUrl, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ ...toPrivateReply(message), replace_original: isButton }),
    signal: AbortSignal.timeout(DEFAULT_TIMEOUT_MS),
  }).catch(() => null);
  if (!response?.ok) {
    throw new ProviderUnavailableError(
      `The reply failed with status ${response?.status ?? "none"}`,
    );
  }
};
