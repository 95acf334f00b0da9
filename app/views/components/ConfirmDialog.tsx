import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Dialog, Portal } from "react-native-paper";
import { create } from "zustand";
import { t } from "../../i18n";
import { RADIUS, SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { Button } from "./Button";

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmationRequest = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useRequestStore = create<{ request: ConfirmationRequest | null }>(() => ({ request: null }));

const settleRequest = (isConfirmed: boolean): void => {
  useRequestStore.getState().request?.resolve(isConfirmed);
  useRequestStore.setState({ request: null });
};

/** Shows a dialog and resolves to true if the user confirms. It cancels an open request. */
export const confirmAction = (confirmation: Confirmation): Promise<boolean> =>
  new Promise((resolve) => {
    Keyboard.dismiss();
    settleRequest(false);
    useRequestStore.setState({ request: { ...confirmation, resolve } });
  });

export const ConfirmDialogHost = (): ReactElement | null => {
  const request = useRequestStore((state) => state.request);
  if (!request) return null;
  return (
    <Portal>
      <Dialog visible onDismiss={() => settleRequest(false)} style={styles.dialog}>
        <View role="alertdialog" aria-label={request.title} style={styles.content}>
          <AppText variant="heading" role="heading">
            {request.title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.message}>
            {request.message}
          </AppText>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? "destructive" : "primary"}
            onPress={() => settleRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={() => settleRequest(false)}
          />
        </View>
      </Dialog>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
  message: { marginBottom: SPACING.md },
});
