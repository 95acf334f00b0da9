import type { Exclusion } from "../capture/exclusion";
import {
  isAutomatedAddress,
  isExcludedAddress,
  isInternalAddress,
  normalizeEmailAddress,
} from "../email/address";
import { truncateText } from "../shared/truncateText";
import type { Meeting } from "./meeting";

/** Salesforce relates at most 50 contacts to one Event. */
const MAX_GUEST_COUNT = 50;
const MAX_NAME_LENGTH = 120;

/** An external person who attends a meeting. */
export type Guest = { email: string; name: string | null };

export type GuestRule = {
  /** The lower-case addresses of the calendar's owner. */
  ownEmails: string[];
  internalDomains: string[];
  exclusions: Exclusion[];
};

export type MeetingClassification =
  | { type: "attended"; meeting: Meeting; guests: Guest[] }
  /** Deleted, cancelled, declined, or never a meeting. */
  | { type: "cancelled" }
  | { type: "private" }
  /** Only colleagues, rooms and excluded people attend. */
  | { type: "internal" };

const isExternal = (email: string, rule: GuestRule): boolean =>
  !rule.ownEmails.includes(email) &&
  !isInternalAddress(email, rule.internalDomains) &&
  !isExcludedAddress(email, rule.exclusions) &&
  !isAutomatedAddress(email);

const selectGuests = ({ attendees }: Meeting, rule: GuestRule): Guest[] => {
  const guestsByEmail = new Map<string, Guest>();
  for (const attendee of attendees) {
    const email = normalizeEmailAddress(attendee.email);
    if (!email || attendee.isRoom || attendee.hasDeclined) continue;
    if (guestsByEmail.has(email) || !isExternal(email, rule)) continue;
    // Outlook repeats the address as the name of someone that it does not know.
    const name = attendee.name?.includes("@") ? null : attendee.name?.trim();
    guestsByEmail.set(email, { email, name: name ? truncateText(name, MAX_NAME_LENGTH) : null });
  }
  return [...guestsByEmail.values()].slice(0, MAX_GUEST_COUNT);
};

/** Only an `attended` meeting is stored. `meeting` is null when the calendar no longer has it. */
export const classifyMeeting = (
  meeting: Meeting | null,
  rule: GuestRule,
): MeetingClassification => {
  if (meeting?.isPrivate) return { type: "private" };
  if (!meeting || meeting.response === "declined" || meeting.isTimeBlock) {
    return { type: "cancelled" };
  }
  const guests = selectGuests(meeting, rule);
  return guests.length > 0 ? { type: "attended", meeting, guests } : { type: "internal" };
};
