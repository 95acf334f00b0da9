import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatNumber } from "../../../i18n/formatters";
import type { ColorName } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { BarPlot } from "./BarPlot";

const PLOT_HEIGHT = 104;
const AXIS_WIDTH = 34;
const LABEL_WIDTH = 64;

/** More bars than this are too narrow to tap, and too close to label each. */
const MAX_WIDE_BAR_COUNT = 7;
const SPARSE_LABEL_COUNT = 4;

export type ChartSeries = { label: string; color: ColorName };

export type ChartBar = {
  label: string;
  /** One value for each series. */
  values: number[];
  /** The bar in words, for screen readers. */
  description: string;
  onPress?: () => void;
};

type BarChartProps = { bars: ChartBar[]; series: ChartSeries[] };

/** Returns the smallest round, even number that is at least `value`. */
const roundUpAxis = (value: number): number => {
  const unit = Math.ceil(10 ** Math.floor(Math.log10(Math.max(value / 2, 1))) / 2);
  return 2 * unit * Math.max(Math.ceil(value / 2 / unit), 1);
};

/** A bar chart, stacked when it has several series. */
export const BarChart = ({ bars, series }: BarChartProps): ReactElement => {
  const { colors } = useAppTheme();
  const maxValue = roundUpAxis(
    Math.max(0, ...bars.map(({ values }) => values.reduce((sum, value) => sum + value, 0))),
  );
  const hasWideBars = bars.length <= MAX_WIDE_BAR_COUNT;
  const labelInterval = hasWideBars ? 1 : Math.ceil(bars.length / SPARSE_LABEL_COUNT);
  // Counted from the end, so that the latest bar always has its date.
  const isLabelled = (index: number): boolean => (bars.length - 1 - index) % labelInterval === 0;

  return (
    <View style={styles.chart}>
      <View>
        <View aria-hidden style={styles.grid}>
          {[maxValue, maxValue / 2, 0].map((value) => (
            <View key={value} style={[styles.rule, { backgroundColor: colors.outline }]}>
              <AppText variant="caption" maxFontSizeMultiplier={1} style={styles.axisLabel}>
                {formatNumber(value)}
              </AppText>
            </View>
          ))}
        </View>
        <View style={styles.plot}>
          <BarPlot
            stacks={bars.map(({ values }) => values)}
            colors={series.map(({ color }) => color)}
            maxValue={maxValue}
            height={PLOT_HEIGHT}
          />
        </View>
        <View style={styles.columns}>
          {bars.map(({ label, description, onPress }, index) => {
            const content = isLabelled(index) && (
              <AppText
                variant="caption"
                aria-hidden
                maxFontSizeMultiplier={1}
                isCentered
                style={styles.barLabel}
              >
                {label}
              </AppText>
            );
            return hasWideBars && onPress ? (
              <Touchable
                key={index}
                aria-label={description}
                onPress={onPress}
                style={styles.column}
              >
                {content}
              </Touchable>
            ) : (
              <View
                key={index}
                accessible
                role="img"
                aria-label={description}
                style={styles.column}
              >
                {content}
              </View>
            );
          })}
        </View>
      </View>
      {series.length > 1 && (
        <View style={styles.legend}>
          {series.map(({ label, color }) => (
            <View key={label} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <AppText variant="caption">{label}</AppText>
            </View>
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { gap: SPACING.md, paddingTop: SPACING.md },
  grid: {
    position: "absolute",
    left: AXIS_WIDTH,
    right: 0,
    height: PLOT_HEIGHT + 1,
    justifyContent: "space-between",
  },
  rule: { height: 1 },
  axisLabel: {
    position: "absolute",
    top: -8,
    left: -LABEL_WIDTH - SPACING.sm,
    width: LABEL_WIDTH,
    textAlign: "right",
  },
  plot: { marginLeft: AXIS_WIDTH, marginBottom: SPACING.xl },
  columns: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: AXIS_WIDTH,
    right: 0,
    flexDirection: "row",
  },
  column: { flex: 1 },
  barLabel: {
    position: "absolute",
    bottom: 0,
    left: "50%",
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    pointerEvents: "none",
  },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, rowGap: SPACING.xs },
  legendItem: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: RADIUS.full },
});
