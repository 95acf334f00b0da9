import type { PipelineFigures } from "@ringnote/domains/reports/report";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatCompactMoney } from "../../../i18n/formatters";
import { RankedBar } from "../../components/charts/RankedBar";
import { FigureCard } from "./FigureCard";
import { compareWithPrevious } from "../../helpers/formatComparison";
import { Headline } from "./Headline";
import type { ReportCardProps } from "./reportCard";

type StagesProps = Omit<ReportCardProps, "report"> & { pipeline: PipelineFigures };

const Stages = ({ pipeline, periodDays, openRows }: StagesProps): ReactElement => {
  const { amount, previousAmount, currencyCode, stages } = pipeline;
  const largestAmount = Math.max(1, ...stages.map((stage) => Number(stage.amount)));
  return (
    <>
      <Headline
        value={formatCompactMoney(amount, currencyCode)}
        {...compareWithPrevious(Number(amount), Number(previousAmount), periodDays)}
      />
      {stages.map(({ stage, count, amount: stageAmount }) => (
        <RankedBar
          key={stage}
          label={stage}
          value={formatCompactMoney(stageAmount, currencyCode)}
          detail={t("reports.pipeline.deals", { count })}
          fraction={Number(stageAmount) / largestAmount}
          onPress={() => openRows({ list: "opportunities", stage, title: stage })}
        />
      ))}
    </>
  );
};

export const PipelineCard = ({ report: { pipeline }, ...props }: ReportCardProps): ReactElement => (
  <FigureCard
    title={t("reports.pipeline.title")}
    definition={t("reports.pipeline.definition", { currency: pipeline?.currencyCode })}
    emptyMessage={!pipeline?.stages.length && t("reports.pipeline.empty")}
    onSeeAll={() => props.openRows({ list: "opportunities" })}
  >
    {pipeline && <Stages pipeline={pipeline} {...props} />}
  </FigureCard>
);
