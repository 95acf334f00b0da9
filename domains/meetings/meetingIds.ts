import type { Connection } from "../connections/connection";
import { deriveId } from "../interactions/interactionId";
import type { Meeting } from "./meeting";

/** Identifies the account behind a connection, so that event ids of two accounts never mix. */
export const getCalendarId = (connection: Pick<Connection, "provider" | "accountEmail">): string =>
  deriveId("calendar", connection.provider, connection.accountEmail.toLowerCase());

export const getMeetingInteractionId = (memberId: string, meeting: Meeting): string =>
  deriveId("meeting", memberId, meeting.occurrenceKey);

/** The CRM external key that every member who attends the occurrence shares. */
export const getMeetingSharedKey = (workspaceId: string, meeting: Meeting): string =>
  deriveId("sharedMeeting", workspaceId, meeting.occurrenceKey);

/** Changes exactly when a field that Ringnote reads changes. */
export const getMeetingHash = (meeting: Meeting): string => deriveId(JSON.stringify(meeting));
