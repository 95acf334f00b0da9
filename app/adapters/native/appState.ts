import { AppState } from "react-native";
import type { AppStateAdapter } from "../deviceAdapters";

/** iOS is `active` for a moment between its call confirmation and the call itself. */
const REACTIVATION_DELAY_MS = 1000;

export const appState: AppStateAdapter = {
  isForeground: () => AppState.currentState === "active",
  subscribe: (listener) => {
    let previousState = AppState.currentState;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const subscription = AppState.addEventListener("change", (state) => {
      clearTimeout(timer);
      // iOS is `inactive` under a system dialog, which is no departure from the app.
      if (state === "active" && previousState === "inactive") {
        timer = setTimeout(() => listener(true), REACTIVATION_DELAY_MS);
      } else if (state !== "inactive") {
        listener(state === "active");
      }
      previousState = state;
    });

    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
