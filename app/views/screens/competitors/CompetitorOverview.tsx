import type { CompetitorDetail } from "@ringnote/domains/competitors/competitorReport";
import type { PeriodDays } from "@ringnote/domains/reports/period";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatCompactMoney, formatNumber } from "../../../i18n/formatters";
import { Card } from "../../components/Card";
import { BarChart, type ChartBar } from "../../components/charts/BarChart";
import { StatCard, StatCardRow } from "../../components/charts/StatCard";
import { formatBarLabel, formatDateRange, type Comparison } from "../../helpers/formatComparison";

type CompetitorOverviewProps = { detail: CompetitorDetail; periodDays: PeriodDays };

const toChartBar = (
  bucket: CompetitorDetail["trend"][number],
  periodDays: PeriodDays,
): ChartBar => ({
  label: formatBarLabel(bucket, periodDays),
  values: [bucket.count],
  description: t("competitors.detail.bar", { range: formatDateRange(bucket), count: bucket.count }),
});

/** More mentions of a competitor are a warning. */
const compareMentions = (detail: CompetitorDetail, count: PeriodDays): Comparison => {
  const difference = detail.customerCount - detail.previousCustomerCount;
  if (difference === 0) return { detail: t("reports.comparison.same", { count }) };
  const change = t(difference > 0 ? "reports.change.up" : "reports.change.down", {
    value: formatNumber(Math.abs(difference)),
  });
  return {
    detail: t("reports.comparison.changed", { change, count }),
    detailColor: difference > 0 ? "warning" : "success",
  };
};

export const CompetitorOverview = ({
  detail,
  periodDays,
}: CompetitorOverviewProps): ReactElement => {
  const { pipeline, trend } = detail;
  const isDaily = trend.length === periodDays;
  return (
    <>
      <StatCardRow>
        <StatCard
          label={t("competitors.detail.mentions")}
          value={formatNumber(detail.customerCount)}
          {...compareMentions(detail, periodDays)}
        />
        <StatCard
          label={t("competitors.detail.pipeline")}
          value={
            pipeline
              ? formatCompactMoney(pipeline.amount, pipeline.currencyCode)
              : t("competitors.detail.noPipeline")
          }
          detail={t("competitors.detail.opportunityCount", {
            count: pipeline?.opportunities.length ?? 0,
          })}
        />
      </StatCardRow>
      {detail.customerCount > 0 && (
        <Card title={t(isDaily ? "competitors.detail.perDay" : "competitors.detail.perWeek")}>
          <BarChart
            series={[{ label: t("competitors.detail.series"), color: "tertiary" }]}
            bars={trend.map((bucket) => toChartBar(bucket, periodDays))}
          />
        </Card>
      )}
    </>
  );
};
