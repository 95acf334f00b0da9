import { calendar } from "@googleapis/calendar";
import type { Meeting } from "@ringnote/domains/meetings/meeting";
import type { ServerSettings } from "../../core/settings";
import type { CalendarClient, TokenCaller } from "../calendarClient";
import { catchNotFound } from "../errors";
import { getProviderSettings } from "../oauth/providerSettings";
import { requestGoogle } from "./googleRequest";
import { toMeeting } from "./toMeeting";

const PAGE_SIZE = 2500;

export const createGoogleCalendar = (
  settings: ServerSettings,
  callProvider: TokenCaller,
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
        const page = await callProvider(({ accessToken }) =>
          requestGoogle(accessToken, (options) => events.list(parameters, options)),
        );
        meetings.push(...(page.items ?? []).flatMap((event) => toMeeting(event) ?? []));
        pageToken = page.nextPageToken ?? undefined;
      } while (pageToken);
      return meetings;
    },

    getMeeting: (eventId) =>
      callProvider(({ accessToken }) =>
        requestGoogle(accessToken, (options) =>
          events.get({ calendarId: "primary", eventId }, options),
        ),
      ).then(toMeeting, catchNotFound),
  };
};
