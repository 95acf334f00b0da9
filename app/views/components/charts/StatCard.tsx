import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../theme/colors";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Card } from "../Card";

type StatCardProps = {
  label: string;
  value: string;
  detail: string;
  detailColor?: ColorName;
  onPress?: () => void;
};

export const StatCard = ({
  label,
  value,
  detail,
  detailColor,
  onPress,
}: StatCardProps): ReactElement => (
  <Card
    onPress={onPress}
    accessibilityLabel={onPress && joinDetails(label, value, detail)}
    style={styles.card}
  >
    <AppText variant="caption">{label}</AppText>
    <AppText variant="figure" numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </AppText>
    <AppText variant="caption" color={detailColor}>
      {detail}
    </AppText>
  </Card>
);

export const StatCardRow = ({ children }: { children: ReactNode }): ReactElement => (
  <View style={styles.row}>{children}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  card: { flex: 1, gap: 2, paddingRight: SPACING.sm },
});
