import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { DocumentReference } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { defineRootCollection } from "../../core/documents";
import type { ActivitySchema } from "../../providers/salesforce/orgSchema";

/**
 * `crmOrgs/{workspaceId}`: the Salesforce org of a workspace. No client reads it. It outlives a
 * disconnection, because the stored record ids are valid only in this org.
 */
export type CrmOrg = {
  orgId: string;
  loginHost: string;
  connectedUsername: string;
  schema: ActivitySchema;
  /** Members whose link an admin removed. They are not linked by email again. */
  unlinkedMemberIds: string[];
  /** When the schedule next describes the org. Null while disconnected. */
  nextCheckAt: number | null;
};

export const getCrmOrgCollection = defineRootCollection<CrmOrg>("crmOrgs");

export const getCrmOrgReference = (
  context: ServerContext,
  workspaceId: string,
): DocumentReference<CrmOrg> => getCrmOrgCollection(context).doc(workspaceId);

/** How often an org with a problem is described, to notice that an admin has fixed it. */
export const PROBLEM_CHECK_INTERVAL_MS = 5 * MINUTE_MS;
