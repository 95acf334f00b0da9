import { useNavigation } from "@react-navigation/native";
import { getCompetitorReportOperation } from "@ringnote/domains/competitors/operations";
import type { ReportScope } from "@ringnote/domains/reports/period";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Skeleton } from "../../components/Skeleton";
import { TextButton } from "../../components/TextButton";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";
import { CompetitorRanking } from "../../components/charts/CompetitorRanking";

const MAX_ROW_COUNT = 5;

export const TopCompetitorsCard = ({ periodDays, memberId }: ReportScope): ReactElement => {
  const navigation = useNavigation();
  const isAdmin = useMembership().member.role === "admin";
  const scope = { periodDays, memberId };
  const { data, error, refetch } = useOperationQuery(getCompetitorReportOperation, scope, {
    keepOffline: true,
  });
  const title = t("competitors.top");

  if (!data) {
    const retryButton = error && <TextButton label={t("common.retry")} onPress={refetch} />;
    return (
      <Card title={title} action={retryButton}>
        {error ? (
          <AppText variant="secondary">{getErrorMessage(error)}</AppText>
        ) : (
          (["100%", "70%", "40%"] as const).map((width) => (
            <Skeleton key={width} width={width} height={32} />
          ))
        )}
      </Card>
    );
  }

  if (data.competitors.length === 0) {
    const trackButton = isAdmin && (
      <TextButton
        label={t("competitors.empty.untrackedAction")}
        onPress={() => navigation.navigate("TrackedCompetitors")}
      />
    );
    return (
      <Card title={title} action={trackButton}>
        <AppText variant="secondary">
          {t(isAdmin ? "competitors.empty.untrackedAdmin" : "competitors.empty.untrackedMember")}
        </AppText>
      </Card>
    );
  }

  const mentioned = data.competitors.filter(({ customerCount }) => customerCount > 0);
  const seeAllButton = (
    <TextButton
      label={t("common.seeAll")}
      accessibilityLabel={t("competitors.seeAllLabel")}
      onPress={() =>
        navigation.navigate("Competitors", { periodDays, ...(memberId !== null && { memberId }) })
      }
    />
  );
  return (
    <Card title={title} action={seeAllButton}>
      {mentioned.length === 0 ? (
        <AppText variant="secondary">{t("competitors.empty.noMentions")}</AppText>
      ) : (
        <CompetitorRanking competitors={mentioned.slice(0, MAX_ROW_COUNT)} scope={scope} />
      )}
    </Card>
  );
};
