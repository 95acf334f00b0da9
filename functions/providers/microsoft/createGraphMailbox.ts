import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { catchNotFound } from "../errors";
import { MAX_CHANGE_COUNT, RANGE_PAGE_SIZE, type Mailbox, type TokenCaller } from "../mailbox";
import { requestGraph, type GraphPage, type GraphRequest } from "./graphClient";
import {
  MESSAGE_FIELDS,
  parseGraphMessage,
  type FolderIds,
  type GraphMessage,
} from "./parseGraphMessage";

/** A message can become visible after a newer one, so each poll repeats this much time. */
const OVERLAP_MS = 10 * MINUTE_MS;

type ListedMessage = Pick<GraphMessage, "id" | "receivedDateTime">;

/** `knownIds` are the messages since `since` that an earlier poll has returned. */
type ChangeState = { since: number; knownIds: string[] };

const formatInstant = (instant: number): string =>
  new Date(instant).toISOString().replace(/\.\d+Z$/, "Z");

/** Graph requires the `$orderby` property to lead `$filter`. */
const buildListRequest = (start: number, end: number | null, pageSize: number): GraphRequest => ({
  path: "/me/messages",
  query: {
    $filter: [
      `receivedDateTime ge ${formatInstant(start)}`,
      ...(end === null ? [] : [`receivedDateTime le ${formatInstant(end)}`]),
      "isDraft eq false",
    ].join(" and "),
    $orderby: "receivedDateTime desc",
    $select: "receivedDateTime",
    $top: String(pageSize),
  },
});

const advanceState = (since: number, messages: ListedMessage[], now: number): ChangeState => {
  const times = messages.map(({ receivedDateTime }) => Date.parse(receivedDateTime));
  // `now` bounds the window, so that a message with a future date hides no later one.
  const nextSince = Math.max(since, Math.min(Math.max(...times), now) - OVERLAP_MS);
  const knownIds = messages
    .filter(({ receivedDateTime }) => receivedDateTime >= formatInstant(nextSince))
    .map(({ id }) => id);
  return { since: nextSince, knownIds };
};

/** Polls `/me/messages` by time. A delta query covers one folder and misses mail that rules move. */
export const createGraphMailbox = (context: ServerContext, callWithToken: TokenCaller): Mailbox => {
  const request = <Data>(graphRequest: GraphRequest): Promise<Data> =>
    callWithToken(({ accessToken }) =>
      requestGraph<Data>(context.settings, accessToken, graphRequest),
    );

  const readFolderId = async (name: string): Promise<string> =>
    (await request<{ id: string }>({ path: `/me/mailFolders/${name}`, query: { $select: "id" } }))
      .id;

  const readFolderIds = async (): Promise<FolderIds> => ({
    sent: await readFolderId("sentitems"),
    excluded: [await readFolderId("junkemail"), await readFolderId("deleteditems")],
  });
  let folderIds: Promise<FolderIds> | null = null;

  return {
    // Outlook allows four concurrent requests to a mailbox, shared with its calendar.
    concurrency: 2,

    getChangeToken: async () =>
      JSON.stringify({ since: context.getTime(), knownIds: [] } satisfies ChangeState),

    listChanges: async (changeToken) => {
      const { since, knownIds } = JSON.parse(changeToken) as ChangeState;
      const page = await request<GraphPage<ListedMessage>>(
        buildListRequest(since, null, MAX_CHANGE_COUNT),
      );
      if (page["@odata.nextLink"]) return null;
      return {
        ids: page.value.map(({ id }) => id).filter((id) => !knownIds.includes(id)),
        changeToken: JSON.stringify(advanceState(since, page.value, context.getTime())),
      };
    },

    listRange: async ({ start, end }, pageToken) => {
      const page = await request<GraphPage<ListedMessage>>(
        pageToken ? { path: pageToken } : buildListRequest(start, end, RANGE_PAGE_SIZE),
      );
      return {
        ids: page.value.map(({ id }) => id),
        nextPageToken: page["@odata.nextLink"] ?? null,
      };
    },

    readMessage: async (id) => {
      const knownFolderIds = await (folderIds ??= readFolderIds());
      const resource = await request<GraphMessage>({
        path: `/me/messages/${encodeURIComponent(id)}`,
        query: { $select: MESSAGE_FIELDS.join(",") },
        preferences: ['outlook.body-content-type="text"'],
      }).catch(catchNotFound);
      return resource && parseGraphMessage(resource, knownFolderIds);
    },
  };
};
