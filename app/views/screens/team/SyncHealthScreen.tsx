import type { MemberSyncHealth } from "@ringnote/domains/crmConnection/crmStatus";
import { getCrmStatusOperation, getSyncHealthOperation, retryAllFailedOperation } from "@ringnote/domains/crmConnection/operations";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatNumber, formatRelativeTime } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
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
import type { ColorName } from "../../theme/colors";
import { SPACING } from "../../theme/metrics";
import { ApiUsageCard } from "./ApiUsageCard";
import { useTeamMembers } from "./useTeamMembers";

const sumCounts = (rows: MemberSyncHealth[], field: "pendingCount" | "failedCount"): number =>
  rows.reduce((sum, row) => sum + row[field], 0);

type TotalCardProps = { label: string; count: number; color: ColorName };

const TotalCard = ({ label, count, color }: TotalCardProps): ReactElement => (
  <Card style={styles.total}>
    <AppText variant="caption">{label}</AppText>
    <AppText variant="figure" color={count > 0 ? color : "onSurface"}>{formatNumber(count)}</AppText>
  </Card>
);

type MemberHealthRowProps = { name: string; health: MemberSyncHealth };

const MemberHealthRow = ({ name, health }: MemberHealthRowProps): ReactElement => {
  const { pendingCount, failedCount, lastCapturedAt } = health;
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={lastCapturedAt === null ? t("team.health.noCapture") : t("team.health.lastCapture", { time: formatRelativeTime(lastCapturedAt) })}
      trailing={
        <>
          {failedCount > 0 && <Badge tone="error" label={t("team.health.failedCount", { count: failedCount })} />}
          {pendingCount > 0 && <Badge tone="warning" label={t("team.health.pendingCount", { count: pendingCount })} />}
          {failedCount + pendingCount === 0 && lastCapturedAt !== null && <Badge tone="success" icon="check" label={t("team.health.upToDate")} />}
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
  const failedCount = sumCounts(health.data ?? [], "failedCount");

  const retryAll = (): Promise<void> =>
    retry.mutateAsync({}).then(({ retriedCount }) => showSnackbar(t("team.health.retried", { count: retriedCount })), showErrorSnackbar);

  return (
    <DetailScaffold
      header={<StackHeader title={t("team.health.title")} />}
      onRefresh={() => Promise.all([health.refetch(), crmStatus.refetch()])}
      footer={failedCount > 0 && <Button label={t("team.health.retryAll")} icon="refresh" isLoading={retry.isPending} onPress={retryAll} />}
    >
      <QueryContent query={health} skeleton={<SkeletonRows />}>
        {(rows) => (
          <>
            {isOffline && <OfflineBanner />}
            <View style={styles.totals}>
              <TotalCard label={t("team.health.pending")} count={sumCounts(rows, "pendingCount")} color="warning" />
              <TotalCard label={t("team.health.failed")} count={failedCount} color="error" />
            </View>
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

const styles = StyleSheet.create({
  totals: { flexDirection: "row", gap: SPACING.md },
  total: { flex: 1, gap: SPACING.xs },
});
