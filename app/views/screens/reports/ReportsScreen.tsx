import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { canViewTeam } from "@ringnote/domains/accounts/member";
import { getReportOperation } from "@ringnote/domains/reports/operations";
import type { PeriodDays, ReportScope } from "@ringnote/domains/reports/period";
import type { Report } from "@ringnote/domains/reports/report";
import { useCallback, useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { formatRelativeTime } from "../../../i18n/formatters";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { ChartsSkeleton } from "../../components/charts/ChartsSkeleton";
import { PeriodControl } from "../../components/charts/PeriodControl";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { OfflineBanner } from "../../components/OfflineBanner";
import { TabHeader } from "../../components/TabHeader";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { useShareCsv } from "../../hooks/useShareCsv";
import { TopCompetitorsCard } from "./TopCompetitorsCard";
import { AccountsCard } from "./AccountsCard";
import { ActivityCard } from "./ActivityCard";
import { AttentionSection } from "./AttentionSection";
import { formatDateRange } from "../../helpers/formatComparison";
import { HeadlineStats } from "./HeadlineStats";
import { LeadsCard } from "./LeadsCard";
import { MemberFilter } from "../../components/charts/MemberFilter";
import { MembersCard } from "./MembersCard";
import { PipelineCard } from "./PipelineCard";
import type { RowsTarget } from "./reportCard";
import { toReportTable } from "./reportCsv";
import { ResponsesCard } from "./ResponsesCard";

const isReportEmpty = ({ activity, attention, leads, pipeline }: Report): boolean =>
  !pipeline?.stages.length &&
  activity.count + activity.previousCount + attention.waitingCount + leads.openCount === 0;

const ReportCards = ({ report, scope }: { report: Report; scope: ReportScope }): ReactElement => {
  const navigation = useNavigation();
  const { member } = useMembership();
  const shareCsv = useShareCsv();
  const { periodDays } = scope;
  const openMembers = (): void => navigation.navigate("MemberActivity", { periodDays });
  const openRows = ({ title, ...query }: RowsTarget): void =>
    navigation.navigate("ReportRows", { title, query: { ...scope, ...query } });
  const cardProps = { report, periodDays, openRows };

  if (isReportEmpty(report)) {
    const isTeammateReport = scope.memberId !== null && scope.memberId !== member.id;
    const action = {
      label: t("reports.empty.action"),
      onPress: () => navigation.navigate("Connections"),
    };
    return (
      <EmptyState
        icon="chart-box-outline"
        title={t("reports.empty.title")}
        message={t("reports.empty.message")}
        action={isTeammateReport ? undefined : action}
      />
    );
  }

  return (
    <>
      <AttentionSection {...cardProps} openMembers={openMembers} />
      <HeadlineStats {...cardProps} />
      <ActivityCard {...cardProps} />
      {report.activity.members.length > 1 && (
        <MembersCard {...cardProps} openMembers={openMembers} />
      )}
      <TopCompetitorsCard {...scope} />
      <PipelineCard {...cardProps} />
      <ResponsesCard {...cardProps} />
      <AccountsCard {...cardProps} />
      <LeadsCard {...cardProps} />
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t("reports.share")}
        onPress={() => shareCsv(t("common.tabs.Reports"), toReportTable(report))}
      />
    </>
  );
};

export const ReportsScreen = (): ReactElement => {
  const { queryClient } = useRuntime();
  const { member, workspace } = useMembership();
  const isOffline = useIsOffline();
  const now = useCurrentTime();
  const [periodDays, setPeriodDays] = useState<PeriodDays>(7);
  const [chosenMemberId, setChosenMemberId] = useState<string | null>(null);
  const scope = { periodDays, memberId: canViewTeam(member) ? chosenMemberId : member.id };
  const {
    data: report,
    dataUpdatedAt,
    error,
    refetch,
  } = useOperationQuery(getReportOperation, scope, { keepOffline: true });

  // A tab stays mounted, so its figures would otherwise stay as they were at the first visit.
  useFocusEffect(
    useCallback(
      () =>
        void queryClient.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false }),
      [queryClient],
    ),
  );

  const age = t("reports.updated", { age: formatRelativeTime(Math.min(dataUpdatedAt, now), now) });

  return (
    <DetailScaffold
      onRefresh={() => queryClient.refetchQueries({ type: "active" })}
      header={
        <TabHeader
          title={t("common.tabs.Reports")}
          subtitle={
            report
              ? formatDateRange(report.period.current)
              : t("reports.lastDays", { count: periodDays })
          }
          action={
            canViewTeam(member) && (
              <MemberFilter memberId={chosenMemberId} onChange={setChosenMemberId} />
            )
          }
        >
          <PeriodControl value={periodDays} onChange={setPeriodDays} />
        </TabHeader>
      }
    >
      {report && isOffline && <OfflineBanner message={age} />}
      {report && error && !isOffline && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={age}
          message={getErrorMessage(error)}
          action={{ label: t("common.retry"), onPress: refetch }}
        />
      )}
      {report && !workspace.crmConnected && !error && !isOffline && !isReportEmpty(report) && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          title={t("reports.noCrm.title")}
          message={t("reports.noCrm.message")}
        />
      )}
      {report && <ReportCards report={report} scope={scope} />}
      {!report && (error ? <ErrorState error={error} onRetry={refetch} /> : <ChartsSkeleton />)}
    </DetailScaffold>
  );
};
