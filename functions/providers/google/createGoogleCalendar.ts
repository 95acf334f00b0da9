import { calendar } from "@googleapis/calendar";
import type { Meeting } from "@ringnote/domains/meetings/meeting";
import type { ServerSettings } from "../../core/settings";
import type { CalendarClient } from "../calendarClient";
import { catchNotFound } from "../errors";
import { getProviderSettings } from "../providerSettings";
import type { TokenCaller } from "../tokenCaller";
import { parseGoogleEvent } from "./parseGoogleEvent";
import { requestGoogle } from "./requestGoogle";

const PAGE_SIZE = 2500;

export const createGoogleCalendar = (
  settings: ServerSettings,
  callWithToken: TokenCaller,
): CalendarClient => {
  const { calendarRootUrl } = getProviderSettings(settings, "google");
  const { events } = calendar({ version: "v3", rootUrl: calendarRootUrl });

  return {
    listMeetings: async ({ startAt, endAt }) => {
      const meetings: Meeting[] = [];
      let pageToken: string | undefined;
      do {
        const parameters = {
          calendarId: "primary",
          singleEvents: true,
          timeMin: new Date(startAt).toISOString(),
          timeMax: new Date(endAt).toISOString(),
          maxResults: PAGE_SIZE,
          pageToken,
        };
        const page = await callWithToken(({ accessToken }) =>
          requestGoogle(accessToken, (options) => events.list(parameters, options)),
        );
        meetings.push(...(page.items ?? []).flatMap((event) => parseGoogleEvent(event) ?? []));
        pageToken = page.nextPageToken ?? undefined;
      } while (pageToken);
      return meetings;
    },

    getMeeting: (eventId) =>
      callWithToken(({ accessToken }) =>
        requestGoogle(accessToken, (options) =>
          events.get({ calendarId: "primary", eventId }, options),
        ),
      ).then(parseGoogleEvent, catchNotFound),
  };
};
