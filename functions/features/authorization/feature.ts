import {
  completeAuthorizationOperation,
  listProvidersOperation,
  OAUTH_PROVIDER_IDS,
  startAuthorizationOperation,
} from "@ringnote/domains/connections/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { completeAuthorization, startAuthorization } from "./authorization";
import { oauthCallbackEndpoint } from "./oauthCallback";

export const authorizationFeature: Feature = {
  operations: [
    implementOperation(listProvidersOperation, async ({ settings }) => ({
      providers: OAUTH_PROVIDER_IDS.filter((provider) => settings[provider] !== null),
      isApnsConfigured: settings.apns !== null,
    })),
    implementOperation(startAuthorizationOperation, startAuthorization),
    implementOperation(completeAuthorizationOperation, completeAuthorization),
  ],
  endpoints: [oauthCallbackEndpoint],
};
