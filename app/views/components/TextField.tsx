import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { CONTROL_HEIGHT, RADIUS, SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { TEXT_STYLES } from "../theme/typography";
import { Field, type FieldProps } from "./Field";
import { Icon, type IconName } from "./Icon";

export type TextFieldProps = FieldProps &
  TextInputProps & {
    icon?: IconName;
    /** Shown inside the box after the text, for example an `IconButton`. */
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export const TextField = ({
  label,
  isLabelHidden,
  labelAction,
  hint,
  error,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.controlOutline;
  const borderColor = error ? colors.error : focusColor;
  return (
    <Field {...{ label, isLabelHidden, labelAction, hint, error }}>
      <View
        style={[
          styles.box,
          { borderColor, backgroundColor: colors.surface },
          isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: inputProps.readOnly ? colors.onSurfaceVariant : colors.onSurface },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS.card },
  icon: { marginLeft: SPACING.md, marginRight: -6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 14,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    // The box draws the focus indicator.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    lineHeight: TEXT_STYLES.body.lineHeight,
    textAlignVertical: "top",
  },
});
