import type { DocumentReference } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import type { ActivitySchema } from "../../providers/salesforce/orgSchema";

/**
 * `crmOrgs/{workspaceId}`: the Salesforce org of a workspace. No client reads it. It outlives a
 * disconnection, because the stored record ids are valid only in this org.
 */
export type CrmOrg = {
  orgId: string;
  loginHost: string;
  connectedUsername: string;
  /** Null until a describe has succeeded. */
  schema: ActivitySchema | null;
  /** Members whose link an admin removed. They are not linked by email again. */
  unlinkedMemberIds: string[];
  /** When the schedule next describes the org. Null while disconnected. */
  nextCheckAt: number | null;
};

export const CRM_ORG_COLLECTION = "crmOrgs";

export const getCrmOrgReference = (
  context: ServerContext,
  workspaceId: string,
): DocumentReference<CrmOrg> =>
  context.firestore.collection(CRM_ORG_COLLECTION).doc(workspaceId) as DocumentReference<CrmOrg>;
