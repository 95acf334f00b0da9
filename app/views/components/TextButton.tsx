import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "../theme/colors";
import { MIN_TOUCH_TARGET } from "../theme/metrics";
import { TEXT_STYLES } from "../theme/typography";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type TextButtonProps = {
  label: string;
  onPress: () => void;
  color?: ColorName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
};

/** An inline action. Its touch target overflows the line of text that it occupies in the layout. */
export const TextButton = ({
  label,
  onPress,
  color = "primary",
  accessibilityLabel,
  isDisabled = false,
}: TextButtonProps): ReactElement => (
  <Touchable
    aria-label={accessibilityLabel}
    disabled={isDisabled}
    onPress={() => onPress()}
    style={styles.button}
  >
    <AppText variant="label" color={isDisabled ? "onSurfaceVariant" : color}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    marginVertical: (TEXT_STYLES.label.lineHeight - MIN_TOUCH_TARGET) / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
