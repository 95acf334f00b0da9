import type { Theme as NavigationTheme } from "@react-navigation/native";
import { configureFonts, useTheme, type MD3Theme } from "react-native-paper";
import { DARK_COLORS, LIGHT_COLORS, type Colors } from "./colors";
import { FONT_FAMILIES } from "./typography";

export type AppTheme = MD3Theme & { colors: Colors };

/**
 * Defines every value in place of extending `MD3LightTheme` or `MD3DarkTheme`. Paper's Babel plugin
 * cannot map those two imports, so either would bundle the whole library.
 */
const createTheme = (colors: Colors, isDark: boolean): AppTheme => ({
  version: 3,
  isV3: true,
  dark: isDark,
  roundness: 4,
  animation: { scale: 1 },
  fonts: configureFonts({
    config: { fontFamily: FONT_FAMILIES.regular, fontWeight: "400", letterSpacing: 0 },
  }),
  colors: {
    ...colors,
    onBackground: colors.onSurface,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    onTertiary: colors.onPrimary,
    onTertiaryContainer: colors.tertiary,
    onErrorContainer: colors.error,
    outlineVariant: colors.outline,
    surfaceDisabled: colors.outline,
    onSurfaceDisabled: colors.onSurfaceVariant,
    inverseSurface: colors.snackbar,
    inverseOnSurface: DARK_COLORS.onSurface,
    inversePrimary: DARK_COLORS.primary,
    shadow: "#000000",
    scrim: "#000000",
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

export const LIGHT_THEME = createTheme(LIGHT_COLORS, false);
export const DARK_THEME = createTheme(DARK_COLORS, true);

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
