import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ColorName } from "../theme/colors";
import { MIN_TOUCH_TARGET, RADIUS } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Draws the circle of a tab header's action. */
  isOutlined?: boolean;
};

export const IconButton = ({
  icon,
  label,
  onPress,
  color = "onSurface",
  isOutlined = false,
}: IconButtonProps): ReactElement => {
  const { colors } = useAppTheme();
  const outline = { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.surface };
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isOutlined && outline]}
    >
      <Icon name={icon} size={isOutlined ? 22 : 24} color={color} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.full,
    alignItems: "center",
    justifyContent: "center",
  },
});
