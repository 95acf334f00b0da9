import type { Workspace } from "../accounts/workspace";

/** The custom field on Task and Event that holds an activity's external key. */
export const EXTERNAL_ID_FIELD = "Interaction_Id__c";

/**
 * Holds `<date> <length> <hash>` of the date and text that Ringnote last wrote. It commits with
 * them, so it is also correct after a request whose response was lost.
 */
export const LAST_WRITTEN_FIELD = "Last_Written__c";

/** The permission set in salesforce-metadata/ that grants access to both fields. */
export const PERMISSION_SET_NAME = "Ringnote";

/** API requests of the whole org in the last 24 hours. */
export type ApiUsage = { used: number; limit: number };

export type CrmStatus = {
  isConnected: boolean;
  problem: Workspace["crmProblem"];
  instanceUrl: string | null;
  /** The Salesforce user whose grant the workspace uses. */
  connectedUsername: string | null;
  /** The host of the last connection, the default for a reconnect. */
  loginHost: string | null;
  /** Null when Salesforce did not answer. */
  apiUsage: ApiUsage | null;
  /** Fields that the connected user cannot write, such as `Task.Interaction_Id__c`. */
  missingFields: string[];
};

export type CrmUser = { id: string; name: string; email: string; linkedMemberId: string | null };

export type MemberSyncHealth = {
  memberId: string;
  pendingCount: number;
  failedCount: number;
  /** The `lastError` of one of the failed interactions. */
  lastError: string | null;
  lastCapturedAt: number | null;
};

export type CrmState = "connected" | "notConnected" | "revoked" | "setup";

export const getCrmState = ({ crmConnected, crmProblem }: Workspace): CrmState => {
  if (crmProblem === "authorization_revoked") return "revoked";
  if (crmProblem) return "setup";
  return crmConnected ? "connected" : "notConnected";
};
