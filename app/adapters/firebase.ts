import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Persistence } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import type { FirebaseServices } from "./adapters";

export const createFirebaseServices = (
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseServices => {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
};
