import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { getMessaging } from "firebase-admin/messaging";
import * as logger from "firebase-functions/logger";
import { setGlobalOptions } from "firebase-functions/options";
import { defineJsonSecret, projectID } from "firebase-functions/params";
import type { ServerContext } from "./core/context";
import { createFunctions } from "./createFunctions";
import { createProductionSettings } from "./productionSettings";

/** The app calls this region, which is the Firebase SDK's default. */
const REGION = "us-central1";

const secrets = defineJsonSecret("RINGNOTE_SECRETS");
setGlobalOptions({ region: REGION, memory: "512MiB", secrets: [secrets] });

const app = initializeApp();

/** A secret has its value only while a function runs, not while the CLI loads this module. */
const getContext = once((): ServerContext => ({
  firestore: getFirestore(app),
  auth: getAuth(app),
  messaging: getMessaging(app),
  settings: createProductionSettings(
    secrets.value(),
    `https://${REGION}-${projectID.value()}.cloudfunctions.net`,
  ),
  logger,
  getTime: Date.now,
}));

/** @public Loaded by Cloud Functions. */
export default createFunctions(getContext);
