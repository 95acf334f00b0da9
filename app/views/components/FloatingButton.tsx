import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../theme/metrics";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { useIsSnackbarVisible } from "./Snackbar";
import { useBottomInset } from "./useBottomInset";

type FloatingButtonProps = { icon: IconName; label: string; onPress: () => void };

export const FloatingButton = (buttonProps: FloatingButtonProps): ReactElement => {
  // The snackbar has a fixed position, which is where the button is on a screen with a tab bar.
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isRaised = useIsSnackbarVisible() && hasTabBar;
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
