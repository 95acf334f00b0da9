import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CONTROL_HEIGHT, SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { Icon } from "./Icon";
import type { Option } from "./option";
import { Touchable } from "./Touchable";

type OptionSheetProps<Value> = {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Called after `onDismiss`. */
  onChange: (value: Value) => void;
  onDismiss: () => void;
};

export const OptionSheet = <Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement => (
  <BottomSheet {...sheetProps}>
    <View role="radiogroup">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              sheetProps.onDismiss();
              onChange(option.value);
            }}
            style={styles.option}
          >
            <View style={styles.text}>
              <AppText variant={isSelected ? "rowTitle" : "body"}>{option.label}</AppText>
              {option.description ? (
                <AppText variant="secondary">{option.description}</AppText>
              ) : null}
            </View>
            <Icon
              name={isSelected ? "radiobox-marked" : "radiobox-blank"}
              color={isSelected ? "primary" : "onSurfaceVariant"}
            />
          </Touchable>
        );
      })}
    </View>
  </BottomSheet>
);

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
