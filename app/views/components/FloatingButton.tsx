import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../theme/metrics";
import { Button } from "./Button";
import type { IconName } from "./Icon";

type FloatingButtonProps = { icon: IconName; label: string; onPress: () => void };

export const FloatingButton = (buttonProps: FloatingButtonProps): ReactElement => (
  <View style={styles.container}>
    <Button {...buttonProps} />
  </View>
);

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: "0 4px 14px rgba(0, 0, 0, 0.24)",
  },
});
