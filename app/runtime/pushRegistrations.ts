import { releaseDeviceOperation, type DeviceReference } from "@ringnote/domains/push/operations";
import { Mutex } from "async-mutex";
import type { KeyValueStorage, Unsubscribe } from "../adapters/adapters";
import { logError } from "../adapters/logger";
import { loadStoredCollection, toCollectionFormat } from "../storage/storedCollection";
import type { CallOperation } from "./callOperation";
import type { ConnectivityStore } from "./connectivity";
import type { SessionStore } from "./session";

/** Outside every member's keys, because the value outlives the member's session and data. */
const KEY_PREFIX = "ringnote/device/pushRegistrations/";

const REGISTRATION_FORMAT = toCollectionFormat<DeviceReference>({
  version: 1,
  schema: releaseDeviceOperation.inputSchema,
});

/** The device documents that this phone has written, for any member. */
export type PushRegistrations = {
  add: (device: DeviceReference) => Promise<void>;
  stop: Unsubscribe;
};

/** Deletes the device document of each member who is no longer signed in, once the phone is online. */
export const followPushRegistrations = (
  storage: KeyValueStorage,
  connectivity: ConnectivityStore,
  session: SessionStore,
  callOperation: CallOperation,
): PushRegistrations => {
  const loading = loadStoredCollection(storage, KEY_PREFIX, REGISTRATION_FORMAT);
  const mutex = new Mutex();

  const releaseDevices = async (): Promise<void> => {
    const registrations = await loading;
    for (const device of registrations.getAll()) {
      const { status, user } = session.getState();
      const isSignedOut = user ? user.id !== device.memberId : status === "signedOut";
      if (!isSignedOut || !connectivity.getState().isOnline) continue;
      await callOperation(releaseDeviceOperation, device);
      await registrations.update(device.deviceId, () => null);
    }
  };

  const startRelease = (): void => {
    mutex.runExclusive(releaseDevices).catch((error) => logError("Device release failed", error));
  };

  const subscriptions = [session.subscribe(startRelease), connectivity.subscribe(startRelease)];
  return {
    // The mutex lets a release in progress finish before the same device is registered again.
    add: (device) =>
      mutex.runExclusive(async () =>
        (await loading).update(device.deviceId, (stored) => stored ?? device),
      ),
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
};
