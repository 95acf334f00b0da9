import type { FakeAddress, FakeFolder, StoredEmail } from "../mail/fakeEmail";

export const WELL_KNOWN_FOLDER_NAMES: Record<FakeFolder, string> = {
  inbox: "inbox",
  archive: "archive",
  sent: "sentitems",
  drafts: "drafts",
  spam: "junkemail",
  trash: "deleteditems",
};

export const getFolderId = (wellKnownName: string): string =>
  Buffer.from(`folder/${wellKnownName}`).toString("base64url");

/** Without `Prefer: IdType="ImmutableId"`, an id changes with the message's folder. */
export const getGraphId = (email: StoredEmail, preferences: string): string =>
  preferences.includes('IdType="ImmutableId"') ? `${email.id}=` : `${email.folder}-${email.id}=`;

export const formatGraphInstant = (instant: number): string =>
  new Date(instant).toISOString().replace(/\.\d+Z$/, "Z");

const toRecipient = ({ address, name }: FakeAddress): object => ({
  emailAddress: { address, name: name ?? address },
});

/** Returns every property that the fake knows. `preferences` is the `Prefer` header. */
export const toGraphMessage = (
  email: StoredEmail,
  preferences: string,
): Record<string, unknown> => {
  const isMalformed = email.defect === "malformed";
  const headers = Object.entries(email.headers).map(([name, value]) => ({ name, value }));
  return {
    "@odata.type": email.isInvitation ? "#microsoft.graph.eventMessageRequest" : undefined,
    id: getGraphId(email, preferences),
    internetMessageId: email.messageId,
    conversationId: email.threadId,
    parentFolderId: getFolderId(WELL_KNOWN_FOLDER_NAMES[email.folder]),
    isDraft: email.folder === "drafts",
    receivedDateTime: formatGraphInstant(email.receivedAt),
    lastModifiedDateTime: formatGraphInstant(email.modifiedAt),
    subject: isMalformed ? null : email.subject,
    from: isMalformed ? undefined : toRecipient(email.from),
    toRecipients: (isMalformed ? [{ address: "/O=EXCHANGE/CN=USER" }] : email.to).map(toRecipient),
    ccRecipients: email.cc.map(toRecipient),
    bccRecipients: [],
    internetMessageHeaders: email.folder === "sent" ? undefined : headers,
    // Graph leaves quoted history in `uniqueBody` when the earlier message is not in the mailbox.
    uniqueBody: preferences.includes('outlook.body-content-type="text"')
      ? { contentType: "text", content: email.text }
      : { contentType: "html", content: `<html><body>${email.text}</body></html>` },
  };
};
