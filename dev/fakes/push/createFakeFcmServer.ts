import express, { Router } from "express";
import type { TokenMessage } from "firebase-admin/messaging";
import type { FakeServerOptions } from "../startFakes";
import { createPushInbox, MAX_PAYLOAD_BYTES, type PushControls } from "./createPushInbox";

export const FCM_SEND_PATH = "/v1/messages/send";

const RESERVED_DATA_KEY = /^(from|message_type|google|gcm)/;

const isValidMessage = ({ token, data = {} }: TokenMessage): boolean =>
  typeof token === "string" &&
  token !== "" &&
  Buffer.byteLength(JSON.stringify(data)) <= MAX_PAYLOAD_BYTES &&
  Object.entries(data).every(
    ([key, value]) => typeof value === "string" && !RESERVED_DATA_KEY.test(key),
  );

/** Takes the Admin SDK's `Message` as JSON, and refuses with the SDK's error codes. */
export const createFakeFcmServer = ({
  getTime,
}: FakeServerOptions): PushControls & { router: Router } => {
  const inbox = createPushInbox(getTime);
  const router = Router().post(FCM_SEND_PATH, express.json(), (request, response) => {
    const message = request.body as TokenMessage;
    if (!isValidMessage(message)) {
      response.status(400).json({ code: "messaging/invalid-argument" });
      return;
    }
    const { title = "", message: body = "", body: customData = "{}" } = message.data ?? {};
    const { path } = JSON.parse(customData) as { path: string };
    const status = inbox.deliver({ token: message.token, title, body, path });
    if (status === "unregistered") {
      response.status(404).json({ code: "messaging/registration-token-not-registered" });
    } else if (status === "unavailable") {
      response.status(503).json({ code: "messaging/server-unavailable" });
    } else {
      response.json({ name: `messages/${inbox.controls.getRequestCount()}` });
    }
  });
  return { router, ...inbox.controls };
};
