import type { Connection } from "@ringnote/domains/connections/connection";
import type { TimeRange } from "@ringnote/domains/shared/dateRange";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import type { Mailbox } from "../../providers/mailbox";

const HISTORY_IMPORT_MS = 30 * DAY_MS;
const CATCH_UP_OVERLAP_MS = HOUR_MS;

export type PendingMessage = { id: string; attemptCount: number; dueAt: number };

export const toPendingMessage = (id: string): PendingMessage => ({ id, attemptCount: 0, dueAt: 0 });

/** A time range that is still being read, page by page. */
export type Backfill = TimeRange & { pageToken: string | null };

export type MailCursor = {
  /** The connection's value. After a disconnection the cursor starts again. */
  connectedAt: number;
  /** Mail from before this instant is never captured. */
  earliestAt: number;
  changeToken: string;
  /** New messages, and those whose request failed. */
  pendingMessages: PendingMessage[];
  /** The history import and the gaps that expired change tokens left, newest first. */
  backfills: Backfill[];
};

/** Graph's timestamps have whole seconds, so mail of the connection's second counts as new. */
export const getLiveStart = ({ connectedAt }: Pick<Connection, "connectedAt">): number =>
  connectedAt - (connectedAt % SECOND_MS);

/** Takes the change token before it ends the range, so that no message falls between the two. */
export const createMailCursor = async (
  mailbox: Mailbox,
  connection: Connection,
  getTime: () => number,
): Promise<MailCursor> => {
  const importsHistory = connection.importedCount !== null;
  const earliestAt = getLiveStart(connection) - (importsHistory ? HISTORY_IMPORT_MS : 0);
  const changeToken = await mailbox.getChangeToken();
  return {
    connectedAt: connection.connectedAt,
    earliestAt,
    changeToken,
    pendingMessages: [],
    backfills: [{ startAt: earliestAt, endAt: getTime(), pageToken: null }],
  };
};

/** Queues the new messages, or the time since the last poll when the changes are unavailable. */
export const queueChanges = async (
  mailbox: Mailbox,
  connection: Connection,
  cursor: MailCursor,
  getTime: () => number,
): Promise<MailCursor> => {
  const changes = await mailbox.listChanges(cursor.changeToken);
  if (changes) {
    const newMessages = [...new Set(changes.ids)].map(toPendingMessage);
    const pendingMessages = [...newMessages, ...cursor.pendingMessages];
    return { ...cursor, changeToken: changes.changeToken, pendingMessages };
  }
  const changeToken = await mailbox.getChangeToken();
  const startAt = (connection.lastSyncedAt ?? connection.connectedAt) - CATCH_UP_OVERLAP_MS;
  const gap = { startAt, endAt: getTime(), pageToken: null };
  return { ...cursor, changeToken, backfills: [gap, ...cursor.backfills] };
};
