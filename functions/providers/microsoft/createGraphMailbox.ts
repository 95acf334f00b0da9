import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { catchNotFound } from "../errors";
import { MAX_CHANGE_COUNT, RANGE_PAGE_SIZE, type Mailbox } from "../mailbox";
import type { TokenCaller } from "../tokenCaller";
import {
  MESSAGE_FIELDS,
  parseGraphMessage,
  type FolderIds,
  type GraphMessage,
} from "./parseGraphMessage";
import { requestGraph, type GraphPage, type GraphRequest } from "./requestGraph";

/** A message can become visible after a newer one, so each poll repeats this much time. */
const OVERLAP_MS = 10 * MINUTE_MS;

type ChangedMessage = { id: string; parentFolderId: string; lastModifiedDateTime: string };

/** `knownKeys` are the messages changed since `since` that an earlier poll has returned. */
type ChangeState = { since: number; knownKeys: string[] };

/** A message in another folder counts as new, so that one moved out of Junk is read again. */
const getChangeKey = ({ id, parentFolderId }: ChangedMessage): string => `${id}/${parentFolderId}`;

const formatInstant = (instant: number): string =>
  new Date(instant).toISOString().replace(/\.\d+Z$/, "Z");

/** Graph requires the `$orderby` property to lead `$filter`. */
const buildListRequest = (
  property: "receivedDateTime" | "lastModifiedDateTime",
  { startAt, endAt }: { startAt: number; endAt: number | null },
  pageSize: number,
): GraphRequest => ({
  path: "/me/messages",
  query: {
    $filter: [
      `${property} ge ${formatInstant(startAt)}`,
      ...(endAt === null ? [] : [`${property} le ${formatInstant(endAt)}`]),
      "isDraft eq false",
    ].join(" and "),
    $orderby: `${property} desc`,
    $select: `${property},parentFolderId`,
    $top: String(pageSize),
  },
});

const advanceState = (since: number, messages: ChangedMessage[], now: number): ChangeState => {
  const times = messages.map(({ lastModifiedDateTime }) => Date.parse(lastModifiedDateTime));
  // `now` bounds the window, so that a message with a future date hides no later one.
  const nextSince = Math.max(since, Math.min(Math.max(...times), now) - OVERLAP_MS);
  const knownKeys = messages
    .filter(({ lastModifiedDateTime }) => lastModifiedDateTime >= formatInstant(nextSince))
    .map(getChangeKey);
  return { since: nextSince, knownKeys };
};

/**
 * Polls `/me/messages` by modification time, which also finds mail that is moved or delivered with
 * an earlier date. A delta query covers one folder and misses mail that rules move.
 */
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
      JSON.stringify({ since: context.getTime(), knownKeys: [] } satisfies ChangeState),

    listChanges: async (changeToken) => {
      const { since, knownKeys } = JSON.parse(changeToken) as ChangeState;
      const page = await request<GraphPage<ChangedMessage>>(
        buildListRequest("lastModifiedDateTime", { startAt: since, endAt: null }, MAX_CHANGE_COUNT),
      );
      if (page["@odata.nextLink"]) return null;
      return {
        ids: page.value
          .filter((message) => !knownKeys.includes(getChangeKey(message)))
          .map(({ id }) => id),
        changeToken: JSON.stringify(advanceState(since, page.value, context.getTime())),
      };
    },

    listRange: async (range, pageToken) => {
      const page = await request<GraphPage<{ id: string }>>(
        pageToken
          ? { path: pageToken }
          : buildListRequest("receivedDateTime", range, RANGE_PAGE_SIZE),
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
