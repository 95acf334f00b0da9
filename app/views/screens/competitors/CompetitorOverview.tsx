import type { CompetitorDetail } from "@ringnote/domains/competitors/competitorReport";
import type { PeriodDays } from "@ringnote/domains/reports/period";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatCompactMoney, formatDate, formatNumber, formatWeekday } from "../../../i18n/formatters";
import { Card } from "../../components/Card";
import { BarChart, type ChartBar } from "../../components/charts/BarChart";
import { StatCard, StatCardRow } from "../../components/charts/StatCard";
import type { ColorName } from "../../theme/colors";
import { describeChange, getChange } from "./describeChange";

type CompetitorOverviewProps = { detail: CompetitorDetail; periodDays: PeriodDays };

const toChartBar = (
  { firstDate, lastDate, count }: CompetitorDetail["trend"][number],
  isDaily: boolean,
): ChartBar =>
  isDaily
    ? { label: formatWeekday(lastDate), values: [count] }
    : {
        // Without the year, which would not fit below a bar.
        label: formatDate(lastDate, Date.parse(`${lastDate}T12:00`)),
        description: t("competitors.detail.range", {
          firstDate: formatDate(firstDate),
          lastDate: formatDate(lastDate),
        }),
        values: [count],
      };

/** More mentions of a competitor are a warning. */
const getChangeColor = (change: number): ColorName | undefined => {
  if (change === 0) return undefined;
  return change > 0 ? "warning" : "success";
};

export const CompetitorOverview = ({ detail, periodDays }: CompetitorOverviewProps): ReactElement => {
  const { pipeline, trend } = detail;
  const isDaily = trend.length === periodDays;
  return (
    <>
      <StatCardRow>
        <StatCard
          label={t("competitors.detail.mentions")}
          value={formatNumber(detail.customerCount)}
          caption={describeChange(detail, periodDays)}
          captionColor={getChangeColor(getChange(detail))}
        />
        <StatCard
          label={t("competitors.detail.pipeline")}
          value={
            pipeline
              ? formatCompactMoney(pipeline.amount, pipeline.currencyCode)
              : t("competitors.detail.noPipeline")
          }
          caption={t("competitors.detail.opportunityCount", {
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
