import { createFunctions } from "@ringnote/functions/createFunctions";
import * as logger from "firebase-functions/logger";
import { createDevContext } from "../createDevContext";
import { DEV_PROJECT_ID, getFunctionsBaseUrl, getOrigin } from "../network";
import { DEV_ADDRESS } from "../stack/stackAddress";

const context = createDevContext({
  projectId: DEV_PROJECT_ID,
  getOrigin: (service) => getOrigin(DEV_ADDRESS, service),
  functionsBaseUrl: getFunctionsBaseUrl(DEV_ADDRESS),
  logger,
  getTime: Date.now,
});

/** @public Loaded by Cloud Functions. */
export default createFunctions(() => context);
