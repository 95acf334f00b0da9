import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Defined for one choice of a group, which gives the chip the radio role. */
  isSelected?: boolean;
  trailingIcon?: IconName;
  /** Shares the width of its row with the other chips. */
  isExpanded?: boolean;
};

export const Chip = ({
  label,
  onPress,
  isSelected,
  trailingIcon,
  isExpanded = false,
}: ChipProps): ReactElement => {
  const { colors } = useAppTheme();
  const foreground = isSelected ? "onPrimary" : "onSurface";
  const chipColors = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected ? colors.primary : colors.outline,
  };
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, isExpanded ? styles.expandedTarget : styles.compactTarget]}
    >
      <View style={[styles.chip, isExpanded && styles.expandedChip, chipColors]}>
        <AppText variant="chip" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: "center" },
  compactTarget: { maxWidth: 200 },
  expandedTarget: { flexGrow: 1 },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADIUS.full,
  },
  expandedChip: { minHeight: 40, paddingHorizontal: 2 },
  label: { flexShrink: 1 },
});
