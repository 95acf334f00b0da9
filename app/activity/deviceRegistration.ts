import { getMemberCollectionPath } from "@ringnote/domains/shared/paths";
import { Mutex } from "async-mutex";
import { doc } from "firebase/firestore";
import { string } from "yup";
import { commitTransaction } from "../outbox/commitTransaction";
import { createStoredValue } from "../storage/storedValue";
import type { MemberContext } from "../runtime/memberContext";

const DEVICE_ID_FORMAT = { version: 1, schema: string().required() };

/** Writes this phone's push token to its document under `members/{memberId}/devices`. */
export type DeviceRegistration = { register: () => Promise<void> };

export const createDeviceRegistration = (context: MemberContext): DeviceRegistration => {
  const { firebase, notifications, permissions, platform, createUuid, getTime } = context.adapters;
  const memberId = context.getMembership().member.id;
  const storedId = createStoredValue(context.storage, context.getKey("deviceId"), DEVICE_ID_FORMAT);
  const mutex = new Mutex();
  let registeredToken: string | null = null;

  const getDeviceId = async (): Promise<string> => {
    const existingId = await storedId.read();
    const deviceId = existingId ?? createUuid();
    if (!existingId) await storedId.write(deviceId);
    return deviceId;
  };

  const register = async (): Promise<void> => {
    if (!context.canReachServer()) return;
    if ((await permissions.getStatus("notifications")) !== "granted") return;
    const pushToken = await notifications.getPushToken();
    if (!pushToken || pushToken.token === registeredToken) return;
    const deviceId = await getDeviceId();
    // Stored first, so that the phone can release every document that it may have written.
    await context.pushRegistrations.add({ memberId, deviceId });
    const reference = doc(
      firebase.firestore,
      getMemberCollectionPath(memberId, "devices"),
      deviceId,
    );
    await commitTransaction(context, async (transaction) =>
      transaction.set(reference, { platform, ...pushToken, updatedAt: getTime() }),
    );
    registeredToken = pushToken.token;
  };

  return { register: () => mutex.runExclusive(register) };
};
