import { useNavigation } from "@react-navigation/native";
import type { CompetitorSummary } from "@ringnote/domains/competitors/competitorReport";
import type { ReportScope } from "@ringnote/domains/reports/period";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { RankedBar } from "./RankedBar";
import { formatChange } from "../../helpers/formatComparison";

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
  const maxCount = Math.max(1, competitors[0]?.customerCount ?? 0);
  // A previous period without any mention, such as before the first import, would mark them all "New".
  const hasPreviousCounts = competitors.some(
    ({ previousCustomerCount }) => previousCustomerCount > 0,
  );
  return (
    <>
      {competitors.map((competitor) => {
        const { id, name, customerCount, teamCount, previousCustomerCount } = competitor;
        const sideCounts = t("competitors.sideCounts", { customerCount, teamCount });
        return (
          <RankedBar
            key={id}
            color="tertiary"
            label={name}
            value={formatNumber(customerCount)}
            fraction={customerCount / maxCount}
            detail={hasPreviousCounts ? formatChange(customerCount, previousCustomerCount) : null}
            caption={hasSideCounts ? sideCounts : undefined}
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
