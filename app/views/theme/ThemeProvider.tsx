import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { DARK_THEME, LIGHT_THEME } from "./theme";

export const ThemeProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
};
