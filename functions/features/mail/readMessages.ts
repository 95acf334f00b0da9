import type { MailMessage } from "@ringnote/domains/email/mailMessage";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import pLimit from "p-limit";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { CredentialRevokedError, ProviderThrottledError } from "../../providers/errors";
import type { Mailbox } from "../../providers/mailbox";
import type { PendingMessage } from "./mailCursor";

/** With the backoff, a message that always fails leaves the cursor after about 30 days. */
const MAX_ATTEMPT_COUNT = 40;

/** The first retry is in the next poll. The delay then doubles, up to a day. */
const getBackoffMs = (attemptCount: number): number =>
  Math.min((2 ** (attemptCount - 1) - 1) * MINUTE_MS, DAY_MS);

export type ReadResult = {
  messages: MailMessage[];
  /** Those whose request failed, or was not sent after `mailboxError`. */
  remainingMessages: PendingMessage[];
  /** Throttling or a revocation, which concerns the whole mailbox and ends the reading. */
  mailboxError: Error | null;
};

export const readMessages = async (
  context: ServerContext,
  mailbox: Mailbox,
  pendingMessages: PendingMessage[],
): Promise<ReadResult> => {
  const result: ReadResult = { messages: [], remainingMessages: [], mailboxError: null };
  const limit = pLimit(mailbox.concurrency);

  const readMessage = async (pendingMessage: PendingMessage): Promise<void> => {
    if (result.mailboxError) {
      result.remainingMessages.push(pendingMessage);
      return;
    }
    try {
      const message = await mailbox.readMessage(pendingMessage.id);
      if (message) result.messages.push(message);
    } catch (error) {
      if (error instanceof ProviderThrottledError || error instanceof CredentialRevokedError) {
        result.mailboxError = error;
        result.remainingMessages.push(pendingMessage);
        return;
      }
      const attemptCount = pendingMessage.attemptCount + 1;
      context.logger.warn("Message request failed", { attemptCount, ...describeError(error) });
      if (attemptCount < MAX_ATTEMPT_COUNT) {
        const dueAt = context.getTime() + getBackoffMs(attemptCount);
        result.remainingMessages.push({ id: pendingMessage.id, attemptCount, dueAt });
      }
    }
  };

  await Promise.all(pendingMessages.map((pendingMessage) => limit(readMessage, pendingMessage)));
  return result;
};
