import { useNavigation } from "@react-navigation/native";
import type { Alert } from "@ringnote/domains/alerts/alert";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "../../components/Touchable";
import { SPACING } from "../../theme/metrics";
import { AlertSummary } from "../../components/alerts/AlertSummary";

export const BriefAlertRow = ({ alert, now }: { alert: Alert; now: number }): ReactElement => {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate("AlertDetail", { alertId: alert.id })}
      style={styles.row}
    >
      <AlertSummary alert={alert} now={now} />
    </Touchable>
  );
};

const styles = StyleSheet.create({ row: { padding: SPACING.lg } });
