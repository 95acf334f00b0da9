import type { MailMessage } from "@ringnote/domains/email/mailMessage";
import { toMailAddresses } from "../mailbox";

type GraphRecipient = { emailAddress?: { name?: string; address?: string } };

export type GraphMessage = {
  "@odata.type"?: string;
  id: string;
  internetMessageId?: string | null;
  conversationId?: string | null;
  parentFolderId: string;
  isDraft: boolean;
  receivedDateTime: string;
  subject?: string | null;
  from?: GraphRecipient | null;
  toRecipients?: GraphRecipient[];
  ccRecipients?: GraphRecipient[];
  bccRecipients?: GraphRecipient[];
  internetMessageHeaders?: { name: string; value: string }[];
  uniqueBody?: { content: string };
};

export type FolderIds = { sent: string; excluded: string[] };

export const MESSAGE_FIELDS: (keyof GraphMessage)[] = [
  "internetMessageId",
  "conversationId",
  "parentFolderId",
  "isDraft",
  "receivedDateTime",
  "subject",
  "from",
  "toRecipients",
  "ccRecipients",
  "bccRecipients",
  "internetMessageHeaders",
  "uniqueBody",
];

const getLocation = (resource: GraphMessage, folderIds: FolderIds): MailMessage["location"] => {
  if (resource.isDraft || folderIds.excluded.includes(resource.parentFolderId)) return "excluded";
  return resource.parentFolderId === folderIds.sent ? "sent" : "received";
};

/** Reads a message that was requested with `MESSAGE_FIELDS` and a plain-text body. */
export const parseGraphMessage = (resource: GraphMessage, folderIds: FolderIds): MailMessage => {
  const { toRecipients = [], ccRecipients = [], bccRecipients = [] } = resource;
  return {
    providerMessageId: resource.id,
    internetMessageId: resource.internetMessageId ?? null,
    threadId: resource.conversationId ?? resource.id,
    location: getLocation(resource, folderIds),
    receivedAt: Date.parse(resource.receivedDateTime),
    from: toMailAddresses([resource.from?.emailAddress])[0] ?? null,
    recipients: toMailAddresses(
      [...toRecipients, ...ccRecipients, ...bccRecipients].map(({ emailAddress }) => emailAddress),
    ),
    subject: resource.subject ?? "",
    headers: Object.fromEntries(
      (resource.internetMessageHeaders ?? []).map(({ name, value }) => [name.toLowerCase(), value]),
    ),
    isCalendarMessage: !!resource["@odata.type"]?.startsWith("#microsoft.graph.eventMessage"),
    body: { text: resource.uniqueBody?.content },
  };
};
