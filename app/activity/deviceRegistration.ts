import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { getMemberCollectionPath } from "@ringnote/domains/shared/paths";
import { Mutex } from "async-mutex";
import { doc, type DocumentReference } from "firebase/firestore";
import { string } from "yup";
import { commitTransaction } from "../outbox/commitTransaction";
import { createStoredValue } from "../storage/storedValue";
import type { MemberContext } from "./memberContext";

/** Sign-out waits for the removal. */
const REMOVAL_TIMEOUT_MS = 5 * SECOND_MS;
const DEVICE_ID_FORMAT = { version: 1, schema: string().required() };

/** This phone's document under `members/{memberId}/devices`, which holds its push token. */
export type DeviceRegistration = { register: () => Promise<void>; remove: () => Promise<void> };

export const createDeviceRegistration = (context: MemberContext): DeviceRegistration => {
  const { firebase, notifications, permissions, platform, createUuid, getTime } = context.adapters;
  const path = getMemberCollectionPath(context.getMembership().member.id, "devices");
  const storedId = createStoredValue(context.storage, context.getKey("deviceId"), DEVICE_ID_FORMAT);
  const mutex = new Mutex();
  let registeredToken: string | null = null;

  const getReference = async (): Promise<DocumentReference> => {
    const existingId = await storedId.read();
    const deviceId = existingId ?? createUuid();
    if (!existingId) await storedId.write(deviceId);
    return doc(firebase.firestore, path, deviceId);
  };

  const register = async (): Promise<void> => {
    if (!context.canReachServer()) return;
    if ((await permissions.getStatus("notifications")) !== "granted") return;
    const pushToken = await notifications.getPushToken();
    if (!pushToken || pushToken.token === registeredToken) return;
    const reference = await getReference();
    await commitTransaction(context, async (transaction) =>
      transaction.set(reference, { platform, ...pushToken, updatedAt: getTime() }),
    );
    registeredToken = pushToken.token;
  };

  const remove = async (): Promise<void> => {
    const deviceId = await storedId.read();
    if (!deviceId || !context.canReachServer()) return;
    const reference = doc(firebase.firestore, path, deviceId);
    await commitTransaction(
      context,
      async (transaction) => transaction.delete(reference),
      REMOVAL_TIMEOUT_MS,
    );
  };

  return {
    register: () => mutex.runExclusive(register),
    remove: () => mutex.runExclusive(remove),
  };
};
