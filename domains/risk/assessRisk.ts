import type { AlertSeverity, OpportunityRisk, RiskReason } from "../alerts/alert";
import type { OpportunitySnapshot } from "../crm/opportunity";
import { DAY_MS } from "../shared/durations";
import { countDaysBetween } from "../shared/localTime";
import { compareAmounts } from "../shared/money";

export const INACTIVITY_LIMIT_MS = 14 * DAY_MS;
const CLOSING_SOON_DAY_COUNT = 7;

type RiskContext = {
  now: number;
  /** The owner's local date. */
  today: string;
  /** The latest interaction in Ringnote that is linked to the opportunity. */
  lastInteractionAt: number | null;
};

/** Returns every reason for which the open `opportunity` is at risk, or null if there is none. */
export const assessRisk = (
  opportunity: OpportunitySnapshot,
  { now, today, lastInteractionAt }: RiskContext,
): OpportunityRisk | null => {
  const { closeDate, stage, amount, currencyCode } = opportunity;
  const inactiveSince =
    Math.max(opportunity.lastActivityAt ?? 0, lastInteractionAt ?? 0) || opportunity.createdAt;
  const daysToClose = countDaysBetween(today, closeDate);

  const reasons: RiskReason[] = [];
  if (now - inactiveSince >= INACTIVITY_LIMIT_MS) reasons.push("no_activity");
  if (daysToClose < 0) reasons.push("close_date_passed");
  else if (daysToClose <= CLOSING_SOON_DAY_COUNT && !opportunity.isLateStage)
    reasons.push("closing_in_early_stage");

  return reasons.length > 0
    ? { reasons, inactiveSince, closeDate, stage, amount, currencyCode }
    : null;
};

/** Returns the smallest corporate amount in the top quarter of one owner's `opportunities`. */
export const getTopQuartileAmount = (opportunities: OpportunitySnapshot[]): string | null => {
  const amounts = opportunities.flatMap(({ corporateAmount }) => corporateAmount ?? []);
  amounts.sort((first, second) => compareAmounts(second, first));
  return amounts[Math.ceil(amounts.length / 4) - 1] ?? null;
};

export const getRiskSeverity = (
  { corporateAmount }: OpportunitySnapshot,
  topQuartileAmount: string | null,
): AlertSeverity =>
  corporateAmount !== null && compareAmounts(corporateAmount, topQuartileAmount) >= 0
    ? "high"
    : "medium";
