import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TONES, type Tone } from "../theme/colors";
import { RADIUS, SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { TextButton } from "./TextButton";

export type BannerProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export const Banner = ({
  icon,
  title,
  message,
  tone = "primary",
  action,
}: BannerProps): ReactElement => {
  const { colors } = useAppTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{title}</AppText>
        {message ? <AppText variant="secondary">{message}</AppText> : null}
      </View>
      {action && <TextButton {...action} color={tone === "neutral" ? "primary" : foreground} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
