import type { MemberSyncHealth } from "@ringnote/domains/crmConnection/crmStatus";
import {
  getCrmStatusOperation,
  getSyncHealthOperation,
  retryAllFailedOperation,
} from "@ringnote/domains/crmConnection/operations";
import { sumBy } from "es-toolkit/math";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber, formatRelativeTime } from "../../../i18n/formatters";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { StatCard, StatCardRow } from "../../components/charts/StatCard";
import { DetailScaffold } from "../../components/DetailScaffold";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryContent } from "../../components/QueryContent";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { ApiUsageCard } from "./ApiUsageCard";
import { useTeamMembers } from "../../hooks/useTeamMembers";

type MemberHealthRowProps = { name: string; health: MemberSyncHealth };

const MemberHealthRow = ({ name, health }: MemberHealthRowProps): ReactElement => {
  const { pendingCount, failedCount, lastCapturedAt } = health;
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        lastCapturedAt === null
          ? t("team.health.noCapture")
          : t("team.health.lastCapture", { time: formatRelativeTime(lastCapturedAt) })
      }
      trailing={
        <>
          {failedCount > 0 && (
            <Badge tone="error" label={t("team.health.failedCount", { count: failedCount })} />
          )}
          {pendingCount > 0 && (
            <Badge tone="warning" label={t("team.health.pendingCount", { count: pendingCount })} />
          )}
          {failedCount + pendingCount === 0 && lastCapturedAt !== null && (
            <Badge tone="success" icon="check" label={t("team.health.upToDate")} />
          )}
        </>
      }
    />
  );
};

export const SyncHealthScreen = (): ReactElement => {
  const members = useTeamMembers();
  const isOffline = useIsOffline();
  const health = useOperationQuery(getSyncHealthOperation, {});
  const crmStatus = useOperationQuery(getCrmStatusOperation, {});
  const retry = useOperationMutation(retryAllFailedOperation, [getSyncHealthOperation]);
  const failedCount = sumBy(health.data ?? [], (row) => row.failedCount);

  const retryAll = (): Promise<void> =>
    retry
      .mutateAsync({})
      .then(
        ({ retriedCount }) => showSnackbar(t("team.health.retried", { count: retriedCount })),
        showErrorSnackbar,
      );

  return (
    <DetailScaffold
      header={<StackHeader title={t("team.health.title")} />}
      onRefresh={() => Promise.all([health.refetch(), crmStatus.refetch()])}
      footer={
        failedCount > 0 && (
          <Button
            label={t("team.health.retryAll")}
            icon="refresh"
            isLoading={retry.isPending}
            onPress={retryAll}
          />
        )
      }
    >
      <QueryContent query={health} skeleton={<SkeletonRows />}>
        {(rows) => (
          <>
            {isOffline && <OfflineBanner />}
            <StatCardRow>
              <StatCard
                label={t("team.health.pending")}
                detail={t("team.health.pendingDetail")}
                value={formatNumber(sumBy(rows, (row) => row.pendingCount))}
              />
              <StatCard
                label={t("team.health.failed")}
                detail={t("team.health.failedDetail")}
                value={formatNumber(failedCount)}
              />
            </StatCardRow>
            {crmStatus.data?.apiUsage && <ApiUsageCard usage={crmStatus.data.apiUsage} />}
            <SectionTitle title={t("team.health.byMember")} />
            <RowGroup>
              {members?.map(({ id, displayName }) => {
                const row = rows.find(({ memberId }) => memberId === id);
                return row && <MemberHealthRow key={id} name={displayName} health={row} />;
              })}
            </RowGroup>
          </>
        )}
      </QueryContent>
    </DetailScaffold>
  );
};
