import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

export type ScreenFrameProps = {
  /** A `TabHeader` or a `StackHeader`. It does not scroll. */
  header?: ReactNode;
  /** Buttons that stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
};

/** The bottom padding that lets scrolled content clear a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** Handles the safe area and the keyboard for the scaffolds. */
export const ScreenFrame = ({
  header,
  footer,
  floatingButton,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactElement => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const footerStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    paddingBottom: bottomInset + SPACING.md,
  };
  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {header}
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
        {children}
        {floatingButton}
      </View>
      {footer ? <View style={[styles.footer, footerStyle]}>{footer}</View> : null}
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
