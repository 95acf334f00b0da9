import { array, object, string } from "yup";
import { MAX_DOMAIN_LENGTH } from "../shared/fields";
import type { NoInput, Operation } from "../shared/operation";
import {
  ACCOUNT_PROVIDERS,
  CONNECTION_SERVICES,
  type AccountProvider,
  type ConnectionService,
} from "./connection";

export const OAUTH_PROVIDER_IDS = [...ACCOUNT_PROVIDERS, "salesforce", "slack"] as const;
export type OAuthProviderId = (typeof OAUTH_PROVIDER_IDS)[number];

/** The app opens `authorizationUrl` and waits until the browser returns to the app. */
export type ConsentPage = { authorizationUrl: string };

/** Consent ended without a grant. `approvalUrl` is a page for the organization's administrator. */
export type ConsentRefusal =
  { status: "denied" } | { status: "admin_approval_required"; approvalUrl: string | null };

export type AuthorizationResult =
  | { status: "connected" }
  | { status: "partly_granted"; missingServices: ConnectionService[] }
  | ConsentRefusal;

export type SingleSignOnResult = { status: "authenticated"; customToken: string } | ConsentRefusal;

export type AuthorizationInput = {
  provider: OAuthProviderId;
  /** Salesforce only: the production, sandbox or My Domain login host. */
  loginHost?: string;
};

const callbackUrlSchema = string().required().max(8000);

/** Lists the providers that this deployment configures. */
export const listProvidersOperation: Operation<
  NoInput,
  { providers: OAuthProviderId[]; isApnsConfigured: boolean },
  "public"
> = { name: "listProviders", access: "public", inputSchema: object({}) };

/** Any member connects Google or Microsoft. Only an admin connects Salesforce or Slack. */
export const startAuthorizationOperation: Operation<AuthorizationInput, ConsentPage> = {
  name: "startAuthorization",
  access: "member",
  inputSchema: object({
    provider: string().oneOf(OAUTH_PROVIDER_IDS).required(),
    loginHost: string().max(MAX_DOMAIN_LENGTH),
  }),
};

/** `callbackUrl` is the whole URL that the browser returned to the app. */
export const completeAuthorizationOperation: Operation<
  { callbackUrl: string },
  AuthorizationResult
> = {
  name: "completeAuthorization",
  access: "member",
  inputSchema: object({ callbackUrl: callbackUrlSchema }),
};

/** `appSecret` never passes through the browser, so an intercepted redirect cannot sign in. */
export const startSingleSignOnOperation: Operation<
  { provider: AccountProvider },
  ConsentPage & { appSecret: string },
  "public"
> = {
  name: "startSingleSignOn",
  access: "public",
  inputSchema: object({ provider: string().oneOf(ACCOUNT_PROVIDERS).required() }),
};

export const completeSingleSignOnOperation: Operation<
  { callbackUrl: string; appSecret: string },
  SingleSignOnResult,
  "public"
> = {
  name: "completeSingleSignOn",
  access: "public",
  inputSchema: object({ callbackUrl: callbackUrlSchema, appSecret: string().required().max(128) }),
};

/** Stops syncing the caller's `services`. What they already logged stays. */
export const disconnectAccountOperation: Operation<{ services: ConnectionService[] }, null> = {
  name: "disconnectAccount",
  access: "member",
  inputSchema: object({
    services: array(string().oneOf(CONNECTION_SERVICES).required()).min(1).max(2).required(),
  }),
};

/** Requests a poll of the caller's mailbox and calendar, and returns before it runs. */
export const syncNowOperation: Operation<NoInput, null> = {
  name: "syncNow",
  access: "member",
  inputSchema: object({}),
};
