import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import type { FirebaseServices } from "../../app/adapters/adapters";
import { createFirebaseServices } from "../../app/adapters/firebase";
import { DEV_PROJECT_ID, getOrigin, getPort, type StackAddress } from "../network";

export const createEmulatorFirebase = (
  address: StackAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseServices => {
  const options = { projectId: DEV_PROJECT_ID, apiKey: "dev-api-key" };
  const services = createFirebaseServices(options, persistence, appName);
  connectAuthEmulator(services.auth, getOrigin(address, "auth"), { disableWarnings: true });
  connectFirestoreEmulator(services.firestore, address.host, getPort(address, "firestore"));
  connectFunctionsEmulator(services.functions, address.host, getPort(address, "functions"));
  return services;
};
