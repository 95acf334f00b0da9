import type { EmailDetails, MeetingDetails, Participant } from "./details";
import { type MatchFields, UNRESOLVED_MATCH_FIELDS } from "./matchFields";

export const INTERACTION_KINDS = ["call", "text", "email", "meeting"] as const;
export const DIRECTIONS = ["inbound", "outbound", "missed"] as const;
export const OUTCOMES = ["connected", "voicemail", "no_answer", "follow_up"] as const;
export const PENDING_REASONS = [
  "crm_disconnected",
  "crm_setup_incomplete",
  "crm_user_unlinked",
] as const;

export type InteractionKind = (typeof INTERACTION_KINDS)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type PendingReason = (typeof PENDING_REASONS)[number];
export type SyncState = "pending" | "synced" | "failed" | "ignored";

export const MAX_SUMMARY_LENGTH = 4000;

/** The length of Salesforce's `Subject` and `Location`. */
export const MAX_SUBJECT_LENGTH = 255;

/** The `nextAttemptAt` of a new or edited interaction: due now, ahead of retries and imports. */
export const DUE_IMMEDIATELY = 0;

/** The fields that the owner's phone writes. */
type OwnerFields = {
  id: string;
  memberId: string;
  kind: InteractionKind;
  source: "device" | "manual" | "mailbox" | "calendar";
  direction: Direction;
  counterpartE164: string | null;
  startedAt: number;
  durationSec: number;
  summary: string | null;
  outcome: Outcome | null;
  /** `yyyy-MM-dd`. */
  followUpDate: string | null;
  /** The member's choice, which overrides the server's match. */
  chosenRecordId: string | null;
  chosenOpportunityId: string | null;
  /** The phone writes only `pending` and `ignored`. */
  syncState: SyncState;
  /** An unanswered post-call prompt holds the CRM write until this instant. */
  syncDeferredUntil: number | null;
  /** The member chose Later, which holds the CRM write until they save. */
  isHeldForSummary: boolean;
  /** The member deleted this email or meeting. It stays, ignored, so that no poll imports it again. */
  isDeleted: boolean;
  /** Incremented by every change that the CRM must receive, from the phone or from a provider. */
  revision: number;
  /** When the CRM sync next reads the document; null for never. The phone writes only 0. */
  nextAttemptAt: number | null;
  capturedAt: number;
  updatedAt: number;
};

/** The fields that only the server changes. The phone creates them as `SERVER_FIELD_DEFAULTS`. */
type ServerFields = MatchFields & {
  counterpartEmail: string | null;
  counterpartName: string | null;
  subject: string | null;
  /** External participants of an email or a meeting, the counterpart first. */
  participants: Participant[];
  email: EmailDetails | null;
  meeting: MeetingDetails | null;
  /** True for history that a first connection imported. */
  isImported: boolean;

  /** True while matched and not ignored: managers may read it, and reports count it. */
  teamVisible: boolean;

  /** The CRM external key that members on one email or meeting share. Null: the key is `id`. */
  sharedKey: string | null;
  crmActivityId: string | null;
  crmFollowUpId: string | null;
  /** Why a pending interaction waits without counting an attempt. */
  pendingReason: PendingReason | null;
  attempts: number;
  /** `crm_unavailable`, `crm_limit_reached`, or Salesforce's own message for a refusal. */
  lastError: string | null;
  syncedAt: number | null;
};

export const SERVER_FIELD_DEFAULTS: ServerFields = {
  counterpartEmail: null,
  counterpartName: null,
  subject: null,
  participants: [],
  email: null,
  meeting: null,
  isImported: false,
  ...UNRESOLVED_MATCH_FIELDS,
  teamVisible: false,
  sharedKey: null,
  crmActivityId: null,
  crmFollowUpId: null,
  pendingReason: null,
  attempts: 0,
  lastError: null,
  syncedAt: null,
};

/** `workspaces/{workspaceId}/interactions/{id}`. */
export type Interaction = OwnerFields & ServerFields;

export type NewInteractionFields = Pick<
  Interaction,
  "id" | "memberId" | "kind" | "source" | "direction" | "startedAt"
> &
  Partial<Interaction>;

/** Returns a pending interaction that is due for its first CRM sync. */
export const createInteraction = (fields: NewInteractionFields, now: number): Interaction => ({
  ...SERVER_FIELD_DEFAULTS,
  counterpartE164: null,
  durationSec: 0,
  summary: null,
  outcome: null,
  followUpDate: null,
  chosenRecordId: null,
  chosenOpportunityId: null,
  syncState: "pending",
  syncDeferredUntil: null,
  isHeldForSummary: false,
  isDeleted: false,
  revision: 1,
  nextAttemptAt: DUE_IMMEDIATELY,
  capturedAt: now,
  updatedAt: now,
  ...fields,
});
