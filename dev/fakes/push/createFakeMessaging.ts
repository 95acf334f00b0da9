import type { ServerContext } from "@ringnote/functions/core/context";
import { FCM_SEND_PATH } from "./createFakeFcmServer";

/** Replaces the Admin SDK's `Messaging`, whose address cannot be set, with a client of the fake. */
export const createFakeMessaging = (fcmOrigin: string): ServerContext["messaging"] => ({
  send: async (message) => {
    const response = await fetch(`${fcmOrigin}${FCM_SEND_PATH}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify(message),
    });
    const { name, code } = (await response.json()) as { name: string; code?: string };
    if (code) throw Object.assign(new Error(`FCM refused the message with "${code}"`), { code });
    return name;
  },
});
