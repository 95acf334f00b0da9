import type { ChatUser } from "@ringnote/domains/chat/operations";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import type { ModalView } from "@slack/types";
import {
  LogLevel,
  WebAPIPlatformError,
  WebAPIRateLimitedError,
  WebClient,
  type UsersInfoResponse,
} from "@slack/web-api";
import {
  AccessTokenRejectedError,
  catchNotFound,
  ProviderThrottledError,
  ProviderUnavailableError,
  ResourceNotFoundError,
} from "../errors";
import { encodeMessage, type SlackMessage } from "./blocks";

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const USER_PAGE_SIZE = 500;
const MAX_USER_PAGE_COUNT = 20;

const REJECTED_TOKEN_ERRORS = ["invalid_auth", "token_revoked", "account_inactive"];
const NOT_FOUND_ERRORS = ["not_found", "user_not_found", "users_not_found"];

export type SlackClient = {
  verifyToken: () => Promise<unknown>;
  listUsers: () => Promise<ChatUser[]>;
  findUser: (userId: string) => Promise<ChatUser | null>;
  findUserByEmail: (email: string) => Promise<ChatUser | null>;
  openView: (triggerId: string, view: ModalView) => Promise<unknown>;
  /** Returns false when the user has closed the view. */
  updateView: (viewId: string, view: ModalView) => Promise<boolean>;
  sendDirectMessage: (userId: string, message: SlackMessage) => Promise<unknown>;
};

const throwProviderError = (error: unknown): never => {
  if (error instanceof WebAPIRateLimitedError) {
    throw new ProviderThrottledError("Slack throttled the request", error.retryAfter * SECOND_MS);
  }
  const code = error instanceof WebAPIPlatformError ? error.data.error : "request_failed";
  const message = `The Slack request failed with error "${code}"`;
  if (REJECTED_TOKEN_ERRORS.includes(code)) throw new AccessTokenRejectedError(message);
  if (NOT_FOUND_ERRORS.includes(code)) throw new ResourceNotFoundError(message);
  throw Object.assign(new ProviderUnavailableError(message), { code });
};

/** Returns null for a bot or a deactivated user. Slackbot has `is_bot: false`. */
const toChatUser = (user: UsersInfoResponse["user"]): ChatUser | null => {
  if (!user?.id || user.deleted || user.is_bot || user.id === "USLACKBOT") return null;
  const email = user.is_email_confirmed ? user.profile?.email : undefined;
  const name = user.profile?.real_name || user.name || user.id;
  return { id: user.id, name, email: email?.toLowerCase() ?? null };
};

const readUser = async (request: Promise<UsersInfoResponse>): Promise<ChatUser | null> =>
  toChatUser((await request.catch(throwProviderError).catch(catchNotFound))?.user);

const listUsers = async (api: WebClient): Promise<ChatUser[]> => {
  const users: ChatUser[] = [];
  let cursor: string | undefined;
  for (let pageCount = 0; pageCount < MAX_USER_PAGE_COUNT; pageCount += 1) {
    const page = await api.users.list({ limit: USER_PAGE_SIZE, cursor }).catch(throwProviderError);
    users.push(...(page.members ?? []).flatMap((user) => toChatUser(user) ?? []));
    cursor = page.response_metadata?.next_cursor;
    if (!cursor) break;
  }
  return users;
};

/** No request is repeated: the SDK's default retries for 30 minutes and can post a message twice. */
export const createSlackClient = (
  origin: string,
  accessToken: string,
  timeoutMs: number,
): SlackClient => {
  const api = new WebClient(accessToken, {
    slackApiUrl: `${origin}/api/`,
    timeout: timeoutMs,
    retryConfig: { retries: 0 },
    rejectRateLimitedCalls: true,
    logLevel: LogLevel.ERROR,
  });
  return {
    verifyToken: () => api.auth.test().catch(throwProviderError),
    listUsers: () => listUsers(api),
    findUser: (user) => readUser(api.users.info({ user })),
    findUserByEmail: (email) => readUser(api.users.lookupByEmail({ email })),
    openView: (triggerId, view) =>
      api.views.open({ trigger_id: triggerId, view }).catch(throwProviderError),
    updateView: async (viewId, view) => {
      const update = api.views.update({ view_id: viewId, view }).catch(throwProviderError);
      return (await update.catch(catchNotFound)) !== null;
    },
    sendDirectMessage: async (users, message) => {
      const { channel } = await api.conversations.open({ users }).catch(throwProviderError);
      return api.chat
        .postMessage({
          ...encodeMessage(message),
          channel: String(channel?.id),
          unfurl_links: false,
        })
        .catch(throwProviderError);
    },
  };
};
