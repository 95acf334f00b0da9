import { useIsFocused } from "@react-navigation/native";
import { getCrmState } from "@ringnote/domains/crmConnection/crmStatus";
import {
  getCrmStatusOperation,
  getSyncHealthOperation,
  retryAllFailedOperation,
} from "@ringnote/domains/crmConnection/operations";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { sumBy } from "es-toolkit/math/sumBy";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { Button } from "../../components/Button";
import { StatCard, StatCardRow } from "../../components/charts/StatCard";
import { CrmStatusRow } from "../../components/connections/CrmStatusRow";
import { DetailScaffold } from "../../components/DetailScaffold";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryContent } from "../../components/QueryContent";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";
import { useTeamMembers } from "../../hooks/useTeamMembers";
import type { RootScreenProps } from "../../navigation/types";
import { ApiUsageCard } from "./ApiUsageCard";
import { MemberHealthRow } from "./MemberHealthRow";

/** A retry, a link or a reconnect changes the counts some seconds after it returns. */
const REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export const SyncHealthScreen = ({ navigation }: RootScreenProps<"SyncHealth">): ReactElement => {
  const members = useTeamMembers();
  const isCrmReady = getCrmState(useMembership().workspace) === "connected";
  const isOffline = useIsOffline();
  const refetchIntervalMs = useIsFocused() ? REFETCH_INTERVAL_MS : undefined;
  const health = useOperationQuery(getSyncHealthOperation, {}, { refetchIntervalMs });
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
            {!isCrmReady && (
              <RowGroup>
                <CrmStatusRow onPress={() => navigation.navigate("Salesforce")} />
              </RowGroup>
            )}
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
              {members?.map((member) => {
                const row = rows.find(({ memberId }) => memberId === member.id);
                return row && <MemberHealthRow key={member.id} member={member} health={row} />;
              })}
            </RowGroup>
          </>
        )}
      </QueryContent>
    </DetailScaffold>
  );
};
