import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { Button } from "../../components/Button";
import { ListScaffold } from "../../components/ListScaffold";
import { OfflineBanner } from "../../components/OfflineBanner";
import { OfflineState } from "../../components/OfflineState";
import { SkeletonCards } from "../../components/Skeleton";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useSyncAccounts } from "../../hooks/useSyncAccounts";
import { SPACING } from "../../theme/metrics";
import { AlertCard } from "./AlertCard";
import { useAlertActions } from "./useAlertActions";
import type { AlertList } from "../../hooks/useAlerts";

type AlertListScaffoldProps = AlertList & { header: ReactNode; emptyState: ReactElement };

/** A screen of alert cards, with its loading and offline states. */
export const AlertListScaffold = ({
  header,
  items,
  loadOlder,
  emptyState,
}: AlertListScaffoldProps): ReactElement => {
  const actions = useAlertActions();
  const now = useCurrentTime();
  const isOffline = useIsOffline();
  const syncAccounts = useSyncAccounts();
  const loadingState = isOffline ? (
    <OfflineState message={t("alerts.offline.message")} />
  ) : (
    <SkeletonCards />
  );

  return (
    <ListScaffold
      header={header}
      hasItemGap
      onRefresh={syncAccounts}
      data={items}
      keyExtractor={({ alert }) => alert.id}
      renderItem={({ item }) => <AlertCard item={item} actions={actions} now={now} />}
      ListHeaderComponent={
        isOffline && items ? (
          <View style={styles.banner}>
            <OfflineBanner message={t("alerts.offline.banner")} />
          </View>
        ) : null
      }
      ListEmptyComponent={items ? emptyState : loadingState}
      ListFooterComponent={
        loadOlder && (
          <Button
            label={t("alerts.actions.showOlder")}
            variant="secondary"
            onPress={loadOlder}
            style={styles.olderButton}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
  olderButton: { marginTop: SPACING.md },
});
