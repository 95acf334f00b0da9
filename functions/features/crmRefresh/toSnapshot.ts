import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import { getLastPastDate, getLocalDate, getStartOfDate } from "@ringnote/domains/shared/localTime";
import { divideAmount, sumAmounts } from "@ringnote/domains/shared/money";
import type {
  CurrencySetup,
  SalesforceOpportunity,
  SalesforceStage,
} from "../../providers/salesforce/opportunities";

const LATE_STAGE_COUNT = 2;

export type SnapshotSetup = {
  workspaceId: string;
  openStages: SalesforceStage[];
  currencySetup: CurrencySetup;
  /** The members' time zones by their Salesforce user id. */
  timezones: Map<string | null, string>;
  now: number;
};

/** Salesforce dates an activity without a time. The date is read in the owner's time zone. */
const getLastActivityAt = (dates: string[], timezone: string, now: number): number | null => {
  const lastDate = getLastPastDate(dates, getLocalDate(now, timezone));
  return lastDate ? getStartOfDate(lastDate, timezone) : null;
};

export const toSnapshot = (
  { activityDates, ...opportunity }: SalesforceOpportunity,
  { workspaceId, openStages, currencySetup, timezones, now }: SnapshotSetup,
): OpportunitySnapshot => {
  const { corporateCurrencyCode, conversionRates } = currencySetup;
  const currencyCode = opportunity.currencyCode ?? corporateCurrencyCode;
  const amount = opportunity.amount === null ? null : sumAmounts([String(opportunity.amount)]);
  const rate = currencyCode === corporateCurrencyCode ? 1 : conversionRates[currencyCode];
  const lateStages = openStages.filter(({ isActive }) => isActive).slice(-LATE_STAGE_COUNT);
  const timezone = timezones.get(opportunity.ownerCrmUserId) ?? "UTC";
  return {
    ...opportunity,
    workspaceId,
    stageSortOrder: openStages.find(({ name }) => name === opportunity.stage)?.sortOrder ?? 0,
    isLateStage: lateStages.some(({ name }) => name === opportunity.stage),
    amount,
    currencyCode,
    corporateAmount: amount !== null && rate ? divideAmount(amount, rate) : null,
    corporateCurrencyCode,
    lastActivityAt: getLastActivityAt(activityDates, timezone, now),
    fetchedAt: now,
  };
};
