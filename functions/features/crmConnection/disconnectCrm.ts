import type { ServerContext } from "../../core/context";
import { getWorkspaceCollection } from "../../core/documents";
import { deleteCredential } from "../credentials/credentialStore";
import { getCrmOrgReference } from "../crmOrg/crmOrg";
import { getCrmCredentialKey } from "../crmOrg/salesforceClient";
import { deleteCrmData } from "../crmRefresh/deleteCrmData";

/** Revokes the grant. Links and the record index stay for a reconnection to the same org. */
export const disconnectCrm = async (context: ServerContext, workspaceId: string): Promise<void> => {
  await getWorkspaceCollection(context)
    .doc(workspaceId)
    .update({ crmConnected: false, crmProblem: null });
  await deleteCredential(context, getCrmCredentialKey(workspaceId));
};

/** Revokes the grant and deletes what is stored about the org, before the workspace is deleted. */
export const deleteCrmConnection = async (
  context: ServerContext,
  workspaceId: string,
): Promise<void> => {
  await getCrmOrgReference(context, workspaceId).delete();
  await deleteCredential(context, getCrmCredentialKey(workspaceId));
  await deleteCrmData(context, workspaceId);
};
