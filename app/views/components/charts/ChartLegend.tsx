import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";
import { AppText } from "../AppText";

export type ChartSeries = { label: string; color: ColorName };

export const ChartLegend = ({ series }: { series: ChartSeries[] }): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {series.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, rowGap: SPACING.xs },
  item: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.full },
});
