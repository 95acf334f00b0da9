import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { RADIUS, SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type CardProps = {
  children: ReactNode;
  title?: string;
  /** Shown at the end of the title line. */
  action?: ReactNode;
  /** Makes the whole card one button. A card that contains buttons must not set it. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export const Card = ({
  children,
  title,
  action,
  onPress,
  accessibilityLabel,
  style,
  testID,
}: CardProps): ReactElement => {
  const { colors } = useAppTheme();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      aria-label={accessibilityLabel}
      testID={testID}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
    >
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
      )}
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACING.lg, gap: SPACING.sm },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
});
