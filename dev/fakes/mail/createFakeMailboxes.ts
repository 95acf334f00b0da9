import { randomBytes, randomUUID } from "node:crypto";
import type { FakeAddress, FakeEmail, FakeFolder, StoredEmail } from "./fakeEmail";

export type HistoryRecord = { id: number; email: StoredEmail; type: "added" | "removedFromSpam" };

export type FakeMailbox = {
  emails: StoredEmail[];
  history: HistoryRecord[];
  historyId: number;
  /** A history request that starts before this id is refused. */
  oldestHistoryId: number;
};

/** `owner` is the mailbox's email address. */
export type FakeMailboxes = {
  getMailbox: (owner: string) => FakeMailbox;
  /** Puts `email` into one mailbox. Pass one `messageId` to deliver it to several. */
  deliver: (owner: string, email: FakeEmail) => StoredEmail;
  move: (owner: string, email: StoredEmail, folder: FakeFolder) => void;
  deletePermanently: (owner: string, email: StoredEmail) => void;
  expireHistory: (owner: string) => void;
};

/** Gmail's history ids increase but are not contiguous. */
const HISTORY_ID_STEP = 7;

const toAddress = (address: FakeAddress | string): FakeAddress =>
  typeof address === "string" ? { address } : address;

export const createFakeMailboxes = (getTime: () => number): FakeMailboxes => {
  const mailboxesByOwner = new Map<string, FakeMailbox>();

  const getMailbox = (owner: string): FakeMailbox => {
    const emptyMailbox = { emails: [], history: [], historyId: 1000, oldestHistoryId: 0 };
    const mailbox = mailboxesByOwner.get(owner) ?? emptyMailbox;
    mailboxesByOwner.set(owner, mailbox);
    return mailbox;
  };

  const addHistory = (owner: string, record: Omit<HistoryRecord, "id">): void => {
    const mailbox = getMailbox(owner);
    mailbox.historyId += HISTORY_ID_STEP;
    mailbox.history.push({ id: mailbox.historyId, ...record });
  };

  return {
    getMailbox,
    deliver: (owner, { from, to = [owner], cc = [], ...fields }) => {
      const id = randomBytes(8).toString("hex");
      const email: StoredEmail = {
        id,
        messageId: `<${randomUUID()}@mail.example>`,
        threadId: id,
        folder: toAddress(from).address === owner ? "sent" : "inbox",
        receivedAt: getTime(),
        modifiedAt: fields.receivedAt ?? getTime(),
        subject: "Next steps",
        text: "",
        headers: {},
        isInvitation: false,
        attachmentSizeBytes: 0,
        defect: null,
        ...fields,
        from: toAddress(from),
        to: to.map(toAddress),
        cc: cc.map(toAddress),
      };
      getMailbox(owner).emails.push(email);
      addHistory(owner, { email, type: "added" });
      return email;
    },
    move: (owner, email, folder) => {
      if (email.folder === "spam") addHistory(owner, { email, type: "removedFromSpam" });
      email.folder = folder;
      email.modifiedAt = getTime();
    },
    deletePermanently: (owner, email) => {
      const mailbox = getMailbox(owner);
      mailbox.emails = mailbox.emails.filter((other) => other !== email);
    },
    expireHistory: (owner) => {
      const mailbox = getMailbox(owner);
      mailbox.historyId += HISTORY_ID_STEP;
      mailbox.oldestHistoryId = mailbox.historyId;
    },
  };
};
