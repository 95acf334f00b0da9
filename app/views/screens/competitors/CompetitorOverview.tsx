import type { CompetitorDetail } from "@ringnote/domains/competitors/competitorReport";
import type { PeriodDays } from "@ringnote/domains/reports/period";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatCompactMoney, formatNumber } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { BarChart, type ChartBar } from "../../components/charts/BarChart";
import { StatCard, StatCardRow } from "../../components/charts/StatCard";
import {
  describeWeeklyBars,
  formatBarLabel,
  formatDateRange,
  type Comparison,
} from "../../helpers/formatComparison";
import type { OpenQuotes } from "./openQuotes";

type CompetitorOverviewProps = {
  detail: CompetitorDetail;
  periodDays: PeriodDays;
  openQuotes: OpenQuotes;
};

/** More mentions of a competitor are a warning. */
const compareMentions = (detail: CompetitorDetail, count: PeriodDays): Comparison => {
  const difference = detail.customerCount - detail.previousCustomerCount;
  if (difference === 0) return { detail: t("reports.comparison.same", { count }) };
  if (detail.previousCustomerCount === 0)
    return { detail: t("reports.comparison.zero", { count }) };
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
  openQuotes,
}: CompetitorOverviewProps): ReactElement => {
  const { pipeline, trend } = detail;
  const isDaily = trend.length === periodDays;
  const bars = trend.map(({ count, ...dates }): ChartBar => ({
    label: formatBarLabel(dates, periodDays),
    values: [count],
    description: t("competitors.detail.bar", { range: formatDateRange(dates), count }),
    onPress: count > 0 ? () => openQuotes({ dates }) : undefined,
  }));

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
            bars={bars}
          />
          {!isDaily && <AppText variant="caption">{describeWeeklyBars(periodDays)}</AppText>}
        </Card>
      )}
    </>
  );
};
