import { useNavigation } from "@react-navigation/native";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { TextButton } from "../../components/TextButton";
import { Touchable } from "../../components/Touchable";
import { SPACING } from "../../theme/metrics";
import { AlertSummary } from "../../components/alerts/AlertSummary";
import { describeStatus } from "../../helpers/alertText";
import type { AlertActions } from "./useAlertActions";
import type { AlertItem } from "../../hooks/useAlerts";
import { useOwnerName } from "./useOwnerName";

type AlertCardProps = { item: AlertItem; actions: AlertActions; now: number };

export const AlertCard = ({ item, actions, now }: AlertCardProps): ReactElement => {
  const navigation = useNavigation();
  const { alert, status } = item;
  const ownerName = useOwnerName(alert);
  const origin = joinDetails(
    ownerName !== null && t("alerts.owner", { name: ownerName }),
    alert.isReported && t("alerts.reported"),
  );
  const statusText = describeStatus(status);

  return (
    <Card testID="alert-card" style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("AlertDetail", { alertId: alert.id })}
        style={styles.body}
      >
        <AlertSummary alert={alert} now={now} />
        {origin ? (
          <AppText variant="caption" numberOfLines={1}>
            {origin}
          </AppText>
        ) : null}
      </Touchable>
      <View style={styles.actions}>
        {statusText === null ? (
          <>
            <TextButton
              label={t("alerts.actions.snooze")}
              color="onSurfaceVariant"
              onPress={() => actions.snooze(item)}
            />
            <TextButton
              label={t("alerts.actions.acknowledge")}
              onPress={() => actions.acknowledge(item)}
            />
          </>
        ) : (
          <>
            <AppText variant="secondary" style={styles.status}>
              {statusText}
            </AppText>
            <TextButton label={t("alerts.actions.reopen")} onPress={() => actions.reopen(item)} />
          </>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 14 },
  body: { gap: 6 },
  actions: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xl,
  },
  status: { flex: 1 },
});
