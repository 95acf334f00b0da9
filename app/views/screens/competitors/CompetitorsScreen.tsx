import { canViewTeam } from "@ringnote/domains/accounts/member";
import { getCompetitorReportOperation } from "@ringnote/domains/competitors/operations";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { PeriodControl } from "../../components/charts/PeriodControl";
import { DetailScaffold } from "../../components/DetailScaffold";
import { ErrorState } from "../../components/ErrorState";
import { NoTrackedCompetitors } from "../../components/NoTrackedCompetitors";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SkeletonCards } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { SPACING } from "../../theme/metrics";
import { MemberFilter } from "../../components/charts/MemberFilter";
import { CompetitorBanner } from "./CompetitorBanner";
import { CompetitorRanking } from "../../components/charts/CompetitorRanking";
import { useReportScope } from "./useReportScope";

export const CompetitorsScreen = ({
  route,
  navigation,
}: RootScreenProps<"Competitors">): ReactElement => {
  const { member } = useMembership();
  const isAdmin = member.role === "admin";
  const [scope, changeScope] = useReportScope(route.params);
  const { data, error, refetch } = useOperationQuery(getCompetitorReportOperation, scope, {
    keepOffline: true,
  });
  const openTracked = (): void => navigation.navigate("TrackedCompetitors");

  const renderContent = (): ReactElement => {
    if (!data) {
      if (error) return <ErrorState error={error} onRetry={refetch} />;
      return <SkeletonCards cardCount={1} bodyHeight={160} />;
    }
    if (data.competitors.length === 0) return <NoTrackedCompetitors />;
    const hasMentions = data.competitors.some(({ customerCount }) => customerCount > 0);
    return (
      <>
        <CompetitorBanner />
        <Card style={styles.ranking}>
          <AppText variant="secondary">
            {t(hasMentions ? "competitors.rankingNote" : "competitors.empty.noMentions")}
          </AppText>
          <CompetitorRanking hasSideCounts competitors={data.competitors} scope={scope} />
        </Card>
        {isAdmin && (
          <RowGroup>
            <Row icon="tune-variant" title={t("competitors.manage")} onPress={openTracked} />
          </RowGroup>
        )}
      </>
    );
  };

  const memberFilter = canViewTeam(member) && (
    <View style={styles.memberFilter}>
      <MemberFilter memberId={scope.memberId} onChange={(memberId) => changeScope({ memberId })} />
    </View>
  );
  return (
    <DetailScaffold
      onRefresh={refetch}
      header={
        <StackHeader title={t("competitors.title")} action={memberFilter}>
          <PeriodControl
            value={scope.periodDays}
            onChange={(periodDays) => changeScope({ periodDays })}
          />
        </StackHeader>
      }
    >
      {renderContent()}
    </DetailScaffold>
  );
};

const styles = StyleSheet.create({
  ranking: { gap: SPACING.lg },
  memberFilter: { marginRight: 10 },
});
