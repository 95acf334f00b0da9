import type { InteractionKind } from "@ringnote/domains/interactions/interaction";
import { sumBy } from "es-toolkit/math/sumBy";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { BarChart, type ChartBar } from "../../components/charts/BarChart";
import type { ColorName } from "../../theme/colors";
import { FigureCard } from "./FigureCard";
import {
  describeWeeklyBars,
  formatBarLabel,
  formatDateRange,
} from "../../helpers/formatComparison";
import { groupDays, hasWeeklyBars } from "./groupDays";
import type { ReportCardProps } from "./reportCard";

const SERIES: { kind: InteractionKind; color: ColorName }[] = [
  { kind: "call", color: "primary" },
  { kind: "email", color: "chartSecondary" },
  { kind: "meeting", color: "tertiary" },
  { kind: "text", color: "onSurfaceVariant" },
];

export const ActivityCard = ({ report, periodDays, openRows }: ReportCardProps): ReactElement => {
  const bars = groupDays(report, report.activity.days).map(({ dates, values: days }): ChartBar => {
    const values = SERIES.map(({ kind }) => sumBy(days, ({ counts }) => counts[kind]));
    const [call, email, meeting, text] = values;
    return {
      values,
      label: formatBarLabel(dates, periodDays),
      description: t("reports.activity.bar", {
        dates: formatDateRange(dates),
        call,
        email,
        meeting,
        text,
      }),
      onPress: () => openRows({ list: "activities", dates, title: formatDateRange(dates) }),
    };
  });

  const definition = t("reports.activity.definition");

  return (
    <FigureCard
      title={t(hasWeeklyBars(report) ? "reports.activity.perWeek" : "reports.activity.perDay")}
      definition={
        hasWeeklyBars(report) ? `${definition} ${describeWeeklyBars(periodDays)}` : definition
      }
      emptyMessage={report.activity.count === 0 && t("reports.activity.empty")}
      onSeeAll={() => openRows({ list: "activities" })}
    >
      <BarChart
        bars={bars}
        series={SERIES.map(({ kind, color }) => ({ color, label: t(`reports.kinds.${kind}`) }))}
      />
    </FigureCard>
  );
};
