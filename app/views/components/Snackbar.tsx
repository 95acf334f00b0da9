import type { ReactElement } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { create } from "zustand";
import { t } from "../../i18n";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { RADIUS, SPACING } from "../theme/metrics";
import { TEXT_STYLES } from "../theme/typography";

const MESSAGE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 7000;

/** Clears the tab bar and a footer of buttons. */
const BOTTOM_OFFSET = 72;

type SnackbarState = { sequenceNumber: number; message: string | null; onUndo?: () => void };

const useSnackbarStore = create<SnackbarState>(() => ({ sequenceNumber: 0, message: null }));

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

const hideSnackbar = (): void => useSnackbarStore.setState({ message: null });

const CurrentSnackbar = (): ReactElement | null => {
  const { sequenceNumber, message, onUndo } = useSnackbarStore();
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
      wrapperStyle={styles.wrapper}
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
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.card },
});
