import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { getWorkspaceCollection, readDocument, readMembers } from "../../core/documents";
import { revokeTokens } from "../../providers/oauth/oauthClient";
import type { OAuthTokens } from "../../providers/oauthProvider";
import { createSalesforceClient } from "../../providers/salesforce/client";
import { describeActivitySchema } from "../../providers/salesforce/orgSchema";
import {
  getLoginHost,
  toSalesforceSession,
} from "../../providers/salesforce/salesforceOAuthProvider";
import { readIdentity } from "../../providers/salesforce/users";
import type { Connector } from "../credentials/connector";
import { storeCredential } from "../credentials/credentialStore";
import { getCrmOrgReference, PROBLEM_CHECK_INTERVAL_MS, type CrmOrg } from "../crmOrg/crmOrg";
import { getSchemaProblem } from "../crmOrg/refreshSchema";
import { getCrmCredentialKey } from "../crmOrg/salesforceClient";
import { throwCrmOperationError } from "../crmOrg/throwCrmOperationError";
import { refreshCrmData } from "../crmRefresh/refreshCrmData";
import { releasePendingInteractions } from "../crmSync/releaseInteractions";
import { linkCrmUsersByEmail } from "./linkCrmUsers";

/** Reads the org of `tokens`. Refuses one that the workspace cannot use, before anything is stored. */
const inspectOrg = async (
  context: ServerContext,
  workspaceId: string,
  tokens: OAuthTokens,
): Promise<CrmOrg> => {
  if (!tokens.refreshToken) throw new OperationError("crm_refresh_token_missing");
  const client = createSalesforceClient((send) => send(toSalesforceSession(tokens)));
  const { orgId, username } = await readIdentity(client, String(tokens.metadata.identityUrl));
  const previous = await readDocument(getCrmOrgReference(context, workspaceId));
  if (previous && previous.orgId !== orgId) {
    throw new OperationError("crm_different_org", { username: previous.connectedUsername });
  }
  return {
    orgId,
    loginHost: getLoginHost(tokens.metadata),
    connectedUsername: username,
    schema: await describeActivitySchema(client),
    unlinkedMemberIds: previous?.unlinkedMemberIds ?? [],
    nextCheckAt: context.getTime() + PROBLEM_CHECK_INTERVAL_MS,
  };
};

export const salesforceConnector: Connector = {
  isAdminOnly: true,
  connect: async (context, { workspaceId }, { tokens }) => {
    const org = await inspectOrg(context, workspaceId, tokens).catch(async (error: unknown) => {
      // Salesforce keeps five grants per user and app, so an unused one could evict the real one.
      await revokeTokens(context, "salesforce", tokens);
      return throwCrmOperationError(error);
    });

    await storeCredential(context, getCrmCredentialKey(workspaceId), "salesforce", tokens);
    await getCrmOrgReference(context, workspaceId).set(org);
    await getWorkspaceCollection(context)
      .doc(workspaceId)
      .update({
        crmConnected: true,
        crmInstanceUrl: toSalesforceSession(tokens).instanceUrl,
        crmProblem: getSchemaProblem(org.schema),
      });
    await linkCrmUsersByEmail(context, workspaceId, await readMembers(context, workspaceId));
    await refreshCrmData(context, workspaceId);
    await releasePendingInteractions(context, workspaceId);
    return { status: "connected" };
  },
};
