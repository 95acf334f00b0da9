export const ACCOUNT_PROVIDERS = ["google", "microsoft"] as const;
export type AccountProvider = (typeof ACCOUNT_PROVIDERS)[number];

export const CONNECTION_SERVICES = ["mail", "calendar"] as const;
export type ConnectionService = (typeof CONNECTION_SERVICES)[number];

/**
 * `workspaces/{workspaceId}/connections/{id}`: one member's mailbox or calendar. The member reads
 * it and the server writes it. Tokens and cursors are in documents that no client can read.
 */
export type Connection = {
  id: string;
  memberId: string;
  service: ConnectionService;
  provider: AccountProvider;
  accountEmail: string;
  /** `revoked` asks the member to reconnect. Throttling and outages leave it `active`. */
  status: "active" | "revoked";
  /** True while the polls of an active connection keep failing, as for an account without a mailbox. */
  isDelayed: boolean;
  /** The number of items imported so far, or null when no import is running. */
  importedCount: number | null;
  connectedAt: number;
  lastSyncedAt: number | null;
  /** The schedule sets this to start a poll. */
  syncRequestedAt: number;
  /** Changes with the capture rule, the workspace's settings and the member's exclusions. */
  settingsChangedAt?: number;
};

export const getConnectionId = (memberId: string, service: ConnectionService): string =>
  `${memberId}_${service}`;
