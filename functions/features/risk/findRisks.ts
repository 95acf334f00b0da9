import type { Member } from "@ringnote/domains/accounts/member";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import {
  assessRisk,
  getRiskSeverity,
  getTopQuartileAmount,
  INACTIVITY_LIMIT_MS,
} from "@ringnote/domains/risk/assessRisk";
import type { RiskFinding } from "@ringnote/domains/risk/riskChanges";
import { getLocalDate } from "@ringnote/domains/shared/localTime";
import { groupBy } from "es-toolkit";
import type { ServerContext } from "../../core/context";
import { readLedgerEntries } from "../reports/readLedgerEntries";

export type OpportunityFinding = { opportunity: OpportunitySnapshot; finding: RiskFinding };

/** Returns the at-risk opportunities that one of `members` owns. */
export const findRisks = async (
  context: ServerContext,
  workspaceId: string,
  members: Member[],
  opportunities: OpportunitySnapshot[],
): Promise<OpportunityFinding[]> => {
  const now = context.getTime();
  const entries = await readLedgerEntries(context, workspaceId, now - INACTIVITY_LIMIT_MS);
  const lastInteractionTimes = new Map(
    entries.map(({ party, startedAt }) => [party.opportunityId, startedAt]),
  );
  const opportunitiesByOwner = groupBy(opportunities, ({ ownerCrmUserId }) => ownerCrmUserId);

  return members.flatMap(({ id: memberId, crmUserId, timezone }) => {
    const ownOpportunities = opportunitiesByOwner[crmUserId ?? ""] ?? [];
    const topQuartileAmount = getTopQuartileAmount(ownOpportunities);
    const today = getLocalDate(now, timezone);
    return ownOpportunities.flatMap((opportunity) => {
      const lastInteractionAt = lastInteractionTimes.get(opportunity.id) ?? null;
      const risk = assessRisk(opportunity, { now, today, lastInteractionAt });
      if (!risk) return [];
      return {
        opportunity,
        finding: { memberId, risk, severity: getRiskSeverity(opportunity, topQuartileAmount) },
      };
    });
  });
};
