import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../theme/colors";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";

type StatCardProps = {
  label: string;
  /** The formatted figure. */
  value: string;
  caption?: string;
  captionColor?: ColorName;
  onPress?: () => void;
};

/** One headline figure. Cards share the width of a `StatCardRow`. */
export const StatCard = ({
  label,
  value,
  caption,
  captionColor,
  onPress,
}: StatCardProps): ReactElement => (
  <Card onPress={onPress} style={styles.card}>
    <AppText variant="caption">{label}</AppText>
    <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </AppText>
    {caption ? (
      <AppText variant="caption" color={captionColor}>
        {caption}
      </AppText>
    ) : null}
  </Card>
);

export const StatCardRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  card: { flex: 1, gap: SPACING.xs, paddingRight: SPACING.sm },
});
