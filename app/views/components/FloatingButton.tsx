import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../theme/metrics";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { useIsSnackbarVisible } from "./Snackbar";
import { useBottomInset } from "./useBottomInset";

type FloatingButtonProps = { icon: IconName; label: string; onPress: () => void };

export const FloatingButton = (buttonProps: FloatingButtonProps): ReactElement => {
  const isRaised = useIsSnackbarVisible();
  const marginBottom = useBottomInset();
  return (
    <View style={[styles.container, { marginBottom }, isRaised && styles.raised]}>
      <Button {...buttonProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: "0 4px 14px rgba(0, 0, 0, 0.24)",
  },
  raised: { bottom: 92 },
});
