import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";

type SectionTitleProps = {
  title: string;
  action?: ReactNode;
  /** Set in a list, whose items have no gap between them. */
  isInList?: boolean;
};

export const SectionTitle = ({ title, action, isInList }: SectionTitleProps): ReactElement => (
  <View style={[styles.row, isInList ? styles.inList : styles.inColumn]}>
    <AppText variant="label" color="onSurfaceVariant" role="heading" style={styles.title}>
      {title}
    </AppText>
    {action}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.xs },
  inList: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  inColumn: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  title: { flex: 1 },
});
