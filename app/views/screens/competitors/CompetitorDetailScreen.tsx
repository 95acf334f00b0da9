import { canViewTeam } from "@ringnote/domains/accounts/member";
import {
  getCompetitorDetailOperation,
  listQuotesOperation,
} from "@ringnote/domains/competitors/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { ChartsSkeleton } from "../../components/charts/ChartsSkeleton";
import { PeriodControl } from "../../components/charts/PeriodControl";
import { DetailScaffold } from "../../components/DetailScaffold";
import { ErrorState } from "../../components/ErrorState";
import { StackHeader } from "../../components/StackHeader";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { MemberFilter } from "../../components/charts/MemberFilter";
import { CompetitorBanner } from "./CompetitorBanner";
import { CompetitorBreakdown } from "./CompetitorBreakdown";
import { CompetitorOverview } from "./CompetitorOverview";
import type { OpenQuotes } from "./openQuotes";
import { QuoteSection } from "./QuoteSection";
import { ShareQuotesButton } from "./ShareQuotesButton";
import { useCompetitorSettings } from "../../hooks/useCompetitorSettings";
import { useReportScope } from "./useReportScope";

export const CompetitorDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<"CompetitorDetail">): ReactElement => {
  const { competitorId } = route.params;
  const { queryClient } = useRuntime();
  const { member } = useMembership();
  const [reportScope, changeScope] = useReportScope(route.params);
  const scope = { ...reportScope, competitorId };
  const { data, error, refetch } = useOperationQuery(getCompetitorDetailOperation, scope, {
    keepOffline: true,
  });
  const tracked = useCompetitorSettings()?.competitors.find(({ id }) => id === competitorId);

  const refresh = (): Promise<unknown> =>
    Promise.all([
      refetch(),
      queryClient.invalidateQueries({ queryKey: [listQuotesOperation.name] }),
    ]);

  const hasQuotes = data && data.customerCount + data.teamCount > 0;
  const shareButton = hasQuotes && (
    <ShareQuotesButton filter={{ ...scope, side: null }} fileTitle={data.name} />
  );
  const header = (
    <StackHeader
      title={tracked?.name ?? data?.name ?? t("competitors.detail.fallbackTitle")}
      action={shareButton}
    >
      <PeriodControl
        value={scope.periodDays}
        onChange={(periodDays) => changeScope({ periodDays })}
      />
    </StackHeader>
  );

  if (!data) {
    return (
      <DetailScaffold header={header}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ChartsSkeleton />}
      </DetailScaffold>
    );
  }

  const openQuotes: OpenQuotes = (changes, filterLabel) =>
    navigation.navigate("CompetitorQuotes", {
      filter: { ...scope, side: "customer", ...changes },
      competitorName: data.name,
      filterLabel,
    });

  return (
    <DetailScaffold header={header} onRefresh={refresh}>
      <CompetitorBanner />
      {canViewTeam(member) && scope.memberId !== null && (
        <MemberFilter
          memberId={scope.memberId}
          onChange={(memberId) => changeScope({ memberId })}
        />
      )}
      <CompetitorOverview detail={data} periodDays={scope.periodDays} openQuotes={openQuotes} />
      <QuoteSection detail={data} scope={scope} openQuotes={openQuotes} />
      <CompetitorBreakdown
        detail={data}
        openQuotes={openQuotes}
        hasMemberRanking={canViewTeam(member) && scope.memberId === null}
      />
    </DetailScaffold>
  );
};
