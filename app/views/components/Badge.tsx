import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TONES, type Tone } from "../theme/colors";
import { RADIUS, SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export const Badge = ({ label, tone = "neutral", icon }: BadgeProps): ReactElement => {
  const { colors } = useAppTheme();
  const { foreground, container } = TONES[tone];
  return (
    // The outer row keeps the badge at its content width inside a column.
    <View style={styles.row}>
      <View style={[styles.row, styles.badge, { backgroundColor: colors[container] }]}>
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <AppText variant="badge" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  badge: { gap: SPACING.xs, borderRadius: RADIUS.badge, paddingHorizontal: 7, paddingVertical: 3 },
});
