import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useAppTheme } from "../theme/theme";
import { BusyCard } from "./BusyCard";
import { useModalQueue } from "./useModalQueue";

/**
 * Blocks the screen behind a consent page. It is not a native modal: on iOS, closing a modal that
 * still presents the browser closes only the browser, and the modal never closes.
 */
export const ConsentOverlay = ({ label }: { label: string }): ReactElement => {
  const { colors } = useAppTheme();
  // The browser counts as a modal, so a summary prompt waits for it.
  useModalQueue(true);
  return (
    <Portal>
      <View
        accessibilityViewIsModal
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      >
        <BusyCard label={label} />
      </View>
    </Portal>
  );
};
