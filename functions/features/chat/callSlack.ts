import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import {
  CredentialRevokedError,
  ProviderThrottledError,
  ProviderUnavailableError,
} from "../../providers/errors";
import { getProviderSettings } from "../../providers/providerSettings";
import {
  createSlackClient,
  DEFAULT_TIMEOUT_MS,
  type SlackClient,
} from "../../providers/slack/client";
import { callWithCredential } from "../credentials/callWithCredential";
import { disconnectChat, getChatCredentialKey } from "./disconnectChat";

/**
 * Runs `request` as the workspace's bot. Refuses with `chat_unavailable`, or with
 * `chat_disconnected` after disconnecting a workspace whose token Slack rejects.
 */
export const callSlack = async <Result>(
  context: ServerContext,
  workspaceId: string,
  request: (client: SlackClient) => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> => {
  const { origin } = getProviderSettings(context.settings, "slack");
  try {
    return await callWithCredential(context, getChatCredentialKey(workspaceId), ({ accessToken }) =>
      request(createSlackClient(origin, accessToken, timeoutMs)),
    );
  } catch (error) {
    if (error instanceof CredentialRevokedError) {
      await disconnectChat(context, workspaceId);
      throw new OperationError("chat_disconnected");
    }
    if (error instanceof ProviderUnavailableError || error instanceof ProviderThrottledError) {
      context.logger.warn("Slack request failed", { workspaceId, ...describeError(error) });
      throw new OperationError("chat_unavailable");
    }
    throw error;
  }
};

/** A `catch` handler for work that may be skipped. It turns an `OperationError` into null. */
export const catchRefusal = (error: unknown): null => {
  if (error instanceof OperationError) return null;
  throw error;
};
