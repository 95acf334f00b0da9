import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import type { IconName } from "../../components/Icon";
import { Logo } from "../../components/Logo";
import type { Tone } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";

const ICON_TONES: Tone[] = ["tertiary", "success", "warning"];
const DOT_OPACITIES = [1, 0.7, 0.45, 0.25];
const MARK_SIZE = 52;
const RING_WIDTH = 3;

/** Ringnote's mark, joined by a dotted line to the things that the step connects. */
export const StepIllustration = ({ icons }: { icons: IconName[] }): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.row}>
      <Logo size={MARK_SIZE} />
      <View style={[styles.row, styles.dots]}>
        {DOT_OPACITIES.map((opacity) => (
          <View key={opacity} style={[styles.dot, { opacity, backgroundColor: colors.primary }]} />
        ))}
      </View>
      {icons.map((icon, index) => (
        <View key={index} style={[styles.ring, { backgroundColor: colors.background }]}>
          <Avatar icon={icon} tone={ICON_TONES[index]} size={MARK_SIZE} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  dots: { gap: 6, marginLeft: SPACING.md, marginRight: SPACING.sm },
  dot: { width: 5, height: 5, borderRadius: RADIUS.full },
  ring: { marginRight: -SPACING.lg, padding: RING_WIDTH, borderRadius: RADIUS.full },
});
