import { defineWorkspaceCollection } from "../../core/documents";
import type { CredentialKey } from "../credentials/credentialStore";

/** `workspaces/{workspaceId}/connectionCursors/{connectionId}`. No client can read it. */
export type ConnectionCursor = {
  /** The provider and its account key. A reconnection to the same account keeps the cursor. */
  accountKey: string;
  /** The connection's value, or null while disconnected. A poll with another value is stale. */
  connectedAt: number | null;
  cursorJson: string;
  failureCount: number;
  /** No poll runs before this instant. */
  retryAt: number;
};

export const getCursorCollection = defineWorkspaceCollection<ConnectionCursor>("connectionCursors");

/** A member's mailbox and calendar share one grant. */
export const getAccountCredentialKey = (workspaceId: string, memberId: string): CredentialKey => ({
  workspaceId,
  name: `account_${memberId}`,
});
