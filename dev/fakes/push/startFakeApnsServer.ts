import { createPublicKey } from "node:crypto";
import { once } from "node:events";
import { createServer, type Http2ServerRequest } from "node:http2";
import type { AddressInfo } from "node:net";
import { text as readText } from "node:stream/consumers";
import { setTimeout as delay } from "node:timers/promises";
import { jwtVerify } from "jose";
import { APNS_CLIENT } from "./apnsSettings";
import {
  createPushInbox,
  MAX_PAYLOAD_BYTES,
  type PushControls,
  type PushInbox,
  type PushStatus,
} from "./createPushInbox";

const MAX_COLLAPSE_ID_LENGTH = 64;

type Options = { host: string; port: number; getTime: () => number; latencyMs: number };

type ApnsResponse = { status: number; reason?: string };

type ApnsPayload = { aps: { alert: { title: string; body: string } }; body: { path: string } };

export type FakeApnsServer = { origin: string; controls: PushControls; stop: () => Promise<void> };

const DELIVERY_RESPONSES: Record<PushStatus, ApnsResponse> = {
  delivered: { status: 200 },
  unregistered: { status: 410, reason: "Unregistered" },
  unavailable: { status: 503, reason: "ServiceUnavailable" },
};

const isAuthorized = ({ headers }: Http2ServerRequest, now: number): Promise<boolean> =>
  jwtVerify(
    headers.authorization?.replace(/^bearer /, "") ?? "",
    createPublicKey(APNS_CLIENT.privateKey),
    {
      algorithms: ["ES256"],
      issuer: APNS_CLIENT.teamId,
      maxTokenAge: "1 hour",
      currentDate: new Date(now),
    },
  ).then(
    ({ protectedHeader }) => protectedHeader.kid === APNS_CLIENT.keyId,
    () => false,
  );

const handleRequest = async (
  inbox: PushInbox,
  request: Http2ServerRequest,
  now: number,
): Promise<ApnsResponse> => {
  const { method, url, headers } = request;
  const payload = await readText(request);
  const [, token] = /^\/3\/device\/(.+)$/.exec(url) ?? [];
  if (method !== "POST") return { status: 405, reason: "MethodNotAllowed" };
  if (!token) return { status: 404, reason: "BadPath" };
  if (!(await isAuthorized(request, now))) return { status: 403, reason: "InvalidProviderToken" };
  if (headers["apns-topic"] !== APNS_CLIENT.bundleId) return { status: 400, reason: "BadTopic" };
  if (headers["apns-push-type"] !== "alert") return { status: 400, reason: "InvalidPushType" };
  if ((headers["apns-collapse-id"]?.length ?? 0) > MAX_COLLAPSE_ID_LENGTH) {
    return { status: 400, reason: "BadCollapseId" };
  }
  if (!/^[0-9a-f]{64,}$/i.test(token)) return { status: 400, reason: "BadDeviceToken" };
  if (Buffer.byteLength(payload) > MAX_PAYLOAD_BYTES) {
    return { status: 413, reason: "PayloadTooLarge" };
  }
  const { aps, body } = JSON.parse(payload) as ApnsPayload;
  return DELIVERY_RESPONSES[inbox.deliver({ token, ...aps.alert, path: body.path })];
};

/** APNs accepts only HTTP/2, which Express cannot serve, so this fake has its own server. */
export const startFakeApnsServer = async (options: Options): Promise<FakeApnsServer> => {
  const { host, port, getTime, latencyMs } = options;
  const inbox = createPushInbox(getTime);
  const server = createServer(async (request, response) => {
    await delay(latencyMs);
    const { status, reason } = await handleRequest(inbox, request, getTime());
    response.writeHead(status).end(reason ? JSON.stringify({ reason }) : "");
  }).listen(port, host);
  await once(server, "listening");
  return {
    origin: `http://${host}:${(server.address() as AddressInfo).port}`,
    controls: inbox.controls,
    stop: async () => void (await once(server.close(), "close")),
  };
};
