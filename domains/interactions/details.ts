import { array, boolean, object, string, type InferType } from "yup";
import { dateSchema, nullableTextSchema } from "../shared/fields";

/** An external person on an email or a meeting. */
export const participantSchema = object({
  email: string().required(),
  name: nullableTextSchema,
  /** The CRM record that has this address and that the member may read. */
  recordId: nullableTextSchema,
});
export type Participant = InferType<typeof participantSchema>;

export const emailDetailsSchema = object({
  /** The id in the member's own mailbox, by which the text is fetched after a later match. */
  providerMessageId: string().required(),
  threadId: string().required(),
  /** The sender's new text, without quoted history. Null while the email is unmatched. */
  text: nullableTextSchema,
});
export type EmailDetails = InferType<typeof emailDetailsSchema>;

export const meetingDetailsSchema = object({
  /**
   * `cancelled` (also declined): the CRM Event goes, unless a member attends or wrote a summary.
   * `withdrawn` (made private): the CRM Event loses all that this member contributed.
   * The CRM sync then deletes the interaction, except a cancelled one with a summary.
   */
  status: string()
    .oneOf(["confirmed", "cancelled", "withdrawn"] as const)
    .required(),
  /** The inclusive dates of an all-day meeting. */
  allDay: object({ firstDate: dateSchema, lastDate: dateSchema }).nullable().defined(),
  location: nullableTextSchema,
  joinUrl: nullableTextSchema,
  isOrganizer: boolean().required(),
  /** True when the member organizes or has accepted the meeting, not while it is unanswered. */
  isAccepted: boolean().required(),
  /** The calendar event, which a poll after a reconnect fetches by id. */
  origin: object({ calendarId: string().required(), eventId: string().required() }).required(),
});
export type MeetingDetails = InferType<typeof meetingDetailsSchema>;

export const participantListSchema = array(participantSchema).required();
