export type MailAddress = { email: string; name: string | null };

/** One message of a mailbox, in the same form for every provider. */
export type MailMessage = {
  providerMessageId: string;
  /** The `Message-ID` header, which is equal in every mailbox that holds the message. */
  internetMessageId: string | null;
  threadId: string;
  /** `excluded`: drafts, spam, trash, promotions and social notifications. */
  location: "sent" | "received" | "excluded";
  receivedAt: number;
  from: MailAddress | null;
  /** To, then Cc, then Bcc. */
  recipients: MailAddress[];
  subject: string;
  /** Values by lower-case header name. */
  headers: Record<string, string>;
  /** True for a meeting invitation, update, cancellation or response. */
  isCalendarMessage: boolean;
  body: MessageBody;
};

export type MessageBody = { text?: string | undefined; html?: string | undefined };
