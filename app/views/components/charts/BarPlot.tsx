import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import type { ColorName } from "../../theme/colors";
import { useAppTheme } from "../../theme/theme";

const MAX_BAR_WIDTH = 24;
const BAR_FILL_RATIO = 0.68;

/** The library adds this much room above the plot. */
const TOP_MARGIN = 10;

type BarPlotProps = {
  /** One stack for each bar, with one value for each of `colors`, bottom first. */
  stacks: number[][];
  colors: ColorName[];
  maxValue: number;
  height: number;
};

/** Bars of equal width that fill their container, without axes. */
export const BarPlot = ({ stacks, colors, maxValue, height }: BarPlotProps): ReactElement => {
  const theme = useAppTheme();
  const [width, setWidth] = useState(0);
  const slotWidth = width / stacks.length;
  const barWidth = Math.min(slotWidth * BAR_FILL_RATIO, MAX_BAR_WIDTH);
  const radius = Math.min(barWidth / 4, 4);

  const renderDivider = (): ReactElement => (
    <View style={{ height: 1, backgroundColor: theme.colors.surface }} />
  );

  const stackData = stacks.map((values) => ({
    stacks: colors.map((color, index) => {
      const value = values[index] ?? 0;
      const isCovered = values.slice(index + 1).some((upperValue) => upperValue > 0);
      const topRadius = isCovered ? 0 : radius;
      return {
        value,
        innerBarComponent: isCovered && value > 0 ? renderDivider : undefined,
        color: theme.colors[color],
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
      };
    }),
  }));

  return (
    <View
      aria-hidden
      style={{ height, overflow: "hidden", pointerEvents: "none" }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View style={{ marginTop: -TOP_MARGIN, marginLeft: (slotWidth - barWidth) / 2 }}>
          <BarChart
            stackData={stackData}
            maxValue={maxValue}
            noOfSections={1}
            width={width}
            height={height}
            barWidth={barWidth}
            spacing={slotWidth - barWidth}
            // The library can apply `initialSpacing` twice, so the margin above centers the bars.
            initialSpacing={0}
            endSpacing={0}
            yAxisExtraHeight={TOP_MARGIN}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            xAxisThickness={0}
            hideAxesAndRules
            hideYAxisText
            disableScroll
            disablePress
          />
        </View>
      )}
    </View>
  );
};
