import { gmail } from "@googleapis/gmail";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { catchNotFound } from "../errors";
import { MAX_CHANGE_COUNT, RANGE_PAGE_SIZE, type Mailbox } from "../mailbox";
import { getProviderSettings } from "../providerSettings";
import type { TokenCaller } from "../tokenCaller";
import { parseGmailMessage } from "./parseGmailMessage";
import { requestGoogle } from "./requestGoogle";

/** `raw` includes attachments, so a larger message is read as headers and snippet. */
const MAX_RAW_SIZE_BYTES = 8_000_000;
const MAX_PAGE_SIZE = 500;
const RANGE_FILTER = "-in:drafts -category:promotions -category:social";

export const createGmailMailbox = (context: ServerContext, callWithToken: TokenCaller): Mailbox => {
  const rootUrl = getProviderSettings(context.settings, "google").gmailRootUrl;
  const { users } = gmail({ version: "v1", rootUrl });
  const userId = "me";

  const request = <Data>(send: Parameters<typeof requestGoogle<Data>>[1]): Promise<Data> =>
    callWithToken(({ accessToken }) => requestGoogle(accessToken, send));

  const listMessages = async (
    q: string,
    maxResults: number,
    pageToken?: string,
  ): ReturnType<Mailbox["listRange"]> => {
    const page = await request((options) =>
      users.messages.list({ userId, q, maxResults, pageToken }, options),
    );
    return {
      ids: (page.messages ?? []).flatMap(({ id }) => id ?? []),
      nextPageToken: page.nextPageToken ?? null,
    };
  };

  // One search costs 5 quota units; asking for the size of each message would cost 20 each.
  let oversizedMessages: Promise<{ ids: string[] }> | null = null;
  const isOversized = async (id: string): Promise<boolean> => {
    oversizedMessages ??= listMessages(`larger:${MAX_RAW_SIZE_BYTES}`, MAX_PAGE_SIZE);
    return (await oversizedMessages).ids.includes(id);
  };

  return {
    concurrency: 4,

    getChangeToken: async () =>
      String((await request((options) => users.getProfile({ userId }, options))).historyId),

    listChanges: async (startHistoryId) => {
      const historyTypes = ["messageAdded", "labelRemoved"];
      const page = await request((options) =>
        users.history.list(
          { userId, startHistoryId, historyTypes, maxResults: MAX_PAGE_SIZE },
          options,
        ),
      ).catch(catchNotFound);
      if (!page || page.nextPageToken) return null;

      const ids = (page.history ?? [])
        .flatMap(({ messagesAdded = [], labelsRemoved = [] }) => [
          ...messagesAdded,
          ...labelsRemoved.filter(({ labelIds }) => labelIds?.includes("SPAM")),
        ])
        .flatMap(({ message }) => message?.id ?? []);
      return ids.length > MAX_CHANGE_COUNT ? null : { ids, changeToken: String(page.historyId) };
    },

    listRange: ({ startAt, endAt }, pageToken) => {
      // Both bounds are exclusive and in whole seconds.
      const after = Math.floor(startAt / SECOND_MS) - 1;
      const before = Math.floor(endAt / SECOND_MS) + 1;
      const q = `after:${after} before:${before} ${RANGE_FILTER}`;
      return listMessages(q, RANGE_PAGE_SIZE, pageToken ?? undefined);
    },

    readMessage: async (id) => {
      const format = (await isOversized(id)) ? "metadata" : "raw";
      const resource = await request((options) =>
        users.messages.get({ userId, id, format }, options),
      ).catch(catchNotFound);
      return resource && parseGmailMessage(id, resource);
    },
  };
};
