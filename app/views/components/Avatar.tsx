import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TONES, type ColorName, type Tone } from "../theme/colors";
import { RADIUS } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const NAME_TONES: Tone[] = ["primary", "success", "warning", "tertiary"];

const getInitials = (name: string): string => {
  const firstLetters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return [firstLetters[0], firstLetters.slice(1).pop()].join("").toUpperCase();
};

const getNameTone = (name: string): Tone => {
  const checksum = [...name].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 1009,
    0,
  );
  return NAME_TONES[checksum % NAME_TONES.length] ?? "primary";
};

type AvatarProps = {
  /** The source of the initials and the tone. Without a name, the avatar shows `icon`. */
  name?: string | null;
  icon?: IconName;
  tone?: Tone;
  size?: number;
  cornerIcon?: IconName;
  cornerIconColor?: ColorName;
};

export const Avatar = ({
  name,
  icon = "account-outline",
  tone = name ? getNameTone(name) : "neutral",
  size = 44,
  cornerIcon,
  cornerIconColor,
}: AvatarProps): ReactElement => {
  const { colors } = useAppTheme();
  const { foreground, container } = TONES[tone];
  const cornerColors = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[container] }]}
    >
      {name ? (
        <AppText
          variant="rowTitle"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name={icon} size={size / 2} color={foreground} />
      )}
      {cornerIcon && (
        <View style={[styles.circle, styles.corner, cornerColors]}>
          <Icon name={cornerIcon} size={12} color={cornerIconColor} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.full, alignItems: "center", justifyContent: "center" },
  corner: { position: "absolute", right: -4, bottom: -3, width: 20, height: 20, borderWidth: 1 },
});
