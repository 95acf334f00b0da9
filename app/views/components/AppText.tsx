import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "../theme/colors";
import { useAppTheme } from "../theme/theme";
import { TEXT_STYLES, type TextVariant } from "../theme/typography";

type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** Default: `onSurfaceVariant` for `secondary` and `caption`, else `onSurface`. */
  color?: ColorName;
  isCentered?: boolean;
};

export const AppText = ({
  variant = "body",
  color = variant === "secondary" || variant === "caption" ? "onSurfaceVariant" : "onSurface",
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <Text
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
};
