import type { InteractionKind } from "../interactions/interaction";

/** `customer` includes a rep's summary of what the customer said. */
export type MentionSide = "customer" | "team";

/** What a report needs to count one mention. */
export type MentionEntry = {
  id: string;
  /** Members who share a message have one mention each, all with the same `activityKey`. */
  activityKey: string;
  memberId: string;
  /** Null for a name that the language model found and nobody tracks. */
  competitorId: string | null;
  competitorName: string;
  side: MentionSide;
  startedAt: number;
  accountId: string | null;
  company: string | null;
};

/** `workspaces/{workspaceId}/mentions/{id}`: one competitor in one member's interaction. */
export type Mention = MentionEntry & {
  interactionId: string;
  interactionKind: InteractionKind;
  recordName: string | null;
  opportunityName: string | null;
  excerpt: string;
  keyPhrase: string;
  isReported: boolean;
  /** A mention that a member marked wrong is kept for Undo, and is not counted. */
  isWrong: boolean;
};
