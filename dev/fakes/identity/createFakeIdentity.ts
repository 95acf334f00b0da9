import { randomUUID } from "node:crypto";
import express, { type RequestHandler, type Response, type Router } from "express";
import { getQuery } from "../getQuery";
import { authorize, findInvalidParameter, requestsServices } from "./authorize";
import { createGrantStore } from "./createGrantStore";
import { createTokenRouter } from "./createTokenRouter";
import type {
  ApiFailure,
  ApiFault,
  ConsentDecision,
  FakeAccount,
  FakeService,
  NewFakeAccount,
} from "./fakeAccount";
import type { IdentityDialect } from "./identityDialect";
import { renderConsentPage } from "./renderConsentPage";

type RequestKind = FakeService | "refresh";

type AccountState = {
  account: FakeAccount;
  faults: (ApiFault & { count: number; skipCount: number })[];
  requestCounts: Record<RequestKind, number>;
  isNextRefreshFailing: boolean;
  claimOverrides: Record<string, unknown>;
};

/** Accounts are addressed by email, and the first use of an address creates its account. */
export type FakeIdentity = {
  router: Router;
  /** Checks the bearer token and scope, counts the request and applies injected faults. */
  requireAccess: (service: FakeService) => RequestHandler;
  /** Creates the account, or changes the given fields of an existing one. */
  saveAccount: (account: NewFakeAccount) => FakeAccount;
  listAccounts: () => FakeAccount[];
  /** Answers the consent page at `authorizationUrl`, and returns the callback URL. */
  consent: (authorizationUrl: string, email: string, decision?: ConsentDecision) => string;
  hasGrant: (email: string) => boolean;
  revokeGrants: (email: string) => void;
  expireAccessTokens: (email: string) => void;
  injectFault: (email: string, fault: ApiFault) => void;
  clearFaults: (email: string) => void;
  failNextRefresh: (email: string) => void;
  overrideIdTokenClaims: (email: string, claims: Record<string, unknown>) => void;
  getRequestCount: (email: string, kind: RequestKind) => number;
};

/** Returns the account that `requireAccess` authenticated. */
export const getRequestAccount = (response: Response): FakeAccount => response.locals.account;

const createAccountState = (email: string): AccountState => ({
  account: {
    id: randomUUID(),
    tenantId: randomUUID(),
    email,
    name: email.replace(/@.*/, ""),
    isEmailVerified: true,
    requiresAdminApproval: false,
  },
  faults: [],
  requestCounts: { mail: 0, calendar: 0, refresh: 0 },
  isNextRefreshFailing: false,
  claimOverrides: {},
});

const consumeFault = ({ faults }: AccountState, service: FakeService): ApiFailure | null => {
  const fault = faults.find((entry) => entry.count > 0 && (entry.service ?? service) === service);
  if (!fault) return null;
  if (fault.skipCount > 0) {
    fault.skipCount -= 1;
    return null;
  }
  fault.count -= 1;
  fault.onFire?.();
  return fault.failure;
};

export const createFakeIdentity = (
  dialect: IdentityDialect,
  getTime: () => number,
): FakeIdentity => {
  const statesByEmail = new Map<string, AccountState>();
  const grants = createGrantStore(getTime);
  const router = express.Router();

  const getState = (email: string): AccountState => {
    const state = statesByEmail.get(email) ?? createAccountState(email);
    statesByEmail.set(email, state);
    return state;
  };
  const listAccounts = (): FakeAccount[] =>
    [...statesByEmail.values()].map(({ account }) => account);

  router.get(dialect.paths.authorization, (request, response) => {
    const query = getQuery(request);
    const invalidParameter = findInvalidParameter(dialect, query);
    if (invalidParameter) return response.status(400).send(`Invalid ${invalidParameter}`);
    return response.send(
      renderConsentPage({
        displayName: dialect.displayName,
        accounts: listAccounts(),
        requestsServices: requestsServices(dialect, query),
      }),
    );
  });

  router.post(dialect.paths.authorization, express.urlencoded(), (request, response) => {
    const { account, otherAccount, decision } = request.body;
    const email: string | undefined = otherAccount || account;
    if (!email) return response.status(400).send("Go back and enter an account.");
    const choice = { account: getState(email.toLowerCase()).account, decision };
    return response.redirect(303, authorize(dialect, grants, getQuery(request), choice));
  });

  const admitRefresh = ({ email }: FakeAccount): boolean => {
    const state = getState(email);
    const isAdmitted = !state.isNextRefreshFailing;
    state.requestCounts.refresh += 1;
    state.isNextRefreshFailing = false;
    return isAdmitted;
  };
  const getClaimOverrides = ({ email }: FakeAccount): Record<string, unknown> =>
    getState(email).claimOverrides;
  router.use(createTokenRouter({ dialect, grants, getTime, admitRefresh, getClaimOverrides }));

  return {
    router,
    requireAccess: (service) => (request, response, next) => {
      const token = /^Bearer (.+)$/.exec(request.get("authorization") ?? "")?.[1];
      const grant = grants.findByAccessToken(token ?? "");
      if (!grant) return dialect.sendApiFailure(response, "unauthenticated");

      const state = getState(grant.account.email);
      state.requestCounts[service] += 1;
      const hasScope = grant.scopes.includes(dialect.serviceScopes[service]);
      const failure = hasScope ? consumeFault(state, service) : "forbidden";
      if (failure) return dialect.sendApiFailure(response, failure);

      response.locals.account = grant.account;
      return next();
    },
    saveAccount: (account) => Object.assign(getState(account.email).account, account),
    listAccounts,
    consent: (authorizationUrl, email, decision = "allow") =>
      authorize(dialect, grants, new URL(authorizationUrl).searchParams, {
        account: getState(email).account,
        decision,
      }),
    hasGrant: (email) => grants.hasGrant(getState(email).account),
    revokeGrants: (email) => grants.revokeGrants(getState(email).account),
    expireAccessTokens: (email) => grants.expireAccessTokens(getState(email).account),
    injectFault: (email, fault) => {
      getState(email).faults.push({ count: 1, skipCount: 0, ...fault });
    },
    clearFaults: (email) => {
      getState(email).faults = [];
    },
    failNextRefresh: (email) => {
      getState(email).isNextRefreshFailing = true;
    },
    overrideIdTokenClaims: (email, claims) => {
      getState(email).claimOverrides = claims;
    },
    getRequestCount: (email, kind) => getState(email).requestCounts[kind],
  };
};
