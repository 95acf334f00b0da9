import { createECDH, createHash, createPrivateKey } from "node:crypto";
import type { ApnsSettings } from "@ringnote/functions/core/settings";

/** Derived from a constant, because the fake and the Functions emulator are separate processes. */
const createSigningKey = (): string => {
  const curve = createECDH("prime256v1");
  const secret = createHash("sha256").update("ringnote-dev-apns").digest();
  curve.setPrivateKey(secret);
  const point = curve.getPublicKey();
  const key = {
    kty: "EC",
    crv: "P-256",
    d: secret.toString("base64url"),
    x: point.subarray(1, 33).toString("base64url"),
    y: point.subarray(33).toString("base64url"),
  };
  return createPrivateKey({ key, format: "jwk" })
    .export({ type: "pkcs8", format: "pem" })
    .toString();
};

/** The Apple team and key that the APNs fake accepts. */
export const APNS_CLIENT = {
  keyId: "DEVKEY0001",
  teamId: "DEVTEAM001",
  bundleId: "app.ringnote.dev",
  privateKey: createSigningKey(),
};

export const getFakeApnsSettings = (origin: string): ApnsSettings => ({
  ...APNS_CLIENT,
  productionOrigin: origin,
  sandboxOrigin: origin,
});
