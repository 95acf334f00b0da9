import { groupBy, sortBy, sumBy } from "es-toolkit";
import type { OpportunitySnapshot } from "../crm/opportunity";
import { sumAmounts } from "../shared/money";
import type { PipelineFigures, StageTotal } from "./report";
import type { ScopeMember } from "./reportInput";

type OwnerStageTotal = StageTotal & { ownerCrmUserId: string; stageSortOrder: number };

/** The open pipeline at one time, in the corporate currency. */
export type PipelineSummary = { currencyCode: string; totals: OwnerStageTotal[] };

const groupRows = <Row>(rows: Row[], getKey: (row: Row) => string): [Row, ...Row[]][] =>
  Object.values(groupBy(rows, getKey)) as [Row, ...Row[]][];

export const summarizePipeline = (opportunities: OpportunitySnapshot[]): PipelineSummary | null => {
  const [anyOpportunity] = opportunities;
  if (!anyOpportunity) return null;
  const totals = groupRows(
    opportunities,
    ({ ownerCrmUserId, stage }) => ownerCrmUserId + stage,
  ).map((group) => ({
    ownerCrmUserId: group[0].ownerCrmUserId,
    stage: group[0].stage,
    stageSortOrder: group[0].stageSortOrder,
    count: group.length,
    amount: sumAmounts(group.map(({ corporateAmount }) => corporateAmount)),
  }));
  return { currencyCode: anyOpportunity.corporateCurrencyCode, totals };
};

export const computePipelineFigures = (
  members: ScopeMember[],
  current: PipelineSummary,
  previous: PipelineSummary | null,
): PipelineFigures => {
  const crmUserIds = new Set(members.map(({ crmUserId }) => crmUserId));
  const selectTotals = ({ totals }: PipelineSummary): OwnerStageTotal[] =>
    totals.filter(({ ownerCrmUserId }) => crmUserIds.has(ownerCrmUserId));
  const sumTotals = (totals: OwnerStageTotal[]): string =>
    sumAmounts(totals.map(({ amount }) => amount));
  const totals = sortBy(selectTotals(current), ["stageSortOrder"]);

  return {
    currencyCode: current.currencyCode,
    amount: sumTotals(totals),
    previousAmount:
      previous?.currencyCode === current.currencyCode ? sumTotals(selectTotals(previous)) : null,
    // The prefix keeps the order: an object lists integer-like keys, such as a stage named "1", first.
    stages: groupRows(totals, ({ stage }) => `stage ${stage}`).map((group) => ({
      stage: group[0].stage,
      count: sumBy(group, ({ count }) => count),
      amount: sumTotals(group),
    })),
  };
};
