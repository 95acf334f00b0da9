import { randomBytes } from "node:crypto";
import type { ConsentRefusal, OAuthProviderId } from "@ringnote/domains/connections/operations";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { defineRootCollection } from "../../core/documents";
import { ProviderUnavailableError } from "../../providers/errors";
import { InvalidIdTokenError } from "../../providers/idToken";
import {
  buildAuthorizationUrl,
  exchangeCode,
  type CodeFlow,
} from "../../providers/oauth/oauthClient";
import { getOAuthProvider } from "../../providers/oauth/providerRegistry";
import type { GrantMetadata } from "../../providers/oauthProvider";
import { getProviderSettings } from "../../providers/providerSettings";
import type { Consent } from "../credentials/connector";

const FLOW_LIFETIME_MS = 15 * MINUTE_MS;
const RANDOM_TOKEN_PATTERN = /^[0-9a-f]{64}$/;

/** `oauthStates/{state}`. No client can read it. */
type PendingFlow = CodeFlow & { initiator: string; nonce: string; expiresAt: number };

type FlowRequest = {
  provider: OAuthProviderId;
  /** Identifies the only caller that may complete the flow. */
  initiator: string;
  metadata: GrantMetadata;
  authorizationParameters: Record<string, string>;
};

const getFlowCollection = defineRootCollection<PendingFlow>("oauthStates");

export const createRandomToken = (): string => randomBytes(32).toString("hex");

/** Stores a new flow and returns the URL of its consent page. */
export const startConsentFlow = async (
  context: ServerContext,
  { authorizationParameters, ...request }: FlowRequest,
): Promise<string> => {
  getProviderSettings(context.settings, request.provider);
  const state = createRandomToken();
  const flow: PendingFlow = {
    ...request,
    codeVerifier: createRandomToken(),
    nonce: createRandomToken(),
    expiresAt: context.getTime() + FLOW_LIFETIME_MS,
  };
  const isOpenIdRequest = authorizationParameters.scope?.split(" ").includes("openid");
  const authorizationUrl = await buildAuthorizationUrl(context, flow, {
    ...authorizationParameters,
    ...(isOpenIdRequest && { nonce: flow.nonce }),
    state,
  });
  await getFlowCollection(context).doc(state).create(flow);
  return authorizationUrl;
};

/** Deletes and returns the flow of `state`. Of concurrent callers, one succeeds. */
const consumeFlow = async (
  context: ServerContext,
  state: string,
  initiator: string,
): Promise<PendingFlow> => {
  if (!RANDOM_TOKEN_PATTERN.test(state)) throw new OperationError("authorization_expired");
  const snapshot = await getFlowCollection(context).doc(state).get();
  const flow = snapshot.data();
  const isConsumed =
    flow?.initiator === initiator &&
    flow.expiresAt > context.getTime() &&
    (await tryConditionalWrite(snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime })));
  if (!isConsumed) throw new OperationError("authorization_expired");
  return flow;
};

const readRefusal = (
  context: ServerContext,
  providerId: OAuthProviderId,
  query: URLSearchParams,
): ConsentRefusal => {
  const provider = getOAuthProvider(providerId);
  const error = query.get("error") ?? "";
  const description = query.get("error_description") ?? "";
  if (provider.isAdminApprovalRequired?.({ error, description })) {
    const approvalUrl = provider.getAdminApprovalUrl?.(context.settings) ?? null;
    return { status: "admin_approval_required", approvalUrl };
  }
  if (error === "access_denied") return { status: "denied" };
  throw new OperationError("authorization_failed");
};

/** Exchanges the code in `callbackUrl` and passes the consent to `handleConsent`. */
export const completeConsentFlow = async <Result>(
  context: ServerContext,
  { callbackUrl, initiator }: { callbackUrl: string; initiator: string },
  handleConsent: (provider: OAuthProviderId, consent: Consent) => Promise<Result>,
): Promise<Result | ConsentRefusal> => {
  if (!URL.canParse(callbackUrl)) throw new OperationError("authorization_failed");
  const query = new URL(callbackUrl).searchParams;
  const flow = await consumeFlow(context, query.get("state") ?? "", initiator);
  const code = query.get("code");
  if (!code) return readRefusal(context, flow.provider, query);

  try {
    const grant = await exchangeCode(context, flow, code);
    return await handleConsent(flow.provider, { ...grant, nonce: flow.nonce });
  } catch (error) {
    const isProviderFailure =
      error instanceof ProviderUnavailableError || error instanceof InvalidIdTokenError;
    if (!isProviderFailure) throw error;
    context.logger.warn("Consent failed", { provider: flow.provider, ...describeError(error) });
    throw new OperationError("authorization_failed");
  }
};
