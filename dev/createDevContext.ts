import type { Logger, ServerContext } from "@ringnote/functions/core/context";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { createDevSettings } from "./devSettings";
import { createFakeMessaging } from "./fakes/push/createFakeMessaging";
import { getPort, type ServiceName, type StackAddress } from "./network";

type Options = {
  projectId: string;
  getOrigin: (service: ServiceName) => string;
  functionsBaseUrl: string;
  logger: Logger;
  getTime: () => number;
  appName?: string;
};

/** Points the Admin SDK of this process at the emulators of `address`. */
export const selectEmulators = (address: StackAddress): void => {
  process.env.FIRESTORE_EMULATOR_HOST = `${address.host}:${getPort(address, "firestore")}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${address.host}:${getPort(address, "auth")}`;
  process.env.METADATA_SERVER_DETECTION = "none";
};

/** Returns a server context on the emulators and the fakes. */
export const createDevContext = (options: Options): ServerContext => {
  const { projectId, getOrigin, functionsBaseUrl, logger, getTime, appName } = options;
  // With `serviceAccountId`, the Admin SDK makes no credential lookup outside this machine.
  const app = initializeApp({ projectId, serviceAccountId: `dev@${projectId}.example` }, appName);
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    messaging: createFakeMessaging(getOrigin("fcm")),
    settings: createDevSettings(getOrigin, functionsBaseUrl),
    logger,
    getTime,
  };
};
