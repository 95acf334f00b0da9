import { ALERT_CHANNEL_ID } from "@ringnote/domains/push/pushRules";
import type { Messaging } from "firebase-admin/messaging";
import type { DeliveryResult, Notification } from "./notification";

const INVALID_TOKEN_CODES: unknown[] = [
  "messaging/registration-token-not-registered",
  "messaging/invalid-registration-token",
];

/** Sends a data message with the keys that expo-notifications presents as a notification. */
export const sendFcmNotification = async (
  messaging: Pick<Messaging, "send">,
  token: string,
  { id, title, body, data, timeToLiveMs }: Notification,
): Promise<DeliveryResult> => {
  try {
    await messaging.send({
      token,
      data: {
        tag: id,
        title,
        message: body,
        channelId: ALERT_CHANNEL_ID,
        body: JSON.stringify(data),
      },
      android: { priority: "high", ttl: timeToLiveMs },
    });
    return "accepted";
  } catch (error) {
    if (error instanceof Error && "code" in error && INVALID_TOKEN_CODES.includes(error.code)) {
      return "invalid_token";
    }
    throw error;
  }
};
