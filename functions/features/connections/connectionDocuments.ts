import { defineWorkspaceCollection } from "../../core/documents";
import type { CredentialKey } from "../credentials/credentialStore";

/** `workspaces/{workspaceId}/connectionCursors/{connectionId}`. No client can read it. */
export type ConnectionCursor = {
  /** The provider and its account key. A reconnection to the same account keeps the cursor. */
  accountKey: string;
  /** Equals the connection's. It tells a poll that its event is from an earlier connection. */
  connectedAt: number;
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
