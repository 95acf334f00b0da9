import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { Chip } from "./Chip";
import type { Option } from "./option";

type ChipGroupProps<Value> = {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `scroll` extends to the screen edges, for filters. `fill` shares one row, for forms. */
  layout?: "scroll" | "fill";
  accessibilityLabel?: string;
};

export const ChipGroup = <Value extends string | number>({
  options,
  value,
  onChange,
  layout = "scroll",
  accessibilityLabel,
}: ChipGroupProps<Value>): ReactElement => {
  const chips = options.map((option) => (
    <Chip
      key={option.value}
      label={option.label}
      isSelected={option.value === value}
      isExpanded={layout === "fill"}
      onPress={() => onChange(option.value)}
    />
  ));
  if (layout === "fill") {
    return (
      <View role="radiogroup" aria-label={accessibilityLabel} style={styles.fill}>
        {chips}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={accessibilityLabel}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  fill: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, rowGap: SPACING.xs },
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
