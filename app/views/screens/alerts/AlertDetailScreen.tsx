import type { Alert, AlertView } from "@ringnote/domains/alerts/alert";
import { getAlertStatus } from "@ringnote/domains/alerts/alertStatus";
import {
  getMemberCollectionPath,
  getWorkspaceCollectionPath,
} from "@ringnote/domains/shared/paths";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { Card } from "../../components/Card";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { OfflineBanner } from "../../components/OfflineBanner";
import { OfflineState } from "../../components/OfflineState";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SkeletonCards } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { AlertFacts, AlertLinks } from "./AlertFacts";
import { AlertSummary } from "../../components/alerts/AlertSummary";
import { describeStatus } from "../../helpers/alertText";
import { useAlertActions } from "./useAlertActions";

export const AlertDetailScreen = ({
  route,
  navigation,
}: RootScreenProps<"AlertDetail">): ReactElement => {
  const { alertId } = route.params;
  const { member } = useMembership();
  const now = useCurrentTime();
  const isOffline = useIsOffline();
  const actions = useAlertActions();
  const alert = useLiveDocument<Alert>(
    `${getWorkspaceCollectionPath(member.workspaceId, "alerts")}/${alertId}`,
  );
  const view = useLiveDocument<AlertView>(
    `${getMemberCollectionPath(member.id, "alertViews")}/${alertId}`,
  );
  const header = <StackHeader title={t("alerts.detail.title")} />;

  if (alert === undefined) {
    return (
      <DetailScaffold header={header}>
        {isOffline ? (
          <OfflineState message={t("common.offline.notLoaded")} />
        ) : (
          <SkeletonCards cardCount={2} />
        )}
      </DetailScaffold>
    );
  }
  if (alert === null) {
    return (
      <DetailScaffold header={header}>
        <EmptyState
          icon="bell-off-outline"
          tone="neutral"
          title={t("alerts.detail.missingTitle")}
          message={t("alerts.detail.missingMessage")}
          action={{
            label: t("alerts.detail.missingAction"),
            onPress: () => navigation.popTo("Tabs", { screen: "Alerts" }),
          }}
        />
      </DetailScaffold>
    );
  }

  const item = { alert, status: getAlertStatus(alert, view ?? null, member.id, now) };
  const { state } = item.status;
  const statusText = describeStatus(item.status);
  const leaveAfter = (action: "snooze" | "acknowledge") => (): void => {
    actions[action](item);
    navigation.goBack();
  };
  const markWrong = async (): Promise<void> => {
    if (actions.isMarkingWrong) return;
    if ((await actions.markWrong(item)) && navigation.isFocused()) navigation.goBack();
  };

  const footer = state === "new" && (
    <ButtonRow>
      <Button
        isExpanded
        variant="secondary"
        label={t("alerts.actions.snooze")}
        onPress={leaveAfter("snooze")}
      />
      <Button
        isExpanded
        label={t("alerts.actions.acknowledge")}
        onPress={leaveAfter("acknowledge")}
      />
    </ButtonRow>
  );
  const reopenAction = { label: t("alerts.actions.reopen"), onPress: () => actions.reopen(item) };

  return (
    <DetailScaffold header={header} footer={footer}>
      {statusText !== null && (
        <Banner
          tone={state === "resolved" ? "success" : "primary"}
          icon={state === "snoozed" ? "bell-sleep-outline" : "check-circle-outline"}
          title={statusText}
          action={state === "resolved" ? undefined : reopenAction}
        />
      )}
      {isOffline && statusText === null && <OfflineBanner />}
      <Card>
        <AlertSummary isExpanded alert={alert} now={now} />
        {alert.isReported && <AppText variant="caption">{t("alerts.detail.reportedNote")}</AppText>}
      </Card>
      <AlertLinks alert={alert} now={now} />
      <AlertFacts alert={alert} now={now} />
      {state !== "wrong" && state !== "resolved" && (
        <RowGroup>
          <Row
            icon="thumb-down-outline"
            title={t("alerts.actions.markWrong")}
            subtitle={t(
              alert.competitor === null
                ? "alerts.actions.markWrongHint"
                : "alerts.actions.markWrongCompetitorHint",
            )}
            trailing={
              actions.isMarkingWrong && <ActivityIndicator aria-label={t("common.loading")} />
            }
            onPress={markWrong}
          />
        </RowGroup>
      )}
    </DetailScaffold>
  );
};
