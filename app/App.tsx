import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { Runtime } from "./runtime/createRuntime";
import { ConfirmDialogHost } from "./views/components/ConfirmDialog";
import { SnackbarHost } from "./views/components/Snackbar";
import { RootNavigator } from "./views/navigation/RootNavigator";
import { RuntimeProvider } from "./views/store/RuntimeProvider";
import { ThemeProvider } from "./views/theme/ThemeProvider";
import { useAppFonts } from "./views/theme/useAppFonts";

export const App = ({ runtime }: { runtime: Runtime }): ReactElement | null => {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeProvider runtime={runtime}>
          <ThemeProvider>
            <StatusBar style="auto" />
            <RootNavigator />
            <SnackbarHost />
            <ConfirmDialogHost />
          </ThemeProvider>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
