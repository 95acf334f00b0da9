import type { MentionCounts } from "@ringnote/domains/competitors/competitorReport";
import { t } from "../../../i18n";

export const getChange = (counts: MentionCounts): number =>
  counts.customerCount - counts.previousCustomerCount;

/** "↑ 6", "↓ 2", "New", or an empty string without a change. */
export const describeChangeBriefly = (counts: MentionCounts): string => {
  const change = getChange(counts);
  if (change === 0) return "";
  if (counts.previousCustomerCount === 0) return t("competitors.change.new");
  return t(`competitors.change.${change > 0 ? "up" : "down"}`, { count: Math.abs(change) });
};

/** "↑ 19 on previous 30 days" */
export const describeChange = (counts: MentionCounts, days: number): string => {
  const change = getChange(counts);
  if (change === 0) return t("competitors.change.same", { days });
  return t(`competitors.change.${change > 0 ? "upLong" : "downLong"}`, {
    count: Math.abs(change),
    days,
  });
};
