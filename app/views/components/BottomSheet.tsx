import { useEffect, type ReactElement, type ReactNode } from "react";
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../i18n";
import { RADIUS, SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { AppText } from "./AppText";
import { useModalQueue } from "./useModalQueue";
import { useRevealFocusedInput } from "./useRevealFocusedInput";
import { useSheetMotion } from "./useSheetMotion";

type BottomSheetProps = {
  isVisible: boolean;
  /** Called for a tap on the backdrop, a downward drag of the handle and Android back. */
  onDismiss: () => void;
  /** Focus an input here, not with `autoFocus`: Android shows no keyboard before the window exists. */
  onShow?: () => void;
  title?: string;
  children: ReactNode;
  /** Stays above the keyboard while `children` scroll. */
  footer?: ReactNode;
};

/** A native modal: it covers dialogs and snackbars, so close it before showing one. */
export const BottomSheet = ({
  isVisible,
  onDismiss,
  onShow,
  title,
  children,
  footer,
}: BottomSheetProps): ReactElement => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isPresented = useModalQueue(isVisible);
  const { translateY, dragHandlers } = useSheetMotion(isPresented, onDismiss);
  const revealProps = useRevealFocusedInput();

  // `KeyboardAvoidingView` does not avoid a keyboard that was open before it mounted.
  useEffect(() => {
    if (isPresented) Keyboard.dismiss();
  }, [isPresented]);

  return (
    <Modal
      visible={isPresented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
      onShow={onShow}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={() => onDismiss()}
          style={[styles.backdrop, { minHeight: insets.top + SPACING.xl }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            { transform: [{ translateY }] },
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <View {...dragHandlers}>
            <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          </View>
          <ScrollView
            {...revealProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {title !== undefined && (
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { flex: 1, outlineStyle: "solid", outlineWidth: 0 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: SPACING.lg,
    borderRadius: RADIUS.full,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
