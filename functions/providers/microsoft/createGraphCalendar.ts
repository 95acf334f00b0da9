import type { Meeting } from "@ringnote/domains/meetings/meeting";
import type { ServerSettings } from "../../core/settings";
import type { CalendarClient } from "../calendarClient";
import { catchNotFound } from "../errors";
import type { TokenCaller } from "../tokenCaller";
import { GRAPH_EVENT_FIELDS, parseGraphEvent, type GraphEvent } from "./parseGraphEvent";
import { requestGraph, type GraphPage, type GraphRequest } from "./requestGraph";

/** Below Graph's maximum of 1,000, because a page of event bodies can exceed its own timeout. */
const PAGE_SIZE = 250;
const SELECTED_FIELDS = GRAPH_EVENT_FIELDS.join(",");
const PREFERENCES = ['outlook.body-content-type="text"'];

/** Reads the plain `calendarView`: its delta form omits most fields of a series' occurrences. */
export const createGraphCalendar = (
  settings: ServerSettings,
  callWithToken: TokenCaller,
): CalendarClient => {
  const fetchResource = <Data>(request: GraphRequest): Promise<Data> =>
    callWithToken(({ accessToken }) =>
      requestGraph<Data>(settings, accessToken, { ...request, preferences: PREFERENCES }),
    );

  return {
    listMeetings: async ({ startAt, endAt }) => {
      const meetings: Meeting[] = [];
      let request: GraphRequest | null = {
        path: "/me/calendarView",
        query: {
          startDateTime: new Date(startAt).toISOString(),
          endDateTime: new Date(endAt).toISOString(),
          $select: SELECTED_FIELDS,
          $top: String(PAGE_SIZE),
        },
      };
      while (request) {
        const page: GraphPage<GraphEvent> = await fetchResource(request);
        meetings.push(...page.value.flatMap((event) => parseGraphEvent(event) ?? []));
        const nextLink = page["@odata.nextLink"];
        request = nextLink ? { path: nextLink } : null;
      }
      return meetings;
    },

    getMeeting: (eventId) =>
      fetchResource<GraphEvent>({
        path: `/me/events/${encodeURIComponent(eventId)}`,
        query: { $select: SELECTED_FIELDS },
      }).then(parseGraphEvent, catchNotFound),
  };
};
