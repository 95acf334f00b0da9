import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { truncateText } from "@ringnote/domains/shared/truncateText";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { sendApnsNotification } from "../../providers/push/apns";
import { sendFcmNotification } from "../../providers/push/fcm";
import type { DeliveryResult, Notification } from "../../providers/push/notification";
import {
  getPushCollection,
  type Device,
  type PushMessage,
  type PushReceipt,
} from "./pushDocuments";

/** These lengths keep the payload under the 4,096 bytes that FCM and APNs accept. */
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 400;

const BRIEF_TIME_TO_LIVE_MS = 30 * MINUTE_MS;
export const RETRY_DELAY_MS = MINUTE_MS;
const RECEIPT_LIFETIME_MS = 30 * DAY_MS;
const RETRY_PERIOD_MS = 10 * MINUTE_MS;

const toNotification = (id: string, { kind, title, body, path }: PushMessage): Notification => ({
  id,
  title: truncateText(title, MAX_TITLE_LENGTH),
  body: truncateText(body, MAX_BODY_LENGTH),
  data: { path },
  timeToLiveMs: kind === "meeting_brief" ? BRIEF_TIME_TO_LIVE_MS : DAY_MS,
});

const sendToDevice = async (
  context: ServerContext,
  { platform, token, environment }: Device,
  notification: Notification,
): Promise<DeliveryResult | "not_configured"> => {
  if (platform === "android") return sendFcmNotification(context.messaging, token, notification);
  if (!context.settings.apns) return "not_configured";
  const device = { token, isProduction: environment === "production" };
  return sendApnsNotification(context.settings.apns, device, notification, context.getTime());
};

/** A member who signed out offline left the token behind, and the phone's next member has it now. */
const isTokenReassigned = async (
  context: ServerContext,
  device: QueryDocumentSnapshot<Device>,
): Promise<boolean> => {
  const { docs } = await context.firestore
    .collectionGroup("devices")
    .where("token", "==", device.data().token)
    .select()
    .get();
  return docs.some(
    ({ ref, updateTime }) => ref.path !== device.ref.path && updateTime > device.updateTime,
  );
};

/** Sends `message` to `devices`, deletes obsolete tokens, and stores the result in the receipt. */
export const deliverPush = async (
  context: ServerContext,
  receipt: PushReceipt,
  message: PushMessage,
  devices: QueryDocumentSnapshot<Device>[],
): Promise<void> => {
  const notification = toNotification(receipt.id, message);
  const failedDeviceIds: string[] = [];
  await Promise.all(
    devices.map(async (device) => {
      try {
        const isObsolete =
          (await isTokenReassigned(context, device)) ||
          (await sendToDevice(context, device.data(), notification)) === "invalid_token";
        if (!isObsolete) return;
        // The precondition keeps a token that the phone has replaced since the read.
        await tryConditionalWrite(device.ref.delete({ lastUpdateTime: device.updateTime }));
      } catch (error) {
        failedDeviceIds.push(device.id);
        context.logger.warn("Push failed", { pushId: receipt.id, ...describeError(error) });
      }
    }),
  );

  const now = context.getTime();
  const isFinished = failedDeviceIds.length === 0 || now >= receipt.sendAt + RETRY_PERIOD_MS;
  await tryConditionalWrite(
    getPushCollection(context, receipt.workspaceId)
      .doc(receipt.id)
      .update(
        isFinished
          ? { unsent: null, dueAt: receipt.sendAt + RECEIPT_LIFETIME_MS }
          : { unsent: { message, deviceIds: failedDeviceIds }, dueAt: now + RETRY_DELAY_MS },
      ),
  );
};
