import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { RankedBar } from "../../components/charts/RankedBar";
import { FigureCard } from "./FigureCard";
import { formatResponseTime } from "../../helpers/formatComparison";
import { MAX_RANKED_COUNT, type ReportCardProps } from "./reportCard";

export const ResponsesCard = ({
  report: { responses },
  openRows,
}: ReportCardProps): ReactElement => (
  <FigureCard
    title={t("reports.responses.title")}
    definition={t("reports.responses.definition")}
    emptyMessage={responses.count === 0 && t("reports.responses.empty")}
    onSeeAll={() => openRows({ list: "responses" })}
  >
    {responses.members
      .slice(0, MAX_RANKED_COUNT)
      .map(({ memberId, displayName, medianMs, count }) => (
        <RankedBar
          key={memberId}
          label={displayName}
          value={formatResponseTime(medianMs)}
          detail={t("reports.responses.replies", { count })}
          fraction={medianMs / (responses.members[0]?.medianMs || 1)}
          color="chartSecondary"
          onPress={() => openRows({ list: "responses", memberId, title: displayName })}
        />
      ))}
  </FigureCard>
);
