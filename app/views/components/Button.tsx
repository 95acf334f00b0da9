import type { ReactElement } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { ActivityIndicator, Button as PaperButton } from "react-native-paper";
import { t } from "../../i18n";
import { CONTROL_HEIGHT, RADIUS, SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { TEXT_STYLES } from "../theme/typography";
import { Icon, type IconName } from "./Icon";

const VARIANTS = {
  primary: { mode: "contained", container: "primary", foreground: "onPrimary" },
  secondary: { mode: "outlined", container: "surface", foreground: "onSurface" },
  tonal: { mode: "contained", container: "primaryContainer", foreground: "primary" },
  destructive: { mode: "contained", container: "error", foreground: "onError" },
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the remaining width of a `ButtonRow`. */
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  isExpanded = false,
  style,
}: ButtonProps): ReactElement => {
  const { colors } = useAppTheme();
  const { mode, container, foreground } = VARIANTS[variant];
  const iconColor = isDisabled ? "onSurfaceVariant" : foreground;
  // Paper's own spinner has no accessibility label.
  const renderSpinner = (): ReactElement => (
    <ActivityIndicator aria-label={t("common.loading")} size={18} color={colors[iconColor]} />
  );
  const renderIcon = isLoading
    ? renderSpinner
    : icon && (() => <Icon name={icon} size={20} color={iconColor} />);
  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={label}
      buttonColor={colors[container]}
      textColor={colors[foreground]}
      icon={renderIcon}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      style={[
        styles.button,
        { borderColor: colors.controlOutline },
        isExpanded && styles.expanded,
        style,
      ]}
      contentStyle={styles.content}
      labelStyle={[
        TEXT_STYLES.rowTitle,
        isExpanded && (renderIcon ? styles.expandedIconLabel : styles.expandedLabel),
      ]}
    >
      {label}
    </PaperButton>
  );
};

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card },
  expanded: { flex: 1 },
  // Paper's label margins of 24 truncate a label in half a row at large text sizes.
  expandedLabel: { marginHorizontal: SPACING.xs },
  expandedIconLabel: { marginLeft: SPACING.xl, marginRight: SPACING.sm },
  content: { minHeight: CONTROL_HEIGHT - 2, paddingHorizontal: SPACING.xs / 2 },
});
