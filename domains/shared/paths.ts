/** Collections under `workspaces/{workspaceId}`. */
export type WorkspaceCollection =
  | "alerts"
  | "alertSuppressions"
  | "analyses"
  | "chatRequests"
  | "connectionCursors"
  | "connections"
  | "credentials"
  | "crmAccounts"
  | "crmRecordAliases"
  | "crmRecordKeys"
  | "crmRecords"
  | "feedback"
  | "interactions"
  | "leadLists"
  | "leases"
  | "ledgerChanges"
  | "ledgers"
  | "mentions"
  | "mentionWeeks"
  | "meetingReminders"
  | "opportunities"
  | "opportunityHashes"
  | "pipelineDays"
  | "pushes"
  | "reportState"
  | "settings"
  | "suggestions";

/** Collections under `members/{memberId}`. */
export type MemberCollection =
  "alertViews" | "crmAccess" | "crmCreateRequests" | "devices" | "exclusions";

export const getWorkspacePath = (workspaceId: string): string => `workspaces/${workspaceId}`;

export const getMemberPath = (memberId: string): string => `members/${memberId}`;

export const getWorkspaceCollectionPath = (
  workspaceId: string,
  collection: WorkspaceCollection,
): string => `${getWorkspacePath(workspaceId)}/${collection}`;

export const getMemberCollectionPath = (memberId: string, collection: MemberCollection): string =>
  `${getMemberPath(memberId)}/${collection}`;

export const getCaptureRulePath = (workspaceId: string): string =>
  `${getWorkspaceCollectionPath(workspaceId, "settings")}/captureRule`;

export const getCompetitorSettingsPath = (workspaceId: string): string =>
  `${getWorkspaceCollectionPath(workspaceId, "settings")}/competitors`;
