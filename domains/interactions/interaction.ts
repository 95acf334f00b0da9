import { array, boolean, number, object, string, type InferType } from "yup";
import { CRM_RECORD_TYPES, recordReferenceSchema } from "../crm/crmRecord";
import {
  dateSchema,
  idSchema,
  instantSchema,
  nullableInstantSchema,
  nullableTextSchema,
} from "../shared/fields";
import { emailDetailsSchema, meetingDetailsSchema, participantListSchema } from "./details";

export const INTERACTION_KINDS = ["call", "text", "email", "meeting"] as const;
export const DIRECTIONS = ["inbound", "outbound", "missed"] as const;
export const OUTCOMES = ["connected", "voicemail", "no_answer", "follow_up"] as const;
const SYNC_STATES = ["pending", "synced", "failed", "ignored"] as const;
const SOURCES = ["device", "manual", "mailbox", "calendar"] as const;

export type InteractionKind = (typeof INTERACTION_KINDS)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type Outcome = (typeof OUTCOMES)[number];
export type SyncState = (typeof SYNC_STATES)[number];

export const MAX_SUMMARY_LENGTH = 4000;

/** The `nextAttemptAt` of a new or edited interaction: due now, ahead of retries and imports. */
export const DUE_IMMEDIATELY = 0;

/** The fields that the owner's phone writes. */
export const ownerFieldsSchema = object({
  id: idSchema,
  memberId: idSchema,
  kind: string().oneOf(INTERACTION_KINDS).required(),
  source: string().oneOf(SOURCES).required(),
  direction: string().oneOf(DIRECTIONS).required(),
  counterpartE164: nullableTextSchema,
  startedAt: instantSchema,
  durationSec: number().integer().min(0).required(),
  summary: nullableTextSchema.max(MAX_SUMMARY_LENGTH),
  outcome: string().oneOf(OUTCOMES).nullable().defined(),
  followUpDate: dateSchema.nullable().defined(),
  /** The member's choice, which overrides the server's match. */
  chosenRecordId: nullableTextSchema,
  chosenOpportunityId: nullableTextSchema,
  /** The phone writes only `pending` and `ignored`. */
  syncState: string().oneOf(SYNC_STATES).required(),
  /** An unanswered post-call prompt holds the CRM write until this instant. */
  syncDeferredUntil: nullableInstantSchema,
  /** The member chose Later, which holds the CRM write until they save. */
  isHeldForSummary: boolean().required(),
  /** The member deleted this email or meeting. It stays, ignored, so that no poll imports it again. */
  isDeleted: boolean().required(),
  /** Incremented by every change that the CRM must receive, from the phone or from a provider. */
  revision: number().integer().min(1).required(),
  /** When the CRM sync next reads the document; null for never. The phone writes only 0. */
  nextAttemptAt: nullableInstantSchema,
  capturedAt: instantSchema,
  updatedAt: instantSchema,
});
export type OwnerFields = InferType<typeof ownerFieldsSchema>;

/** The fields that only the server changes. The phone creates them as `SERVER_FIELD_DEFAULTS`. */
const serverFieldsSchema = object({
  counterpartEmail: nullableTextSchema,
  counterpartName: nullableTextSchema,
  subject: nullableTextSchema,
  /** External participants of an email or a meeting, the counterpart first. */
  participants: participantListSchema,
  email: emailDetailsSchema.nullable().defined(),
  meeting: meetingDetailsSchema.nullable().defined(),
  /** True for history that a first connection imported. */
  isImported: boolean().required(),

  /** `unresolved`: the lookup has not run yet. */
  matchState: string()
    .oneOf(["unresolved", "matched", "unmatched"] as const)
    .required(),
  matchedRecordId: nullableTextSchema,
  matchedRecordType: string().oneOf(CRM_RECORD_TYPES).nullable().defined(),
  matchedRecordName: nullableTextSchema,
  matchedCompany: nullableTextSchema,
  /** Every matched record, `matchedRecordId` first. */
  recordIds: array(string().required()).required(),
  candidates: array(recordReferenceSchema).required(),
  /** The addresses among `participants` without a match. A new record rematches by this field. */
  unmatchedEmails: array(string().required()).required(),
  accountId: nullableTextSchema,
  opportunityId: nullableTextSchema,
  opportunityName: nullableTextSchema,
  /** True while matched and not ignored: managers may read it, and reports count it. */
  teamVisible: boolean().required(),

  /** The CRM external key that members on one email or meeting share. Null: the key is `id`. */
  sharedKey: nullableTextSchema,
  crmActivityId: nullableTextSchema,
  crmFollowUpId: nullableTextSchema,
  /** Why a pending interaction waits without counting an attempt. */
  pendingReason: string()
    .oneOf(["crm_disconnected", "crm_setup_incomplete", "crm_user_unlinked"] as const)
    .nullable()
    .defined(),
  attempts: number().integer().min(0).required(),
  /** `crm_unavailable`, `crm_limit_reached`, or Salesforce's own message for a refusal. */
  lastError: nullableTextSchema,
  syncedAt: nullableInstantSchema,
});
export type ServerFields = InferType<typeof serverFieldsSchema>;

export const SERVER_FIELD_DEFAULTS: ServerFields = {
  counterpartEmail: null,
  counterpartName: null,
  subject: null,
  participants: [],
  email: null,
  meeting: null,
  isImported: false,
  matchState: "unresolved",
  matchedRecordId: null,
  matchedRecordType: null,
  matchedRecordName: null,
  matchedCompany: null,
  recordIds: [],
  candidates: [],
  unmatchedEmails: [],
  accountId: null,
  opportunityId: null,
  opportunityName: null,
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
export const interactionSchema = ownerFieldsSchema.concat(serverFieldsSchema);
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
