import {
  getWorkspaceCollectionPath,
  type WorkspaceCollection,
} from "@ringnote/domains/shared/paths";
import { deleteDocuments } from "../../core/batches";
import type { MemberDataDeleter } from "../../core/feature";
import { deleteRecordRequests } from "../crmRecords/deleteRecordRequests";
import { deleteCalendarCursor } from "../calendar/deleteCalendarCursor";
import { deleteChatUnlink } from "../chat/linkChatUsers";
import { deleteConnections } from "../connections/disconnectAccount";
import { deleteDailySummaryDate } from "../reports/dailySummary";
import { deleteSignalData } from "../signals/deleteSignalData";

/** Returns a deleter of the documents in `collection` whose `memberId` is the member's id. */
const createCollectionDeleter =
  (collection: WorkspaceCollection): MemberDataDeleter =>
  (context, { id, workspaceId }) =>
    deleteDocuments(
      context,
      context.firestore
        .collection(getWorkspaceCollectionPath(workspaceId, collection))
        .where("memberId", "==", id),
    );

/**
 * What "Delete my data" deletes, in order. Interactions are first, so that no trigger derives new
 * data from them after a later deleter has run.
 */
export const MEMBER_DATA_DELETERS: MemberDataDeleter[] = [
  createCollectionDeleter("interactions"),

  // Salesforce
  deleteRecordRequests,

  // Calendar, briefings and push
  deleteCalendarCursor,
  createCollectionDeleter("meetingReminders"),
  createCollectionDeleter("pushes"),

  // Mail and suggestions
  createCollectionDeleter("suggestions"),

  // Signals, alerts and competitors
  deleteSignalData,
  createCollectionDeleter("alerts"),

  // Reports and risk
  createCollectionDeleter("ledgers"),
  createCollectionDeleter("ledgers"),
  createCollectionDeleter("ledgerChanges"),

  // Chat
  createCollectionDeleter("chatRequests"),
];

/** What is also deleted when the member is removed or deletes their account. */
export const MEMBERSHIP_DELETERS: MemberDataDeleter[] = [
  // Mailbox and calendar connections
  deleteConnections,

  // Chat
  deleteChatUnlink,

  createCollectionDeleter("feedback"),
  createCollectionDeleter("leadLists"),
  deleteDailySummaryDate,
];
