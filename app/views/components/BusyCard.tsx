import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { Card } from "./Card";

/** A spinner with `label`, centered in its parent. */
export const BusyCard = ({ label }: { label: string }): ReactElement => (
  <View style={styles.container}>
    <Card style={styles.card}>
      <ActivityIndicator size={32} aria-label={label} />
      <AppText variant="rowTitle" aria-live="polite" isCentered>
        {label}
      </AppText>
    </Card>
  </View>
);

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", padding: SPACING.xxl },
  card: { minWidth: 160, gap: SPACING.lg, padding: SPACING.xl },
});
