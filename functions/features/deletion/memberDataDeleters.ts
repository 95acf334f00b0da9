import {
  getWorkspaceCollectionPath,
  type WorkspaceCollection,
} from "@ringnote/domains/shared/paths";
import { deleteDocuments, writeInBatches } from "../../core/batches";
import { getInteractionCollection } from "../../core/documents";
import type { MemberDataDeleter } from "../../core/feature";
import { resetCalendarCursor } from "../calendar/resetCalendarCursor";
import { deleteChatUnlink } from "../chat/linkChatUsers";
import { deleteConnections } from "../connections/disconnectAccount";
import { deleteCrmUnlink } from "../crmConnection/linkCrmUsers";
import { deleteRecordRequests } from "../crmRecords/deleteRecordRequests";
import { deleteDailySummaryDate } from "../reports/dailySummary";
import { resetLedgers } from "../reports/resetLedgers";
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

/** Like `createCollectionDeleter`, but keeps a document whose `field` is a remaining interaction. */
const createDerivedDeleter =
  (collection: WorkspaceCollection, field: string): MemberDataDeleter =>
  async (context, { id, workspaceId }) => {
    const { docs } = await context.firestore
      .collection(getWorkspaceCollectionPath(workspaceId, collection))
      .where("memberId", "==", id)
      .select(field)
      .get();
    const interactions = await getInteractionCollection(context, workspaceId)
      .where("memberId", "==", id)
      .select()
      .get();
    const remainingIds = new Set(interactions.docs.map((snapshot) => snapshot.id));
    const orphans = docs.filter((snapshot) => !remainingIds.has(snapshot.get(field)));
    await writeInBatches(context, orphans, (batch, { ref }) => batch.delete(ref));
  };

/**
 * What "Delete my data" deletes after the interactions, in order. An interaction that was captured
 * after the request remains, with what is derived from it.
 */
export const MEMBER_DATA_DELETERS: MemberDataDeleter[] = [
  deleteRecordRequests,
  resetCalendarCursor,
  createDerivedDeleter("meetingReminders", "interactionId"),
  createCollectionDeleter("pushes"),
  createDerivedDeleter("suggestions", "sourceInteractionId"),
  deleteSignalData,
  createDerivedDeleter("alerts", "interactionId"),
  createCollectionDeleter("alertSuppressions"),
  resetLedgers,
  createCollectionDeleter("chatRequests"),
];

/** What is also deleted when the member is removed or deletes their account. */
export const MEMBERSHIP_DELETERS: MemberDataDeleter[] = [
  deleteConnections,
  deleteCrmUnlink,
  deleteChatUnlink,
  createCollectionDeleter("feedback"),
  createCollectionDeleter("leadLists"),
  deleteDailySummaryDate,
];
