import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import express, { type RequestHandler, type Response, type Router } from "express";
import { getQuery } from "../getQuery";
import { getRequestAccount } from "../identity/createFakeIdentity";
import type { FakeMailbox, FakeMailboxes, HistoryRecord } from "../mail/createFakeMailboxes";
import type { StoredEmail } from "../mail/fakeEmail";
import { sendGoogleError, sendGoogleFailure } from "./googleErrors";
import { estimateSize, toGmailMessage } from "./toGmailMessage";

const QUOTA_UNITS_PER_MINUTE = 6000;
const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;
const HISTORY_TYPES = { added: "messageAdded", removedFromSpam: "labelRemoved" };

type EmailFilter = (email: StoredEmail) => boolean;

/** Returns null for a search term that the fake does not implement. */
const parseSearchTerm = (term: string): EmailFilter | null => {
  const [operator, value] = term.split(":");
  if (operator === "after") return (email) => email.receivedAt > Number(value) * SECOND_MS;
  if (operator === "before") return (email) => email.receivedAt < Number(value) * SECOND_MS;
  if (operator === "larger") return (email) => estimateSize(email) > Number(value);
  if (term === "-in:drafts") return (email) => email.folder !== "drafts";
  // Every fake message is in the personal category.
  if (operator === "-category") return () => true;
  return null;
};

const selectPage = <Item>(
  items: Item[],
  query: URLSearchParams,
): { items: Item[] | undefined; nextPageToken: string | undefined } => {
  const start = Number(query.get("pageToken") ?? 0);
  const end = start + Math.min(Number(query.get("maxResults") ?? DEFAULT_PAGE_SIZE), MAX_PAGE_SIZE);
  return {
    // Gmail omits an empty list.
    items: items.length > start ? items.slice(start, end) : undefined,
    nextPageToken: items.length > end ? String(end) : undefined,
  };
};

const toReference = ({ id, threadId }: StoredEmail): object => ({ id, threadId });

const toHistory = ({ id, email, type }: HistoryRecord): object => ({
  id: String(id),
  ...(type === "added"
    ? { messagesAdded: [{ message: toReference(email) }] }
    : { labelsRemoved: [{ message: toReference(email), labelIds: ["SPAM"] }] }),
});

const sendNotFound = (response: Response): void =>
  sendGoogleError(response, 404, "notFound", "Requested entity was not found.");

/** Serves `/gmail/v1/users/me` for an authenticated request, with the per-user quota. */
export const createGmailRouter = (mailboxes: FakeMailboxes, getTime: () => number): Router => {
  const router = express.Router();
  const usageByAccountId = new Map<string, { windowStart: number; unitCount: number }>();

  const getMailbox = (response: Response): FakeMailbox =>
    mailboxes.getMailbox(getRequestAccount(response).email);

  const chargeQuota =
    (unitCount: number): RequestHandler =>
    (_request, response, next) => {
      const { id } = getRequestAccount(response);
      const previous = usageByAccountId.get(id);
      const isCurrent = previous && getTime() - previous.windowStart < MINUTE_MS;
      const usage = isCurrent ? previous : { windowStart: getTime(), unitCount: 0 };
      usage.unitCount += unitCount;
      usageByAccountId.set(id, usage);
      if (usage.unitCount > QUOTA_UNITS_PER_MINUTE) return sendGoogleFailure(response, "throttled");
      return next();
    };

  router.get("/profile", chargeQuota(1), (_request, response) => {
    const emailAddress = getRequestAccount(response).email;
    response.json({ emailAddress, historyId: String(getMailbox(response).historyId) });
  });

  router.get("/history", chargeQuota(2), (request, response) => {
    const query = getQuery(request);
    const mailbox = getMailbox(response);
    const startHistoryId = Number(query.get("startHistoryId"));
    if (!startHistoryId) return sendGoogleError(response, 400, "invalid", "Invalid startHistoryId");
    if (startHistoryId < mailbox.oldestHistoryId) return sendNotFound(response);

    const types = query.getAll("historyTypes");
    const records = mailbox.history
      .filter(({ id }) => id > startHistoryId)
      .filter(({ type }) => types.length === 0 || types.includes(HISTORY_TYPES[type]));
    const { items, nextPageToken } = selectPage(records, query);
    const historyId = String(mailbox.historyId);
    return void response.json({ history: items?.map(toHistory), nextPageToken, historyId });
  });

  router.get("/messages", chargeQuota(5), (request, response) => {
    const query = getQuery(request);
    const filters = (query.get("q")?.split(" ") ?? []).map(parseSearchTerm);
    if (filters.includes(null)) return sendGoogleError(response, 400, "invalid", "Invalid q");

    const emails = getMailbox(response)
      .emails.filter(({ folder }) => folder !== "spam" && folder !== "trash")
      .filter((email) => filters.every((filter) => filter?.(email)))
      .sort((first, second) => second.receivedAt - first.receivedAt);
    const { items, nextPageToken } = selectPage(emails, query);
    return void response.json({ messages: items?.map(toReference), nextPageToken });
  });

  router.get("/messages/:id", chargeQuota(20), (request, response) => {
    const format = getQuery(request).get("format");
    if (format !== "raw" && format !== "metadata") {
      return sendGoogleError(response, 400, "invalid", "The fake serves only raw and metadata");
    }
    if (!/^[0-9a-f]+$/.test(String(request.params.id))) {
      return sendGoogleError(response, 400, "invalidArgument", "Invalid id value");
    }
    const email = getMailbox(response).emails.find(({ id }) => id === request.params.id);
    if (!email) return sendNotFound(response);
    if (email.defect === "server_error") {
      return sendGoogleError(response, 500, "backendError", "Backend Error");
    }
    return void response.json(toGmailMessage(email, format));
  });

  return router;
};
