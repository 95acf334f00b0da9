import { uniqBy } from "es-toolkit/array";
import { omit } from "es-toolkit/object";
import { MAX_PARTICIPANT_COUNT } from "../interactions/participants";
import { isAutomatedAddress, isExcludedAddress, normalizeEmailAddress } from "./address";
import { type AddressRules, isExternalAddress, isTeamAddress } from "./addressRules";
import type { MailAddress, MailMessage } from "./mailMessage";

const AUTOMATED_HEADER_NAMES = ["list-unsubscribe", "list-id", "x-autoreply", "x-autorespond"];
const GROUP_HEADER_NAMES = ["list-unsubscribe", "list-id", "precedence"];
const AUTOMATED_PRECEDENCE = /^(bulk|list|junk|auto_reply)/i;
const DELIVERY_REPORT_TYPE = /^multipart\/report/i;
/** Exchange exposes no headers for mail that it generated within the organization. */
const AUTOMATIC_REPLY_SUBJECT = /^(automatic reply|auto[- ]?reply|out of (the )?office):/i;

export type ScreeningRules = AddressRules & {
  /** Nothing that was received before this instant is captured. */
  earliestAt: number;
};

export type ScreenedMessage = {
  message: MailMessage;
  direction: "inbound" | "outbound";
  /** The external people, the sender first. Never empty. */
  participants: MailAddress[];
};

/** True for bulk mail, automatic replies (RFC 3834) and delivery reports. */
const isAutomatedMessage = ({ headers, subject, from }: MailMessage): boolean =>
  AUTOMATED_HEADER_NAMES.some((name) => name in headers) ||
  !/^no\b/i.test(headers["auto-submitted"] ?? "no") ||
  AUTOMATED_PRECEDENCE.test(headers.precedence ?? "") ||
  DELIVERY_REPORT_TYPE.test(headers["content-type"] ?? "") ||
  AUTOMATIC_REPLY_SUBJECT.test(subject) ||
  (from !== null && isAutomatedAddress(from.email));

/**
 * Returns a message that one of the team's Google Groups forwarded as its author sent it. A group
 * adds list headers, and replaces the sender of a domain that has a strict DMARC policy.
 */
const unwrapGroupMessage = (message: MailMessage, rules: ScreeningRules): MailMessage => {
  const { headers, from } = message;
  const groupAddress = /^list (\S+);/.exec(headers["mailing-list"] ?? "")?.[1]?.toLowerCase();
  if (!groupAddress || !isTeamAddress(groupAddress, rules)) return message;
  const author = normalizeEmailAddress(headers["x-original-sender"] ?? "");
  return {
    ...message,
    headers: omit(headers, GROUP_HEADER_NAMES),
    from: author && from?.email === groupAddress ? { email: author, name: null } : from,
  };
};

/** Returns the direction and external people of a message, or null when it is not captured. */
export const screenMessage = (
  receivedMessage: MailMessage,
  rules: ScreeningRules,
): ScreenedMessage | null => {
  const message = unwrapGroupMessage(receivedMessage, rules);
  const { from, location, recipients } = message;
  if (!from || location === "excluded" || message.receivedAt < rules.earliestAt) return null;
  if (message.isCalendarMessage || isAutomatedMessage(message)) return null;

  // A colleague's mail to a customer is outbound in every mailbox, so it is never read as theirs.
  const isOutbound = location === "sent" || isTeamAddress(from.email, rules);
  if (!isOutbound && isExcludedAddress(from.email, rules.exclusions)) return null;

  const participants = uniqBy(isOutbound ? recipients : [from, ...recipients], ({ email }) => email)
    .filter(({ email }) => isExternalAddress(email, rules))
    .slice(0, MAX_PARTICIPANT_COUNT);
  if (participants.length === 0) return null;
  return { message, direction: isOutbound ? "outbound" : "inbound", participants };
};
