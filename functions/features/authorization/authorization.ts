import type { Member } from "@ringnote/domains/accounts/member";
import type {
  AuthorizationInput,
  AuthorizationResult,
  ConsentPage,
  OAuthProviderId,
} from "@ringnote/domains/connections/operations";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { getOAuthProvider } from "../../providers/oauth/providerRegistry";
import type { Connector } from "../credentials/connector";
import { CONNECTORS } from "./connectorRegistry";
import { completeConsentFlow, startConsentFlow } from "./consentFlow";

const getInitiator = (member: Member): string => `member:${member.workspaceId}:${member.id}`;

/** Called at both ends of a flow, because the member's role can change in between. */
const getPermittedConnector = (member: Member, provider: OAuthProviderId): Connector => {
  const connector = CONNECTORS[provider];
  if (connector.isAdminOnly && member.role !== "admin") throw new OperationError("forbidden");
  return connector;
};

export const startAuthorization = async (
  context: ServerContext,
  member: Member,
  { provider, loginHost }: AuthorizationInput,
): Promise<ConsentPage> => {
  getPermittedConnector(member, provider);
  const authorizationUrl = await startConsentFlow(context, {
    provider,
    initiator: getInitiator(member),
    metadata: loginHost ? { loginHost } : {},
    authorizationParameters: getOAuthProvider(provider).authorizationParameters,
  });
  return { authorizationUrl };
};

export const completeAuthorization = (
  context: ServerContext,
  member: Member,
  { callbackUrl }: { callbackUrl: string },
): Promise<AuthorizationResult> =>
  completeConsentFlow(
    context,
    { callbackUrl, initiator: getInitiator(member) },
    (provider, consent) =>
      getPermittedConnector(member, provider).connect(context, member, consent),
  );
