import type { ResponseFigures } from "@ringnote/domains/reports/report";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { StatCard, StatCardRow } from "../../components/charts/StatCard";
import {
  compareWithPrevious,
  formatResponseTime,
  type Comparison,
} from "../../helpers/formatComparison";
import type { ReportCardProps } from "./reportCard";

const compareResponses = (
  { medianMs, previousMedianMs }: ResponseFigures,
  periodDays: number,
): Comparison => {
  if (medianMs === null) return { detail: t("reports.responses.none") };
  if (previousMedianMs === null) return { detail: t("reports.comparison.none") };
  const differenceMs = Math.abs(medianMs - previousMedianMs);
  if (differenceMs < MINUTE_MS)
    return { detail: t("reports.comparison.same", { count: periodDays }) };
  const duration = formatResponseTime(differenceMs);
  return medianMs < previousMedianMs
    ? { detail: t("reports.comparison.faster", { duration }), detailColor: "success" }
    : { detail: t("reports.comparison.slower", { duration }), detailColor: "warning" };
};

export const HeadlineStats = ({
  report: { activity, responses },
  periodDays,
  openRows,
}: ReportCardProps): ReactElement => (
  <StatCardRow>
    <StatCard
      label={t("reports.activity.stat")}
      value={formatNumber(activity.count)}
      {...compareWithPrevious(activity.count, activity.previousCount, periodDays)}
      onPress={() => openRows({ list: "activities" })}
    />
    <StatCard
      label={t("reports.responses.stat")}
      value={
        responses.medianMs === null
          ? t("reports.responses.noValue")
          : formatResponseTime(responses.medianMs)
      }
      {...compareResponses(responses, periodDays)}
      onPress={() => openRows({ list: "responses" })}
    />
  </StatCardRow>
);
