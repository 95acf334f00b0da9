import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart as GiftedBarChart, type stackDataItem } from "react-native-gifted-charts";
import { formatNumber } from "../../../i18n/formatters";
import { SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";
import { TEXT_STYLES } from "../../theme/typography";
import { AppText } from "../AppText";
import { ChartLegend, type ChartSeries } from "./ChartLegend";

export type ChartBar = {
  label: string;
  /** Replaces `label` in the text equivalent, for example with a whole date range. */
  description?: string;
  /** One value for each series, from the bottom of the bar. */
  values: number[];
};

type BarChartProps = { series: ChartSeries[]; bars: ChartBar[] };

const PLOT_HEIGHT = 104;
const SECTION_COUNT = 2;
const Y_AXIS_WIDTH = 32;
const MAX_BAR_WIDTH = 24;
const BAR_RADIUS = 4;
const MIN_LABEL_WIDTH = 40;
const ROUND_FACTORS = [1, 2, 3, 4, 5, 6, 8, 10];

const sumValues = ({ values }: ChartBar): number => values.reduce((sum, value) => sum + value, 0);

/** Returns the least round whole number per section with which the axis reaches `maxValue`. */
const getAxisStep = (maxValue: number): number => {
  const minStep = Math.max(1, maxValue / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
};

const describeBar = (bar: ChartBar, series: ChartSeries[]): string => {
  const values = series.map(
    ({ label }, index) => `${label} ${formatNumber(bar.values[index] ?? 0)}`,
  );
  return `${bar.description ?? bar.label}: ${values.join(", ")}`;
};

/** Vertical bars, stacked when there are several series. Screen readers get the values as text. */
export const BarChart = ({ series, bars }: BarChartProps): ReactElement => {
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const plotWidth = width - Y_AXIS_WIDTH;
  const slotWidth = plotWidth / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * 0.66);
  const labelInterval = Math.ceil(MIN_LABEL_WIDTH / slotWidth);
  const labelWidth = slotWidth * labelInterval;
  const axisStep = getAxisStep(Math.max(0, ...bars.map(sumValues)));

  const stackData = bars.map(({ values }): stackDataItem => {
    const segments = series
      .map(({ color }, index) => ({ value: values[index] ?? 0, color: colors[color] }))
      .filter(({ value }) => value > 0);
    const top = segments.pop() ?? { value: 0, color: colors.surface };
    const radius = Math.min(BAR_RADIUS, barWidth / 2);
    return {
      stacks: [...segments, { ...top, borderTopLeftRadius: radius, borderTopRightRadius: radius }],
    };
  });

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={bars.map((bar) => describeBar(bar, series)).join(". ")}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <View aria-hidden style={styles.plot}>
            <GiftedBarChart
              stackData={stackData}
              width={plotWidth}
              height={PLOT_HEIGHT}
              barWidth={barWidth}
              spacing={slotWidth - barWidth}
              initialSpacing={(slotWidth - barWidth) / 2}
              endSpacing={0}
              maxValue={axisStep * SECTION_COUNT}
              noOfSections={SECTION_COUNT}
              formatYLabel={(label) => formatNumber(Number(label))}
              yAxisLabelWidth={Y_AXIS_WIDTH}
              yAxisThickness={0}
              yAxisTextStyle={[styles.axisText, { color: colors.onSurfaceVariant }]}
              xAxisColor={colors.outline}
              rulesType="solid"
              rulesColor={colors.outline}
              disableScroll
              disablePress
            />
            {/* The library clips a label to its bar's width. The last bar always has one. */}
            {bars.map(
              ({ label }, index) =>
                (bars.length - 1 - index) % labelInterval === 0 && (
                  <AppText
                    key={index}
                    variant="caption"
                    isCentered
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={[
                      styles.axisText,
                      styles.barLabel,
                      {
                        width: labelWidth,
                        left: Y_AXIS_WIDTH + slotWidth * (index + 0.5) - labelWidth / 2,
                      },
                    ]}
                  >
                    {label}
                  </AppText>
                ),
            )}
          </View>
        )}
      </View>
      {series.length > 1 && <ChartLegend series={series} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  chart: { height: PLOT_HEIGHT + 34 },
  plot: { flex: 1, pointerEvents: "none" },
  axisText: { ...TEXT_STYLES.caption, fontSize: 11 },
  barLabel: { position: "absolute", bottom: 0 },
});
