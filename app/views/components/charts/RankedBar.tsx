import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../theme/colors";
import { MIN_TOUCH_TARGET, SPACING } from "../../theme/metrics";
import { AppText } from "../AppText";
import { ProgressBar } from "../ProgressBar";
import { Touchable } from "../Touchable";

type RankedBarProps = {
  label: string;
  value: string;
  /** A comparison or a count, shown before the value. */
  detail?: string | null;
  /** The length of the bar, from 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Shown below the bar. */
  caption?: string;
  onPress?: () => void;
};

/** One row of a ranking. */
export const RankedBar = ({
  label,
  value,
  detail,
  fraction,
  color,
  caption,
  onPress,
}: RankedBarProps): ReactElement => {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      aria-label={onPress && joinDetails(label, value, detail, caption)}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
        <AppText variant="rowTitle">{value}</AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} />
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, justifyContent: "center", gap: SPACING.xs },
  line: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  label: { flex: 1 },
});
