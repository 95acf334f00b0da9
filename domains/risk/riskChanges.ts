import type { AlertSeverity, OpportunityRisk } from "../alerts/alert";

/** What an at-risk alert states about its opportunity. */
export type RiskFinding = { memberId: string; severity: AlertSeverity; risk: OpportunityRisk };

/** True for a new owner or an added reason. Any other change updates `open` without a push. */
export const needsNewAlert = (open: RiskFinding, current: RiskFinding): boolean =>
  open.memberId !== current.memberId ||
  current.risk.reasons.some((reason) => !open.risk.reasons.includes(reason));
