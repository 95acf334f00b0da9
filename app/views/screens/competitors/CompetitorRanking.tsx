import { useNavigation } from "@react-navigation/native";
import type { CompetitorSummary } from "@ringnote/domains/competitors/competitorReport";
import type { ReportScope } from "@ringnote/domains/reports/period";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { RankedBarRow } from "../../components/charts/RankedBarRow";
import { describeChange, describeChangeBriefly } from "./describeChange";

type CompetitorRankingProps = {
  /** In descending order of `customerCount`. */
  competitors: CompetitorSummary[];
  scope: ReportScope;
  hasSideCounts?: boolean;
};

export const CompetitorRanking = ({
  competitors,
  scope: { periodDays, memberId },
  hasSideCounts = false,
}: CompetitorRankingProps): ReactElement => {
  const navigation = useNavigation();
  const maxCount = competitors[0]?.customerCount ?? 0;
  return (
    <>
      {competitors.map((competitor) => {
        const { id, name, customerCount, teamCount } = competitor;
        const sideCounts = t("competitors.sideCounts", { customerCount, teamCount });
        return (
          <RankedBarRow
            key={id}
            color="tertiary"
            label={name}
            value={formatNumber(customerCount)}
            fraction={customerCount / maxCount}
            note={describeChangeBriefly(competitor)}
            caption={hasSideCounts ? sideCounts : undefined}
            accessibilityLabel={t("competitors.rowLabel", {
              name,
              count: customerCount,
              change: describeChange(competitor, periodDays),
            })}
            onPress={() =>
              navigation.navigate("CompetitorDetail", {
                competitorId: id,
                periodDays,
                ...(memberId !== null && { memberId }),
              })
            }
          />
        );
      })}
    </>
  );
};
