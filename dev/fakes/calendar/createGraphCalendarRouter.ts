import type { TimeRange } from "@ringnote/domains/shared/dateRange";
import express, { type Router } from "express";
import { getQuery } from "../getQuery";
import { getRequestAccount } from "../identity/createFakeIdentity";
import { sendGraphError } from "../microsoft/graphErrors";
import type { FakeCalendar } from "./createFakeCalendar";
import type { FakeEvent } from "./fakeEvent";
import { getGraphEventId, isInGraphCalendar, toGraphEvent } from "./toGraphEvent";

const DEFAULT_PAGE_SIZE = 10;
const MAX_PAGE_SIZE = 1000;
const SUPPORTED_PARAMETERS = ["startDateTime", "endDateTime", "$select", "$top", "$skip"];

/** The properties of `event` that this fake serves. Graph refuses an unknown one in `$select`. */
const PROPERTY_NAMES = `id iCalUId type subject body start end isAllDay isCancelled isDraft
  isOrganizer sensitivity showAs location onlineMeeting organizer attendees responseStatus`.split(
  /\s+/,
);

const getSelectedNames = (query: URLSearchParams): string[] =>
  query.get("$select")?.split(",") ?? PROPERTY_NAMES;

const isValidQuery = (query: URLSearchParams): boolean =>
  [...query.keys()].every((name) => SUPPORTED_PARAMETERS.includes(name)) &&
  getSelectedNames(query).every((name) => PROPERTY_NAMES.includes(name)) &&
  Number(query.get("$top")) <= MAX_PAGE_SIZE;

const toSelectedResource = (event: FakeEvent, email: string, query: URLSearchParams): object => {
  const resource = toGraphEvent(event, email);
  return Object.fromEntries(
    ["id", ...getSelectedNames(query)].map((name) => [name, resource[name]]),
  );
};

/** Serves `calendarView` and `events/{id}` of Microsoft Graph to an authenticated request. */
export const createGraphCalendarRouter = (calendar: FakeCalendar, origin: string): Router => {
  const router = express.Router();
  const listEvents = (email: string, range?: TimeRange): FakeEvent[] =>
    calendar.listEvents(email, range).filter((event) => isInGraphCalendar(event, email));

  router.use(["/calendarView", "/events"], (request, response, next) => {
    if (request.method !== "GET") {
      calendar.recordWriteRequest();
      return sendGraphError(response, 403, "ErrorAccessDenied", "Access is denied.");
    }
    if (isValidQuery(getQuery(request))) return next();
    return sendGraphError(response, 400, "RequestBroker--ParseUri", "The query is invalid.");
  });

  router.get("/calendarView", (request, response) => {
    const query = getQuery(request);
    const startAt = Date.parse(query.get("startDateTime") ?? "");
    const endAt = Date.parse(query.get("endDateTime") ?? "");
    if (!(startAt < endAt)) {
      const message = "This request requires a time window: StartDateTime and EndDateTime.";
      return sendGraphError(response, 400, "ErrorInvalidParameter", message);
    }

    const { email } = getRequestAccount(response);
    const { maxPageSize, omitsEvents } = calendar.getListBehavior(email);
    const events = omitsEvents ? [] : listEvents(email, { startAt, endAt });
    const offset = Number(query.get("$skip"));
    const nextOffset =
      offset + Math.min(Number(query.get("$top") ?? DEFAULT_PAGE_SIZE), maxPageSize);
    const nextQuery = new URLSearchParams(query);
    nextQuery.set("$skip", String(nextOffset));
    return response.json({
      value: events
        .slice(offset, nextOffset)
        .map((event) => toSelectedResource(event, email, query)),
      "@odata.nextLink":
        nextOffset < events.length ? `${origin}/v1.0/me/calendarView?${nextQuery}` : undefined,
    });
  });

  router.get("/events/:eventId", (request, response) => {
    const { email } = getRequestAccount(response);
    const event = listEvents(email).find(
      (candidate) => getGraphEventId(candidate, email) === request.params.eventId,
    );
    if (event) return response.json(toSelectedResource(event, email, getQuery(request)));
    const message = "The specified object was not found in the store.";
    return sendGraphError(response, 404, "ErrorItemNotFound", message);
  });

  return router;
};
