import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { difference } from "es-toolkit";
import type { ServerContext } from "../../core/context";
import { MAX_CHANGE_COUNT, RANGE_PAGE_SIZE, type Mailbox } from "../../providers/mailbox";
import type { ServiceSync, SyncProgress, SyncRun } from "../connections/syncRun";
import {
  createMailCursor,
  queueChanges,
  toPendingMessage,
  type Backfill,
  type MailCursor,
  type PendingMessage,
} from "./mailCursor";
import { openMailbox } from "./openMailbox";
import { readMessages, type ReadResult } from "./readMessages";
import { storeMessages } from "./storeMessages";

/** Gmail's quota allows about 300 messages a minute in one mailbox. */
const MAX_MESSAGE_COUNT_PER_POLL = 250;
/** A backfill starts no page after this time, so that the next poll finds the lease free. */
const BACKFILL_TIME_LIMIT_MS = 35 * SECOND_MS;

type MailPoll = { context: ServerContext; run: SyncRun<MailCursor>; mailbox: Mailbox };
type MailProgress = SyncProgress<MailCursor> & Pick<ReadResult, "mailboxError">;

const captureMessages = async (
  { context, run, mailbox }: MailPoll,
  cursor: MailCursor,
  pendingMessages: PendingMessage[],
): Promise<ReadResult & { storedCount: number }> => {
  const result = await readMessages(context, mailbox, pendingMessages);
  const storedCount =
    result.messages.length > 0 ? await storeMessages(context, run, cursor, result.messages) : 0;
  return { ...result, storedCount };
};

const listDueMessages = ({ context }: MailPoll, cursor: MailCursor): PendingMessage[] =>
  cursor.pendingMessages.filter(({ dueAt }) => dueAt <= context.getTime());

const captureNewMessages = async (poll: MailPoll, cursor: MailCursor): Promise<MailProgress> => {
  const batch = listDueMessages(poll, cursor).slice(0, MAX_CHANGE_COUNT);
  const { remainingMessages, mailboxError } = await captureMessages(poll, cursor, batch);
  const pendingMessages = [...difference(cursor.pendingMessages, batch), ...remainingMessages];
  const { importedCount } = poll.run.connection;
  return { cursor: { ...cursor, pendingMessages }, importedCount, mailboxError };
};

const captureBackfillPage = async (
  poll: MailPoll,
  { cursor, importedCount }: MailProgress,
  backfill: Backfill,
): Promise<MailProgress> => {
  const { ids, nextPageToken } = await poll.mailbox.listRange(backfill, backfill.pageToken);
  const page = ids.map(toPendingMessage);
  const { storedCount, remainingMessages, mailboxError } = await captureMessages(
    poll,
    cursor,
    page,
  );

  const backfills = [
    ...(nextPageToken ? [{ ...backfill, pageToken: nextPageToken }] : []),
    ...cursor.backfills.slice(1),
  ];
  const isImporting = importedCount !== null && backfills.length > 0;
  return {
    cursor: {
      ...cursor,
      backfills,
      pendingMessages: [...cursor.pendingMessages, ...remainingMessages],
    },
    importedCount: isImporting ? importedCount + storedCount : null,
    mailboxError,
  };
};

/** Saves first, so that the poll after a backoff reads only the messages that remain. */
const saveProgress = async ({ run }: MailPoll, progress: MailProgress): Promise<void> => {
  await run.saveProgress(progress);
  if (progress.mailboxError) throw progress.mailboxError;
};

const readCursor = ({ context, run, mailbox }: MailPoll): Promise<MailCursor> =>
  run.cursor?.connectedAt === run.connection.connectedAt
    ? queueChanges(mailbox, run.connection, run.cursor, context.getTime)
    : createMailCursor(mailbox, run.connection, context.getTime);

/** Captures new mail, then continues the backfills with the quota and time that remain. */
export const syncMail: ServiceSync<MailCursor> = async (context, run) => {
  const deadline = context.getTime() + BACKFILL_TIME_LIMIT_MS;
  const mailbox = openMailbox(context, run.connection.provider, run.callProvider);
  const poll = { context, run, mailbox };
  const cursor = await readCursor(poll);

  const dueCount = listDueMessages(poll, cursor).length;
  if (dueCount === 0 && cursor.backfills.length === 0) {
    return run.saveProgress({ cursor, importedCount: null });
  }
  if (!(await run.readCaptureSettings()).captureRule.logEmails) {
    const idleCursor = { ...cursor, pendingMessages: [], backfills: [] };
    return run.saveProgress({ cursor: idleCursor, importedCount: null });
  }

  let progress = await captureNewMessages(poll, cursor);
  await saveProgress(poll, progress);

  const remainingCount = MAX_MESSAGE_COUNT_PER_POLL - dueCount;
  for (let pageCount = 1; pageCount * RANGE_PAGE_SIZE <= remainingCount; pageCount += 1) {
    const [backfill] = progress.cursor.backfills;
    if (!backfill || context.getTime() > deadline) return;
    progress = await captureBackfillPage(poll, progress, backfill);
    await saveProgress(poll, progress);
  }
};
