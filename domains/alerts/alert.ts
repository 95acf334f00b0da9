export const ALERT_KINDS = [
  "intent_to_buy",
  "termination_risk",
  "ready_to_sign",
  "opportunity_at_risk",
  "competitor_mention",
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export type AlertSeverity = "low" | "medium" | "high";

/** `resolved` is set by the server when the reasons of an at-risk alert end. */
export type AlertState = "new" | "acknowledged" | "snoozed" | "wrong" | "resolved";

/** The states that a member sets without the server. */
export const VIEW_STATES = ["new", "acknowledged", "snoozed"] as const satisfies AlertState[];

/** `members/{memberId}/alertViews/{alertId}`: a manager's own state of a teammate's alert. */
export type AlertView = {
  alertId: string;
  state: (typeof VIEW_STATES)[number];
  snoozeUntil: number | null;
  updatedAt: number;
};

export const MAX_EXCERPT_LENGTH = 300;

export type RiskReason = "no_activity" | "close_date_passed" | "closing_in_early_stage";

/** What an `opportunity_at_risk` alert shows in place of an excerpt. */
export type OpportunityRisk = {
  reasons: RiskReason[];
  /** The last activity, or the opportunity's creation when it has none. */
  inactiveSince: number;
  closeDate: string;
  stage: string;
  amount: string | null;
  currencyCode: string;
};

/** `workspaces/{workspaceId}/alerts/{id}`. The owner writes `state` and `snoozeUntil`. */
export type Alert = {
  id: string;
  workspaceId: string;
  memberId: string;
  kind: AlertKind;
  severity: AlertSeverity;
  recordId: string | null;
  recordName: string | null;
  company: string | null;
  accountId: string | null;
  opportunityId: string | null;
  opportunityName: string | null;
  interactionId: string | null;
  /** The `getActivityKey` of that interaction. */
  activityKey: string | null;
  /** A substring of the source text. Empty for `opportunity_at_risk`. */
  excerpt: string;
  /** The substring of `excerpt` that carries the signal. */
  keyPhrase: string;
  /** True when the excerpt is the rep's summary of what the customer said. */
  isReported: boolean;
  competitor: string | null;
  risk: OpportunityRisk | null;
  confidence: number;
  state: AlertState;
  snoozeUntil: number | null;
  createdAt: number;
};
