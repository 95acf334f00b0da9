import { normalizeEmailAddress } from "../email/address";
import { type AddressRules, isExternalAddress } from "../email/addressRules";
import type { MailAddress } from "../email/mailMessage";
import { MAX_PARTICIPANT_COUNT } from "../interactions/participants";
import type { Meeting } from "./meeting";

/** An external person who attends a meeting. */
export type Guest = MailAddress;

export type MeetingClassification =
  | { type: "attended"; meeting: Meeting; guests: Guest[] }
  /** Deleted, cancelled, declined, or never a meeting. */
  | { type: "cancelled" }
  | { type: "private" }
  /** Only colleagues, rooms and excluded people attend. */
  | { type: "internal" };

const selectGuests = ({ attendees }: Meeting, rules: AddressRules): Guest[] => {
  const guestsByEmail = new Map<string, Guest>();
  for (const attendee of attendees) {
    const email = normalizeEmailAddress(attendee.email);
    if (!email || attendee.isRoom || attendee.hasDeclined) continue;
    if (guestsByEmail.has(email) || !isExternalAddress(email, rules)) continue;
    // Outlook repeats the address as the name of someone that it does not know.
    const name = attendee.name?.includes("@") ? null : attendee.name?.trim();
    guestsByEmail.set(email, { email, name: name || null });
  }
  return [...guestsByEmail.values()].slice(0, MAX_PARTICIPANT_COUNT);
};

/** Only an `attended` meeting is stored. `meeting` is null when the calendar no longer has it. */
export const classifyMeeting = (
  meeting: Meeting | null,
  rules: AddressRules,
): MeetingClassification => {
  if (meeting?.isPrivate) return { type: "private" };
  if (!meeting || meeting.response === "declined" || meeting.isTimeBlock) {
    return { type: "cancelled" };
  }
  const guests = selectGuests(meeting, rules);
  return guests.length > 0 ? { type: "attended", meeting, guests } : { type: "internal" };
};
