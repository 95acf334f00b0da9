import type { ApiUsage, CrmStatus } from "@ringnote/domains/crmConnection/crmStatus";
import type { ServerContext } from "../../core/context";
import { readDocument, readWorkspace } from "../../core/documents";
import { listMissingFields } from "../../providers/salesforce/orgSchema";
import { getCrmOrgReference } from "../crmOrg/crmOrg";
import { getSalesforceClient } from "../crmOrg/salesforceClient";

/** Every response carries the usage, a refusal too. The `limits` resource needs a permission. */
const readApiUsage = async (
  context: ServerContext,
  workspaceId: string,
): Promise<ApiUsage | null> => {
  const client = getSalesforceClient(context, workspaceId);
  await Promise.allSettled([client.query("SELECT Id FROM User LIMIT 1")]);
  return client.getApiUsage();
};

export const readCrmStatus = async (
  context: ServerContext,
  workspaceId: string,
): Promise<CrmStatus> => {
  // First, because this request can find the grant revoked, which changes the workspace.
  const apiUsage = await readApiUsage(context, workspaceId);
  const [workspace, org] = await Promise.all([
    readWorkspace(context, workspaceId),
    readDocument(getCrmOrgReference(context, workspaceId)),
  ]);
  return {
    isConnected: workspace.crmConnected,
    problem: workspace.crmProblem,
    instanceUrl: workspace.crmInstanceUrl,
    connectedUsername: org?.connectedUsername ?? null,
    loginHost: org?.loginHost ?? null,
    apiUsage,
    missingFields: org ? listMissingFields(org.schema) : [],
  };
};
