import type { ReactElement } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { PRESSED_OPACITY } from "../theme/metrics";

type TouchableProps = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A `Pressable` with the button role that dims while it is pressed. */
export const Touchable = ({ style, ...pressableProps }: TouchableProps): ReactElement => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && { opacity: PRESSED_OPACITY }]}
    {...pressableProps}
  />
);
