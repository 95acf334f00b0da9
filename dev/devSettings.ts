import type { ServerSettings } from "@ringnote/functions/core/settings";
import type { ServiceName } from "./network";

/** The production settings with each provider's address replaced by that of its fake. */
export const createDevSettings = (
  getOrigin: (service: ServiceName) => string,
  functionsBaseUrl: string,
): ServerSettings => ({
  functionsBaseUrl,
  appRedirectUrl: `${getOrigin("consentReturn")}/oauth`,
  tokenEncryptionKey: Buffer.alloc(32, "dev").toString("base64"),

  salesforce: null,

  google: null,
  microsoft: null,

  slack: null,

  languageModel: null,

  apns: null,
});
