import express, { type Request, type Response, type Router } from "express";
import { getQuery } from "../getQuery";
import { getRequestAccount } from "../identity/createFakeIdentity";
import type { FakeMailboxes } from "../mail/createFakeMailboxes";
import type { StoredEmail } from "../mail/fakeEmail";
import { sendGraphError } from "./graphErrors";
import {
  formatGraphInstant,
  getFolderId,
  getGraphId,
  toGraphMessage,
  WELL_KNOWN_FOLDER_NAMES,
} from "./toGraphMessage";

const DEFAULT_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 1000;
const EXPLICIT_ONLY_FIELDS = ["uniqueBody", "internetMessageHeaders"];

const TIME_FIELDS: Record<string, "receivedAt" | "modifiedAt"> = {
  receivedDateTime: "receivedAt",
  lastModifiedDateTime: "modifiedAt",
};

type EmailFilter = (email: StoredEmail) => boolean;

/** Returns null for a clause that the fake does not implement. */
const parseClause = (clause: string): EmailFilter | null => {
  if (clause === "isDraft eq false") return (email) => email.folder !== "drafts";
  const [, property = "", operator, bound] = /^(\w+) (ge|le) (\S+Z)$/.exec(clause) ?? [];
  const field = TIME_FIELDS[property];
  if (!field || !bound) return null;
  return (email) => {
    const difference = Date.parse(formatGraphInstant(email[field])) - Date.parse(bound);
    return operator === "ge" ? difference >= 0 : difference <= 0;
  };
};

const toResource = (request: Request, email: StoredEmail): object => {
  const selectedFields = getQuery(request).get("$select")?.split(",");
  const isSelected = (field: string): boolean =>
    selectedFields
      ? ["id", "@odata.type", ...selectedFields].includes(field)
      : !EXPLICIT_ONLY_FIELDS.includes(field);
  const message = toGraphMessage(email, request.get("prefer") ?? "");
  return Object.fromEntries(Object.entries(message).filter(([field]) => isSelected(field)));
};

/** Serves the mail resources under `/v1.0/me` for an authenticated request. */
export const createGraphMailRouter = (mailboxes: FakeMailboxes, origin: string): Router => {
  const router = express.Router();
  const listEmails = (response: Response): StoredEmail[] =>
    mailboxes.getMailbox(getRequestAccount(response).email).emails;

  router.get("/mailFolders/:name", ({ params }, response) =>
    Object.values(WELL_KNOWN_FOLDER_NAMES).includes(params.name)
      ? void response.json({ id: getFolderId(params.name) })
      : sendGraphError(response, 400, "ErrorInvalidIdMalformed", "Id is malformed."),
  );

  router.get("/messages", (request, response) => {
    const query = getQuery(request);
    const clauses = query.get("$filter")?.split(" and ") ?? [];
    const filters = clauses.map(parseClause);
    const pageSize = Number(query.get("$top") ?? DEFAULT_PAGE_SIZE);
    const [, orderProperty = ""] = /^(\w+) desc$/.exec(query.get("$orderby") ?? "") ?? [];
    const orderField = TIME_FIELDS[orderProperty];
    if (filters.includes(null) || !orderField || pageSize > MAX_PAGE_SIZE) {
      return sendGraphError(response, 400, "BadRequest", "Invalid $filter, $orderby or $top.");
    }
    if (clauses[0] && !clauses[0].startsWith(orderProperty)) {
      return sendGraphError(response, 400, "InefficientFilter", "The restriction is too complex.");
    }

    const emails = listEmails(response)
      .filter((email) => filters.every((filter) => filter?.(email)))
      .sort((first, second) => second[orderField] - first[orderField]);
    const start = Number(query.get("$skip") ?? 0);
    const end = start + pageSize;
    query.set("$skip", String(end));
    return void response.json({
      value: emails.slice(start, end).map((email) => toResource(request, email)),
      "@odata.nextLink": emails.length > end ? `${origin}/v1.0/me/messages?${query}` : undefined,
    });
  });

  router.get("/messages/:id", (request, response) => {
    if (!request.params.id.endsWith("=")) {
      return sendGraphError(response, 400, "ErrorInvalidIdMalformed", "Id is malformed.");
    }
    const preferences = request.get("prefer") ?? "";
    const email = listEmails(response).find(
      (candidate) => getGraphId(candidate, preferences) === request.params.id,
    );
    if (!email) return sendGraphError(response, 404, "ErrorItemNotFound", "Object not found.");
    if (email.defect === "server_error") {
      return sendGraphError(response, 500, "ErrorCorruptData", "Data is corrupt.");
    }
    return void response.json(toResource(request, email));
  });

  return router;
};
