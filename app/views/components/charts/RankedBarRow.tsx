import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../theme/colors";
import { MIN_TOUCH_TARGET, SPACING } from "../../theme/metrics";
import { FONT_FAMILIES } from "../../theme/typography";
import { AppText } from "../AppText";
import { ProgressBar } from "../ProgressBar";
import { Touchable } from "../Touchable";

type RankedBarRowProps = {
  label: string;
  /** The formatted figure. */
  value: string;
  /** The figure divided by the largest one in the list. */
  fraction: number;
  /** Shown before the value, for example a change. */
  note?: string;
  /** Shown below the bar. */
  caption?: string;
  color?: ColorName;
  onPress?: () => void;
  accessibilityLabel?: string;
};

export const RankedBarRow = ({
  label,
  value,
  fraction,
  note,
  caption,
  color,
  onPress,
  accessibilityLabel,
}: RankedBarRowProps): ReactElement => {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      aria-label={onPress && accessibilityLabel}
      style={[styles.row, onPress && styles.target]}
    >
      <View style={styles.line}>
        <AppText numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {note ? <AppText variant="caption">{note}</AppText> : null}
        <AppText variant="rowTitle">{value}</AppText>
      </View>
      <ProgressBar fraction={fraction || 0} color={color} />
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: 2, justifyContent: "center" },
  target: { minHeight: MIN_TOUCH_TARGET, marginVertical: -2 },
  line: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  label: { flex: 1, fontFamily: FONT_FAMILIES.medium },
});
