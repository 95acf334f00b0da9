import type { Member } from "@ringnote/domains/accounts/member";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { isPushAllowed } from "@ringnote/domains/push/pushRules";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { deliverPush } from "./deliverPush";
import {
  getDeviceCollection,
  getPushCollection,
  type PushMessage,
  type PushReceipt,
} from "./pushDocuments";

const RECEIPT_LIFETIME_MS = 30 * DAY_MS;
const MAX_RECEIPTS_PER_RUN = 200;

/**
 * Sends `message` to each of the member's devices, once per `message.key`. A muted kind and quiet
 * hours drop it. A provider's failure is retried by the schedule and never thrown.
 */
export const sendPush = async (
  context: ServerContext,
  member: Member,
  message: PushMessage,
): Promise<void> => {
  const now = context.getTime();
  if (!isPushAllowed(member, message.kind, now)) return;
  const { docs: devices } = await getDeviceCollection(context, member.id).get();
  if (devices.length === 0) return;

  const receipt: PushReceipt = {
    id: deriveId("push", member.id, message.key),
    workspaceId: member.workspaceId,
    memberId: member.id,
    createdAt: now,
    retry: null,
    dueAt: now + RECEIPT_LIFETIME_MS,
  };
  const reference = getPushCollection(context, member.workspaceId).doc(receipt.id);
  if (await tryConditionalWrite(reference.create(receipt))) {
    await deliverPush(context, receipt, message, devices);
  }
};

const processReceipt = async (
  context: ServerContext,
  snapshot: QueryDocumentSnapshot<PushReceipt>,
): Promise<void> => {
  const receipt = snapshot.data();
  if (!receipt.retry) {
    await snapshot.ref.delete();
    return;
  }
  const claim = snapshot.ref.update(
    { retry: null, dueAt: receipt.createdAt + RECEIPT_LIFETIME_MS },
    { lastUpdateTime: snapshot.updateTime },
  );
  if (!(await tryConditionalWrite(claim))) return;

  const { message, deviceIds } = receipt.retry;
  const { docs } = await getDeviceCollection(context, receipt.memberId).get();
  const devices = docs.filter(({ id }) => deviceIds.includes(id));
  await deliverPush(context, receipt, message, devices);
};

/** Retries the pushes that a provider refused, and deletes expired receipts. */
export const processDueReceipts = async (context: ServerContext): Promise<void> => {
  const { docs } = await (
    context.firestore.collectionGroup("pushes") as unknown as Query<PushReceipt>
  )
    .where("dueAt", "<=", context.getTime())
    .limit(MAX_RECEIPTS_PER_RUN)
    .get();
  await Promise.all(docs.map((snapshot) => processReceipt(context, snapshot)));
};
