import type { DateRange } from "../shared/dateRange";

/** An external person on an email or a meeting. */
export type Participant = {
  email: string;
  name: string | null;
  /** The CRM record that has this address and that the member may read. */
  recordId: string | null;
};

export type EmailDetails = {
  /** The id in the member's own mailbox, by which the text is fetched after a later match. */
  providerMessageId: string;
  threadId: string;
  /** The sender's new text, without quoted history. Null while the email is unmatched. */
  text: string | null;
};

export type MeetingDetails = {
  /**
   * `cancelled` (also declined): the CRM Event is deleted, unless a member attends or wrote a summary.
   * `withdrawn` (made private): the CRM Event loses all that this member contributed.
   * The CRM sync then deletes the interaction, except a cancelled one with a summary.
   */
  status: "confirmed" | "cancelled" | "withdrawn";
  /** The inclusive dates of an all-day meeting. */
  allDay: DateRange | null;
  location: string | null;
  joinUrl: string | null;
  isOrganizer: boolean;
  /** True when the member organizes or has accepted the meeting, not while it is unanswered. */
  isAccepted: boolean;
  /** The calendar event, which a poll after a reconnect fetches by id. */
  origin: { calendarId: string; eventId: string };
};
