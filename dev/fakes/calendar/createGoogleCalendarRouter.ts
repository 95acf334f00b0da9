import express, { type Router } from "express";
import { getQuery } from "../getQuery";
import { sendGoogleError } from "../google/googleErrors";
import { getRequestAccount } from "../identity/createFakeIdentity";
import type { FakeCalendar } from "./createFakeCalendar";
import { CALENDAR_TIME_ZONE, getGoogleEventId, toGoogleEvent } from "./toGoogleEvent";

const DEFAULT_PAGE_SIZE = 250;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

/** The parameters that this fake implements. It serves a series only as its occurrences. */
const LIST_PARAMETER_PATTERNS: Record<string, RegExp> = {
  singleEvents: /^true$/,
  timeMin: TIMESTAMP_PATTERN,
  timeMax: TIMESTAMP_PATTERN,
  maxResults: /^[1-9]\d*$/,
  showDeleted: /^(true|false)$/,
  pageToken: /^offset\d+$/,
};

const findInvalidParameter = (query: URLSearchParams): string | undefined =>
  ["singleEvents", "timeMin", "timeMax", ...query.keys()].find(
    (name) => !LIST_PARAMETER_PATTERNS[name]?.test(query.get(name) ?? ""),
  );

/** Serves `events.list` and `events.get` of the Calendar API v3 to an authenticated request. */
export const createGoogleCalendarRouter = (calendar: FakeCalendar): Router => {
  const router = express.Router();

  router.use((request, response, next) => {
    if (request.method === "GET") return next();
    calendar.recordWriteRequest();
    return sendGoogleError(response, 403, "insufficientPermissions", "Insufficient Permission");
  });

  router.get("/calendars/primary/events", (request, response) => {
    const query = getQuery(request);
    const invalidParameter = findInvalidParameter(query);
    if (invalidParameter) {
      return sendGoogleError(response, 400, "invalid", `Invalid value of ${invalidParameter}`);
    }
    const startAt = Date.parse(query.get("timeMin") ?? "");
    const endAt = Date.parse(query.get("timeMax") ?? "");
    if (endAt <= startAt) {
      return sendGoogleError(response, 400, "timeRangeEmpty", "The time range is empty.");
    }

    const { email } = getRequestAccount(response);
    const { maxPageSize, omitsEvents } = calendar.getListBehavior(email);
    const events = omitsEvents ? [] : calendar.listEvents(email, { startAt, endAt });
    const offset = Number(query.get("pageToken")?.replace("offset", "") ?? 0);
    const pageSize = Math.min(Number(query.get("maxResults") ?? DEFAULT_PAGE_SIZE), maxPageSize);
    const nextOffset = offset + pageSize;
    return response.json({
      kind: "calendar#events",
      timeZone: CALENDAR_TIME_ZONE,
      // Filtered after paging, so that an empty page can precede more events, as at Google.
      items: events
        .slice(offset, nextOffset)
        .filter(({ isCancelled }) => !isCancelled || query.get("showDeleted") === "true")
        .map((event) => toGoogleEvent(event, email)),
      nextPageToken: nextOffset < events.length ? `offset${nextOffset}` : undefined,
    });
  });

  router.get("/calendars/primary/events/:eventId", (request, response) => {
    const { email } = getRequestAccount(response);
    const event = calendar
      .listEvents(email)
      .find((candidate) => getGoogleEventId(candidate) === request.params.eventId);
    if (!event) return sendGoogleError(response, 404, "notFound", "Not Found");
    return response.json(toGoogleEvent(event, email));
  });

  return router;
};
