import type { SimpleFaker } from "@faker-js/faker";
import type { SalesforceFault } from "@ringnote/dev/fakes/salesforce/faults";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { authorizeSalesforce } from "@ringnote/dev/seed/connectSalesforce";
import {
  getConnectionCollection,
  readDocuments,
  readWorkspace,
} from "@ringnote/functions/core/documents";
import { readCredential } from "@ringnote/functions/features/credentials/credentialStore";
import type { OAuthTokens } from "@ringnote/functions/providers/oauthProvider";
import type { FaultName } from "./faultCounts";
import type { Scenario } from "./scenario";

/** Each grant is revoked in the second round, and again after this many. */
const REVOCATION_INTERVAL = 6;

const ACTIVITY_WRITE = { requestPattern: /composite\/sobjects/, afterCommit: true };

/** The faults of Salesforce, Google and Microsoft, and the reconnections that they require. */
export const createProviderFaults = (scenario: Scenario, random: SimpleFaker) => {
  const { server, team, org, accounts, faultCounts } = scenario;
  const { context, fakes } = server;
  const { helpers } = random;
  const tokensByName = new Map<string, OAuthTokens>();
  const seenTokens = new Set<string>();

  const createCounter = (name: FaultName) => () => void (faultCounts[name] += 1);

  const injectCrmFault = (name: FaultName, fault: SalesforceFault) =>
    org.injectFault({ ...fault, onFire: createCounter(name) });

  const injectAccountFault = (name: FaultName, failure: "unavailable" | "throttled") => {
    const { member, provider } = helpers.arrayElement(accounts);
    const fault = { failure, skipCount: random.number.int(3), onFire: createCounter(name) };
    fakes[provider].identity.injectFault(member.email, fault);
  };

  /** Records the stored tokens. With `countsChanges`, a changed token counts as a refresh. */
  const readTokens = async (countsChanges: boolean) => {
    const { workspaceId } = team;
    const credentials = context.firestore.collection(`workspaces/${workspaceId}/credentials`);
    for (const { id: name } of await credentials.listDocuments()) {
      const tokens = (await readCredential(context, { workspaceId, name }))?.tokens;
      if (!tokens) continue;
      const previous = (countsChanges && tokensByName.get(name)) || tokens;
      if (previous.accessToken !== tokens.accessToken) faultCounts.tokenExpiry += 1;
      if (previous.refreshToken !== tokens.refreshToken) faultCounts.tokenRotation += 1;
      tokensByName.set(name, tokens);
      seenTokens.add(tokens.accessToken).add(tokens.refreshToken ?? tokens.accessToken);
    }
  };

  return {
    seenTokens,

    injectFaults: (roundIndex: number) => {
      const responseLoss = helpers.arrayElement([
        { type: "dropConnection" },
        { type: "status", status: 504 },
      ] as const);
      const method = roundIndex % 2 === 0 ? "POST" : "PATCH";
      injectCrmFault("crmResponseLoss", { ...ACTIVITY_WRITE, ...responseLoss, method });
      injectCrmFault("crmServerError", {
        type: "status",
        status: helpers.arrayElement([500, 503]),
      });
      const errorCode = "REQUEST_LIMIT_EXCEEDED";
      injectCrmFault("crmRateLimit", { type: "status", status: 403, errorCode });
      injectAccountFault("accountServerError", "unavailable");
      injectAccountFault("accountRateLimit", "throttled");

      org.expireAccessTokens();
      const { member, provider } = helpers.arrayElement(accounts);
      fakes[provider].identity.expireAccessTokens(member.email);
      if (roundIndex % REVOCATION_INTERVAL !== 1) return;
      org.revokeTokens();
      fakes[provider].identity.revokeGrants(member.email);
    },

    /** The next creation commits and is never answered, so the client waits for its own timeout. */
    injectClientTimeout: () =>
      injectCrmFault("crmResponseLoss", { ...ACTIVITY_WRITE, type: "timeout", method: "POST" }),

    clearFaults: () => {
      org.clearFaults();
      for (const { member, provider } of accounts)
        fakes[provider].identity.clearFaults(member.email);
    },

    /** Presses Reconnect wherever the app would show that banner. */
    reconnectRevokedGrants: async () => {
      await readTokens(true);
      if (!(await readWorkspace(context, team.workspaceId)).crmConnected) {
        org.clearFaults();
        await authorizeSalesforce(server, team.admin, org);
        faultCounts.crmRevocation += 1;
      }
      const revokedConnections = await readDocuments(
        getConnectionCollection(context, team.workspaceId).where("status", "==", "revoked"),
      );
      for (const { member, provider } of accounts) {
        if (!revokedConnections.some(({ memberId }) => memberId === member.id)) continue;
        await connectAccount(server, member, provider);
        faultCounts.accountRevocation += 1;
      }
      await readTokens(false);
    },
  };
};
