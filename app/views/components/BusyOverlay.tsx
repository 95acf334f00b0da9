import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Spinner from "react-native-loading-spinner-overlay";
import { ActivityIndicator } from "react-native-paper";
import { SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { AppText } from "./AppText";
import { Card } from "./Card";

type BusyOverlayProps = { isVisible: boolean; label: string };

/** Blocks the screen during sign-in, consent and deletion. Content that loads uses a skeleton. */
export const BusyOverlay = ({ isVisible, label }: BusyOverlayProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <Spinner visible={isVisible} overlayColor={colors.backdrop}>
      <View style={styles.container}>
        <Card style={styles.card}>
          <ActivityIndicator size={32} />
          <AppText variant="rowTitle" aria-live="polite" isCentered>
            {label}
          </AppText>
        </Card>
      </View>
    </Spinner>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", padding: SPACING.xxl },
  card: { minWidth: 160, gap: SPACING.lg, padding: SPACING.xl },
});
