import type { CompetitorDetail } from "@ringnote/domains/competitors/competitorReport";
import type { PeriodDays } from "@ringnote/domains/reports/period";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import {
  formatCompactMoney,
  formatDate,
  formatNumber,
  formatWeekday,
} from "../../../i18n/formatters";
import { Card } from "../../components/Card";
import { BarChart, type ChartBar } from "../../components/charts/BarChart";
import { StatCard, StatCardRow } from "../../components/charts/StatCard";
import { formatDateRange, type Comparison } from "../reports/formatComparison";

type CompetitorOverviewProps = { detail: CompetitorDetail; periodDays: PeriodDays };

const toChartBar = (bucket: CompetitorDetail["trend"][number], isDaily: boolean): ChartBar => ({
  // A date is formatted relative to itself, because a year would not fit below a bar.
  label: isDaily
    ? formatWeekday(bucket.lastDate)
    : formatDate(bucket.lastDate, parseISO(bucket.lastDate).getTime()),
  values: [bucket.count],
  description: t("competitors.detail.bar", { range: formatDateRange(bucket), count: bucket.count }),
});

/** More mentions of a competitor are a warning. */
const compareMentions = (detail: CompetitorDetail, days: PeriodDays): Comparison => {
  const change = detail.customerCount - detail.previousCustomerCount;
  if (change === 0) return { detail: t("competitors.change.same", { days }) };
  const values = { days, value: formatNumber(Math.abs(change)) };
  return change > 0
    ? { detail: t("competitors.change.up", values), detailColor: "warning" }
    : { detail: t("competitors.change.down", values), detailColor: "success" };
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
            bars={trend.map((bucket) => toChartBar(bucket, isDaily))}
          />
        </Card>
      )}
    </>
  );
};
