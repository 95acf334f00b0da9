import type { Member } from "@ringnote/domains/accounts/member";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { getPushTime } from "@ringnote/domains/push/pushRules";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { deleteDocuments } from "../../core/batches";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { getCollectionGroup, readMember } from "../../core/documents";
import { deliverPush, RETRY_DELAY_MS } from "./deliverPush";
import {
  getDeviceCollection,
  getPushCollection,
  type PushMessage,
  type PushReceipt,
} from "./pushDocuments";

const MAX_RECEIPTS_PER_RUN = 200;

/**
 * Sends `message` to each of the member's devices, once per `message.key`, within the member's
 * toggles and quiet hours. A provider's failure is retried by the schedule and never thrown.
 */
export const sendPush = async (
  context: ServerContext,
  member: Member,
  message: PushMessage,
): Promise<void> => {
  const now = context.getTime();
  const sendAt = getPushTime(member, message.kind, now);
  if (sendAt === null) return;
  const { docs: devices } = await getDeviceCollection(context, member.id).get();
  if (devices.length === 0) return;

  const isDelayed = sendAt > now;
  const receipt: PushReceipt = {
    id: deriveId("push", member.id, message.key),
    workspaceId: member.workspaceId,
    memberId: member.id,
    sendAt,
    // Unsent until the delivery ends, so that the schedule completes the push of a killed function.
    unsent: { message, deviceIds: devices.map(({ id }) => id) },
    dueAt: isDelayed ? sendAt : now + RETRY_DELAY_MS,
  };
  const reference = getPushCollection(context, member.workspaceId).doc(receipt.id);
  const isFirstCall = await tryConditionalWrite(reference.create(receipt));
  if (isFirstCall && !isDelayed) await deliverPush(context, receipt, message, devices);
};

/** Deletes the unsent pushes that open `path`. */
export const cancelPushes = (
  context: ServerContext,
  workspaceId: string,
  path: string,
): Promise<void> =>
  deleteDocuments(
    context,
    getPushCollection(context, workspaceId).where("unsent.message.path", "==", path),
  );

const processReceipt = async (
  context: ServerContext,
  snapshot: QueryDocumentSnapshot<PushReceipt>,
): Promise<void> => {
  const receipt = snapshot.data();
  if (!receipt.unsent) {
    await snapshot.ref.delete();
    return;
  }
  const claim = snapshot.ref.update(
    { dueAt: context.getTime() + RETRY_DELAY_MS },
    { lastUpdateTime: snapshot.updateTime },
  );
  if (!(await tryConditionalWrite(claim))) return;

  const { message, deviceIds } = receipt.unsent;
  const member = await readMember(context, receipt.memberId);
  const isEnabled = member !== null && !member.mutedNotifications.includes(message.kind);
  const { docs } = await getDeviceCollection(context, receipt.memberId).get();
  const devices = docs.filter(({ id }) => isEnabled && deviceIds.includes(id));
  await deliverPush(context, receipt, message, devices);
};

/** Sends delayed and failed pushes, and deletes expired receipts. */
export const processDueReceipts = async (context: ServerContext): Promise<void> => {
  const { docs } = await getCollectionGroup<PushReceipt>(context, "pushes")
    .where("dueAt", "<=", context.getTime())
    .limit(MAX_RECEIPTS_PER_RUN)
    .get();
  await Promise.all(docs.map((snapshot) => processReceipt(context, snapshot)));
};
