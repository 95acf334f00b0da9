import type { ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { CONTROL_HEIGHT, RADIUS, SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { AppText } from "./AppText";
import { Field, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type SelectFieldProps = FieldProps & {
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
};

/** A field that opens a picker. With `isLabelHidden`, the label moves inside the box. */
export const SelectField = ({
  value,
  placeholder,
  icon = "chevron-down",
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement => {
  const { colors } = useAppTheme();
  const { label, isLabelHidden, error } = fieldProps;
  const borderColor = error ? colors.error : colors.controlOutline;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={[label, value ?? placeholder].join(", ")}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, { borderColor, backgroundColor: colors.surface }]}
      >
        {isLabelHidden && <AppText color="onSurfaceVariant">{label}</AppText>}
        <AppText
          color={value === null ? "onSurfaceVariant" : "onSurface"}
          numberOfLines={1}
          style={[styles.value, isLabelHidden && styles.trailingValue]}
        >
          {value ?? placeholder}
        </AppText>
        <Icon name={icon} size={20} />
      </Touchable>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: 14,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  value: { flex: 1 },
  trailingValue: { textAlign: "right" },
});
