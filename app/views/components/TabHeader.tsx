import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";

type TabHeaderProps = {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** Controls that stay below the title while the content scrolls. */
  children?: ReactNode;
};

export const TabHeader = ({ title, subtitle, action, children }: TabHeaderProps): ReactElement => (
  <View style={styles.header}>
    <View style={styles.titleRow}>
      <View style={styles.titles}>
        <AppText variant="screenTitle" role="heading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {action}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
});
