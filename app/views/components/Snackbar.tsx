import { NavigationContext } from "@react-navigation/native";
import { use, useEffect, type ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { create } from "zustand";
import { t } from "../../i18n";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { RADIUS, SPACING } from "../theme/metrics";
import { TEXT_STYLES } from "../theme/typography";

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 7000;

type SnackbarState = {
  sequenceNumber: number;
  message: string | null;
  onUndo?: () => void;
  /** The distance from the safe area's bottom edge. */
  bottomOffset: number;
};

const useSnackbarStore = create<SnackbarState>(() => ({
  sequenceNumber: 0,
  message: null,
  bottomOffset: 0,
}));

/** Replaces the current message. With `onUndo`, the snackbar offers Undo. */
export const showSnackbar = (message: string, options: { onUndo?: () => void } = {}): void =>
  useSnackbarStore.setState(({ sequenceNumber }) => ({
    sequenceNumber: sequenceNumber + 1,
    message,
    onUndo: options.onUndo,
  }));

export const showErrorSnackbar = (error: unknown): void => showSnackbar(getErrorMessage(error));

export const useIsSnackbarVisible = (): boolean =>
  useSnackbarStore(({ message }) => message !== null);

/** Keeps the snackbar `bottomOffset` above the safe area's edge while the calling screen is focused. */
export const useSnackbarOffset = (bottomOffset: number): void => {
  // The launch screen is outside the navigator.
  const navigation = use(NavigationContext);
  useEffect(() => {
    const applyOffset = (): void => useSnackbarStore.setState({ bottomOffset });
    if (navigation?.isFocused() ?? true) applyOffset();
    return navigation?.addListener("focus", applyOffset);
  }, [bottomOffset, navigation]);
};

const hideSnackbar = (): void => useSnackbarStore.setState({ message: null });

const CurrentSnackbar = (): ReactElement | null => {
  const { sequenceNumber, message, onUndo, bottomOffset } = useSnackbarStore();
  if (message === null) return null;
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      duration={onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={hideSnackbar}
      action={
        onUndo && {
          label: t("common.undo"),
          labelStyle: TEXT_STYLES.label,
          onPress: () => onUndo(),
        }
      }
      wrapperStyle={{ bottom: bottomOffset }}
      style={styles.snackbar}
    >
      {message}
    </Snackbar>
  );
};

/** Stays mounted, because `KeyboardAvoidingView` avoids only a keyboard that it has seen open. */
export const SnackbarHost = (): ReactElement => (
  <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
    <View style={styles.layer}>
      <CurrentSnackbar />
    </View>
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
});
