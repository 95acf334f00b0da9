import type { ServerSettings } from "@ringnote/functions/core/settings";
import {
  LANGUAGE_MODEL_CLIENT,
  MICROSOFT_CLIENT,
  SALESFORCE_CLIENT,
  SLACK_CLIENT,
} from "./fakes/clientCredentials";
import { getFakeGoogleSettings } from "./fakes/google/googleSettings";
import { getFakeApnsSettings } from "./fakes/push/apnsSettings";
import type { ServiceName } from "./network";

/** The production settings with each provider's address replaced by that of its fake. */
export const createDevSettings = (
  getOrigin: (service: ServiceName) => string,
  functionsBaseUrl: string,
): ServerSettings => ({
  functionsBaseUrl,
  appRedirectUrl: `${getOrigin("consentReturn")}/oauth`,
  tokenEncryptionKey: Buffer.alloc(32, "dev").toString("base64"),

  salesforce: { ...SALESFORCE_CLIENT, getLoginOrigin: () => getOrigin("salesforce") },

  google: getFakeGoogleSettings(getOrigin("google")),
  microsoft: {
    ...MICROSOFT_CLIENT,
    loginOrigin: getOrigin("microsoft"),
    graphOrigin: getOrigin("microsoft"),
  },

  slack: { ...SLACK_CLIENT, origin: getOrigin("slack") },

  languageModel: { ...LANGUAGE_MODEL_CLIENT, baseUrl: `${getOrigin("languageModel")}/v1` },

  apns: getFakeApnsSettings(getOrigin("apns")),
});
