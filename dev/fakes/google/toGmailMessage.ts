import type { FakeFolder, StoredEmail } from "../mail/fakeEmail";
import { toMimeMessage } from "../mail/toMimeMessage";

const SNIPPET_LENGTH = 200;
const MALFORMED_MIME = "From: \u0000\r\nContent-Type: multipart/mixed; boundary=\r\n\r\n--\ufffd";

const LABELS_BY_FOLDER: Record<FakeFolder, string[]> = {
  inbox: ["INBOX", "CATEGORY_PERSONAL"],
  archive: ["CATEGORY_PERSONAL"],
  sent: ["SENT"],
  drafts: ["DRAFT"],
  spam: ["SPAM"],
  trash: ["TRASH"],
};

export const estimateSize = (email: StoredEmail): number =>
  Math.round(((email.text.length + email.attachmentSizeBytes) * 4) / 3);

const listHeaders = (email: StoredEmail): { name: string; value: string }[] => {
  const mime = toMimeMessage({ ...email, attachmentSizeBytes: 0 }).asRaw();
  const [headerBlock = ""] = mime.replace(/,\r?\n /g, ", ").split(/\r?\n\r?\n/);
  return [...headerBlock.matchAll(/^([\w-]+): (.*)$/gm)].map(([, name = "", value = ""]) => ({
    name,
    value,
  }));
};

const encodeRaw = (email: StoredEmail): string => {
  const mime = email.defect === "malformed" ? MALFORMED_MIME : toMimeMessage(email).asRaw();
  return Buffer.from(mime).toString("base64url");
};

export const toGmailMessage = (email: StoredEmail, format: "raw" | "metadata"): object => ({
  id: email.id,
  threadId: email.threadId,
  labelIds: LABELS_BY_FOLDER[email.folder],
  internalDate: String(Math.floor(email.receivedAt)),
  sizeEstimate: estimateSize(email),
  snippet: email.text
    .slice(0, SNIPPET_LENGTH)
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`),
  ...(format === "raw" ? { raw: encodeRaw(email) } : { payload: { headers: listHeaders(email) } }),
});
