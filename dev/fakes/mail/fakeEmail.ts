export type FakeAddress = { address: string; name?: string };

export type FakeFolder = "inbox" | "archive" | "sent" | "drafts" | "spam" | "trash";

/** An email in one mailbox. */
export type StoredEmail = {
  id: string;
  /** The `Message-ID` header, with angle brackets. */
  messageId: string;
  threadId: string;
  folder: FakeFolder;
  receivedAt: number;
  /** When the email entered its folder. Default: `receivedAt`. */
  modifiedAt: number;
  from: FakeAddress;
  to: FakeAddress[];
  cc: FakeAddress[];
  subject: string;
  text: string;
  headers: Record<string, string>;
  isInvitation: boolean;
  attachmentSizeBytes: number;
  /** `malformed`: the content cannot be parsed. `server_error`: reading it returns 500. */
  defect: "malformed" | "server_error" | null;
};

/** By default an email arrives now, in the inbox, or in Sent when the owner is its sender. */
export type FakeEmail = Partial<Omit<StoredEmail, "id" | "from" | "to" | "cc">> & {
  from: FakeAddress | string;
  to?: (FakeAddress | string)[];
  cc?: (FakeAddress | string)[];
};
