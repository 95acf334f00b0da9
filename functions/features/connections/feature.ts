import {
  completeAuthorizationOperation,
  disconnectAccountOperation,
  listProvidersOperation,
  OAUTH_PROVIDER_IDS,
  startAuthorizationOperation,
  syncNowOperation,
} from "@ringnote/domains/connections/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { completeAuthorization, startAuthorization } from "./authorization";
import { disconnectAccount } from "./disconnectAccount";
import { oauthCallbackEndpoint } from "./oauthCallback";
import { requestMemberSync, requestScheduledSyncs } from "./requestSync";
import { syncConnectionTrigger } from "./syncConnection";

export const connectionsFeature: Feature = {
  operations: [
    implementOperation(listProvidersOperation, async ({ settings }) => ({
      providers: OAUTH_PROVIDER_IDS.filter((provider) => settings[provider] !== null),
      isApnsConfigured: settings.apns !== null,
    })),

    implementOperation(startAuthorizationOperation, startAuthorization),

    implementOperation(completeAuthorizationOperation, completeAuthorization),

    implementOperation(disconnectAccountOperation, async (context, member, { services }) => {
      await disconnectAccount(context, member, services);
      return null;
    }),

    implementOperation(syncNowOperation, async (context, member) => {
      await requestMemberSync(context, member);
      return null;
    }),
  ],
  endpoints: [oauthCallbackEndpoint],
  triggers: [syncConnectionTrigger],
  jobs: [{ name: "requestScheduledSyncs", run: requestScheduledSyncs, isTimeCritical: true }],
};
