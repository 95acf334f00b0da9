import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { useSnackbarOffset } from "./Snackbar";
import { useBottomInset } from "./useBottomInset";

export type ScreenFrameProps = {
  /** A `TabHeader` or a `StackHeader`. It does not scroll. */
  header?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
};

const FLOATING_BUTTON_CLEARANCE = 88;

/** Returns the bottom padding with which scrolled content clears the home bar and a floating button. */
export const useContentPadding = ({ footer, floatingButton }: ScreenFrameProps): number => {
  const bottomInset = useBottomInset();
  return (footer ? 0 : bottomInset) + (floatingButton ? FLOATING_BUTTON_CLEARANCE : SPACING.xl);
};

/** Handles the safe area and the keyboard for the scaffolds. */
export const ScreenFrame = ({
  header,
  footer,
  floatingButton,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactElement => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = use(BottomTabBarHeightContext) ?? 0;
  const [footerHeight, setFooterHeight] = useState(0);
  useSnackbarOffset(Math.max(tabBarHeight + (footer ? footerHeight : 0) - insets.bottom, 0));
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    paddingBottom: bottomInset + SPACING.md,
  };
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {header}
      <View style={styles.fill}>
        {children}
        {floatingButton}
      </View>
      {footer ? (
        <View
          style={[styles.footer, footerStyle]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
