import type { Theme as NavigationTheme } from "@react-navigation/native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from "react-native-paper";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import { FONT_FAMILIES } from "./typography";

export type AppTheme = MD3Theme & { colors: Colors };

const createTheme = (baseTheme: MD3Theme, colors: Colors, inverseColors: Colors): AppTheme => ({
  ...baseTheme,
  fonts: configureFonts({
    config: { fontFamily: FONT_FAMILIES.regular, fontWeight: "400", letterSpacing: 0 },
  }),
  colors: {
    ...baseTheme.colors,
    ...colors,
    onBackground: colors.onSurface,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    onTertiaryContainer: colors.tertiary,
    onErrorContainer: colors.error,
    outlineVariant: colors.outline,
    surfaceDisabled: colors.outline,
    onSurfaceDisabled: colors.onSurfaceVariant,
    inverseSurface: inverseColors.surface,
    inverseOnSurface: inverseColors.onSurface,
    inversePrimary: inverseColors.primary,
    elevation: {
      level0: "transparent",
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
});

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS);

export const useAppTheme = (): AppTheme => useTheme<AppTheme>();

export const toNavigationTheme = ({ dark, colors }: AppTheme): NavigationTheme => ({
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.onSurface,
    border: colors.outline,
    notification: colors.error,
  },
  fonts: {
    regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: "400" },
    medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: "400" },
    bold: { fontFamily: FONT_FAMILIES.semiBold, fontWeight: "400" },
    heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: "400" },
  },
});
