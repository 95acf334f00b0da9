import type { AlertSeverity, OpportunityRisk } from "../alerts/alert";

/** What an at-risk alert states about its opportunity. */
export type RiskFinding = { memberId: string; severity: AlertSeverity; risk: OpportunityRisk };

/** A new owner or a further reason is news. Any other change corrects the open alert silently. */
export const needsNewAlert = (open: RiskFinding, current: RiskFinding): boolean =>
  open.memberId !== current.memberId ||
  current.risk.reasons.some((reason) => !open.risk.reasons.includes(reason));
