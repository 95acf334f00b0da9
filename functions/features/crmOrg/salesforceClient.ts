import type { ServerContext } from "../../core/context";
import { getWorkspaceCollection, readWorkspace } from "../../core/documents";
import { CredentialRevokedError } from "../../providers/errors";
import { createSalesforceClient, type SalesforceClient } from "../../providers/salesforce/client";
import { SalesforceApiDisabledError } from "../../providers/salesforce/errors";
import { toSalesforceSession } from "../../providers/salesforce/salesforceOAuthProvider";
import { createCredentialCaller } from "../credentials/callWithCredential";
import { readCredential, type CredentialKey } from "../credentials/credentialStore";
import { getCrmOrgReference, PROBLEM_CHECK_INTERVAL_MS } from "./crmOrg";

export const getCrmCredentialKey = (workspaceId: string): CredentialKey => ({
  workspaceId,
  name: "salesforce",
});

const markRevoked = async (
  context: ServerContext,
  workspaceId: string,
  rejectedAccessToken: string | null,
): Promise<void> => {
  if (!(await readWorkspace(context, workspaceId)).crmConnected) return;
  const credential = await readCredential(context, getCrmCredentialKey(workspaceId));
  const isReconnected = credential && credential.tokens.accessToken !== rejectedAccessToken;
  if (isReconnected) return;
  await getWorkspaceCollection(context)
    .doc(workspaceId)
    .update({ crmConnected: false, crmProblem: "authorization_revoked" });
};

const markApiDisabled = async (context: ServerContext, workspaceId: string): Promise<void> => {
  if ((await readWorkspace(context, workspaceId)).crmProblem === "api_disabled") return;
  const nextCheckAt = context.getTime() + PROBLEM_CHECK_INTERVAL_MS;
  await getCrmOrgReference(context, workspaceId).update({ nextCheckAt });
  await getWorkspaceCollection(context).doc(workspaceId).update({ crmProblem: "api_disabled" });
};

/**
 * Returns a client for one run of requests. A revoked grant (`CredentialRevokedError`, also thrown
 * when the workspace is not connected) and disabled API access are recorded on the workspace.
 */
export const getSalesforceClient = (
  context: ServerContext,
  workspaceId: string,
): SalesforceClient => {
  const callWithCredential = createCredentialCaller(context, getCrmCredentialKey(workspaceId));
  return createSalesforceClient(async (send) => {
    let lastAccessToken: string | null = null;
    try {
      return await callWithCredential((credential) => {
        lastAccessToken = credential.accessToken;
        return send(toSalesforceSession(credential));
      });
    } catch (error) {
      if (error instanceof CredentialRevokedError) {
        await markRevoked(context, workspaceId, lastAccessToken);
      } else if (error instanceof SalesforceApiDisabledError) {
        await markApiDisabled(context, workspaceId);
      }
      throw error;
    }
  });
};
