import { canViewTeam } from "@ringnote/domains/accounts/member";
import type { CompetitorDetail } from "@ringnote/domains/competitors/competitorReport";
import {
  getCompetitorDetailOperation,
  listQuotesOperation,
  MAX_QUOTE_COUNT,
} from "@ringnote/domains/competitors/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { ChartsSkeleton } from "../../components/charts/ChartsSkeleton";
import { PeriodControl } from "../../components/charts/PeriodControl";
import { DetailScaffold } from "../../components/DetailScaffold";
import { ErrorState } from "../../components/ErrorState";
import { IconButton } from "../../components/IconButton";
import { showErrorSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { useShareCsv } from "../../hooks/useShareCsv";
import type { RootScreenProps } from "../../navigation/types";
import { toQuoteTable } from "./quoteCsv";
import { MemberFilter } from "../../components/charts/MemberFilter";
import { CompetitorBanner } from "./CompetitorBanner";
import { CompetitorBreakdown } from "./CompetitorBreakdown";
import { CompetitorOverview } from "./CompetitorOverview";
import { QuoteSection } from "./QuoteSection";
import { useCompetitorSettings } from "../../hooks/useCompetitorSettings";
import { useReportScope } from "./useReportScope";

export const CompetitorDetailScreen = ({
  route,
}: RootScreenProps<"CompetitorDetail">): ReactElement => {
  const { competitorId } = route.params;
  const shareCsv = useShareCsv();
  const { queryClient } = useRuntime();
  const { member } = useMembership();
  const [reportScope, changeScope] = useReportScope(route.params);
  const scope = { ...reportScope, competitorId };
  const { data, error, refetch } = useOperationQuery(getCompetitorDetailOperation, scope, {
    keepOffline: true,
  });
  const exportMutation = useOperationMutation(listQuotesOperation);
  const tracked = useCompetitorSettings()?.competitors.find(({ id }) => id === competitorId);

  const shareQuotes = async (detail: CompetitorDetail): Promise<void> => {
    if (exportMutation.isPending) return;
    const query = { ...scope, side: null, limit: MAX_QUOTE_COUNT };
    const { quotes } = await exportMutation.mutateAsync(query);
    shareCsv(detail.name, toQuoteTable(quotes, member.timezone));
  };
  const refresh = (): Promise<unknown> =>
    Promise.all([
      refetch(),
      queryClient.invalidateQueries({ queryKey: [listQuotesOperation.name] }),
    ]);

  const shareButton = data && (
    <IconButton
      icon={exportMutation.isPending ? "progress-download" : "share-variant-outline"}
      label={t("competitors.detail.share")}
      onPress={() => void shareQuotes(data).catch(showErrorSnackbar)}
    />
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
  return (
    <DetailScaffold header={header} onRefresh={refresh}>
      <CompetitorBanner />
      {canViewTeam(member) && scope.memberId !== null && (
        <MemberFilter
          memberId={scope.memberId}
          onChange={(memberId) => changeScope({ memberId })}
        />
      )}
      <CompetitorOverview detail={data} periodDays={scope.periodDays} />
      <QuoteSection key={JSON.stringify(scope)} detail={data} scope={scope} />
      <CompetitorBreakdown
        detail={data}
        hasMemberRanking={canViewTeam(member) && scope.memberId === null}
      />
    </DetailScaffold>
  );
};
