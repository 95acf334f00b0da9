import { useLinkBuilder, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { logError } from "../../adapters/logger";
import { useActivity } from "../hooks/useActivity";
import { useRuntime } from "../hooks/useRuntime";

/** Opens the screen of a tapped notification or a deferred link, also one that started the app. */
export const useOpenedPath = (): void => {
  // `useLinkTo` dispatches to the container, which is not ready during the first effects.
  const navigation = useNavigation();
  const { buildAction } = useLinkBuilder();
  const { activity } = useRuntime();
  const openedPath = useActivity((state) => state.openedPath);

  useEffect(() => {
    if (openedPath === null) return;
    activity.clearOpenedPath();
    try {
      navigation.dispatch(buildAction(`/${openedPath}`));
    } catch (error) {
      // A newer server can send a path that this version of the app does not have.
      logError("Notification path could not be opened", error);
    }
  }, [activity, buildAction, navigation, openedPath]);
};
