import type { TextStyle } from "react-native";

/** Each weight is a family of its own, because Android does not select a custom font by weight. */
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

const { regular, medium, semiBold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  screenTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  figure: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: semiBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: semiBold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
