import type { OAuthProviderId } from "@ringnote/domains/connections/operations";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerSettings } from "../core/settings";

export const CALLBACK_FUNCTION_NAME = "oauthCallback";

/** Returns the redirect URI that is registered with every provider. */
export const getCallbackUrl = (settings: ServerSettings): string =>
  `${settings.functionsBaseUrl}/${CALLBACK_FUNCTION_NAME}`;

/** Returns the settings of `providerId`, or refuses when the deployment has none. */
export const getProviderSettings = <ProviderId extends OAuthProviderId>(
  settings: ServerSettings,
  providerId: ProviderId,
): NonNullable<ServerSettings[ProviderId]> => {
  const providerSettings = settings[providerId];
  if (!providerSettings) throw new OperationError("provider_not_configured");
  return providerSettings;
};
