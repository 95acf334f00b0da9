import { createPrivateKey } from "node:crypto";
import { once } from "node:events";
import { connect, type IncomingHttpHeaders, type OutgoingHttpHeaders } from "node:http2";
import { text as readText } from "node:stream/consumers";
import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import { SignJWT } from "jose";
import type { ApnsSettings } from "../../core/settings";
import { ProviderUnavailableError } from "../errors";
import type { DeliveryResult, Notification } from "./notification";

const TIMEOUT_MS = 10 * SECOND_MS;

/** APNs refuses a provider token older than 60 minutes, and a new one within 20 minutes. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;

const INVALID_TOKEN_REASONS = ["Unregistered", "ExpiredToken", "BadDeviceToken"];

type ApnsDevice = { token: string; isProduction: boolean };

const providerTokens = new Map<string, { token: Promise<string>; issuedAt: number }>();

const toSeconds = (instant: number): number => Math.floor(instant / SECOND_MS);

const getProviderToken = (settings: ApnsSettings, now: number): Promise<string> => {
  const cached = providerTokens.get(settings.privateKey);
  if (cached && Math.abs(now - cached.issuedAt) < PROVIDER_TOKEN_LIFETIME_MS) return cached.token;

  const token = new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: settings.keyId })
    .setIssuer(settings.teamId)
    .setIssuedAt(toSeconds(now))
    .sign(createPrivateKey(settings.privateKey));
  providerTokens.set(settings.privateKey, { token, issuedAt: now });
  return token;
};

const sendRequest = async (
  origin: string,
  headers: OutgoingHttpHeaders,
  body: string,
): Promise<{ status: number; body: string }> => {
  const session = connect(origin);
  // A session error also fails the request stream, which reports it.
  session.on("error", () => undefined);
  try {
    const stream = session.request(headers, { signal: AbortSignal.timeout(TIMEOUT_MS) });
    stream.end(body);
    const [responseHeaders] = (await once(stream, "response")) as [IncomingHttpHeaders];
    return { status: Number(responseHeaders[":status"]), body: await readText(stream) };
  } finally {
    session.destroy();
  }
};

export const sendApnsNotification = async (
  settings: ApnsSettings,
  device: ApnsDevice,
  { id, title, body, data, timeToLiveMs }: Notification,
  now: number,
): Promise<DeliveryResult> => {
  const response = await sendRequest(
    device.isProduction ? settings.productionOrigin : settings.sandboxOrigin,
    {
      ":method": "POST",
      ":path": `/3/device/${encodeURIComponent(device.token)}`,
      authorization: `bearer ${await getProviderToken(settings, now)}`,
      "apns-topic": settings.bundleId,
      "apns-push-type": "alert",
      "apns-collapse-id": id,
      "apns-expiration": toSeconds(now + timeToLiveMs),
    },
    // expo-notifications reads custom data from the top-level `body` key.
    JSON.stringify({ aps: { alert: { title, body }, sound: "default" }, body: data }),
  );
  if (response.status === 200) return "accepted";

  const { reason } = JSON.parse(response.body) as { reason: string };
  if (INVALID_TOKEN_REASONS.includes(reason)) return "invalid_token";
  throw Object.assign(new ProviderUnavailableError(`APNs answered ${response.status}`), {
    code: reason,
  });
};
