import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import type { ColorName } from "../theme/colors";
import { useAppTheme } from "../theme/theme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon: screen readers skip it. */
export const Icon = ({ name, size = 22, color = "onSurfaceVariant" }: IconProps): ReactElement => {
  const { colors } = useAppTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
};
