import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";

/** Explains the row group above it. */
export const Footnote = ({ text }: { text: string }): ReactElement => (
  <AppText variant="caption" style={styles.text}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({
  text: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
