import type { gmail_v1 } from "@googleapis/gmail";
import type { MailMessage } from "@ringnote/domains/email/mailMessage";
import PostalMime, { type Address } from "postal-mime";
import { toMailAddresses } from "../mailbox";

/** Text parts precede attachments, so the rest of a message is not parsed. */
const MAX_RAW_LENGTH = 1_000_000;

const EXCLUDED_LABELS = [
  "DRAFT",
  "SPAM",
  "TRASH",
  "CHAT",
  "CATEGORY_PROMOTIONS",
  "CATEGORY_SOCIAL",
];

const getLocation = (labelIds: string[]): MailMessage["location"] => {
  if (labelIds.some((label) => EXCLUDED_LABELS.includes(label))) return "excluded";
  return labelIds.includes("SENT") ? "sent" : "received";
};

/** A `metadata` response becomes a MIME message without a body. */
const getMime = ({ raw, payload }: gmail_v1.Schema$Message): Buffer | string =>
  raw
    ? Buffer.from(raw.slice(0, MAX_RAW_LENGTH), "base64url")
    : `${(payload?.headers ?? []).map(({ name, value }) => `${name}: ${value}\r\n`).join("")}\r\n`;

const expandGroups = (addresses: Address[]): Address[] =>
  addresses.flatMap((address) => address.group ?? [address]);

/** Reads a `raw` or `metadata` response. Returns null when the MIME parser rejects it. */
export const parseGmailMessage = async (
  id: string,
  resource: gmail_v1.Schema$Message,
): Promise<MailMessage | null> => {
  const email = await PostalMime.parse(getMime(resource)).catch(() => null);
  if (!email) return null;
  const { to = [], cc = [], bcc = [] } = email;
  return {
    providerMessageId: id,
    internetMessageId: email.messageId ?? null,
    threadId: resource.threadId ?? id,
    location: getLocation(resource.labelIds ?? []),
    receivedAt: Number(resource.internalDate),
    from: toMailAddresses([email.from])[0] ?? null,
    recipients: toMailAddresses(expandGroups([...to, ...cc, ...bcc])),
    subject: email.subject ?? "",
    headers: Object.fromEntries(email.headers.map(({ key, value }) => [key, value])),
    isCalendarMessage: email.attachments.some(({ method }) => !!method),
    // Gmail escapes `snippet` as HTML.
    body: resource.raw ? { text: email.text, html: email.html } : { html: resource.snippet ?? "" },
  };
};
