import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../theme/colors";
import { RADIUS } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
};

/** A decorative bar: the text beside it must state the value. */
export const ProgressBar = ({ fraction, color = "primary" }: ProgressBarProps): ReactElement => {
  const { colors } = useAppTheme();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.full },
});
