import type { NewRecord } from "../crm/newRecord";

/** `approved`: Ringnote creates the record by itself, and Salesforce has not confirmed it yet. */
export type SuggestionState = "proposed" | "approved" | "dismissed" | "created";

export type SuggestionReason = { kind: "meeting" } | { kind: "email"; threadCount: number };

/**
 * `workspaces/{workspaceId}/suggestions/{id}`. The id derives from the workspace and the address, so
 * an address is suggested to one member only. That member reads it and the server writes it.
 */
export type Suggestion = {
  id: string;
  workspaceId: string;
  memberId: string;
  sourceInteractionId: string;
  reason: SuggestionReason;
  /** `lastName` is blank when neither the display name nor the address gives one. */
  fields: NewRecord;
  state: SuggestionState;
  /** True when the record is created without the member's approval. */
  isAutomatic: boolean;
  recordId: string | null;
  /** Salesforce's own message after it refused an automatic creation. */
  refusalMessage: string | null;
  /** When the schedule next tries an automatic creation. Null in every state but `approved`. */
  nextAttemptAt: number | null;
  createdAt: number;
  updatedAt: number;
};
