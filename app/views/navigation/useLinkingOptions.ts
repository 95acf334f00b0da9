import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL, useLinkingURL } from "expo-linking";
import { useEffect, useMemo, useRef } from "react";
import { useRuntime } from "../hooks/useRuntime";
import { LINK_CONFIG } from "./linking";
import type { RootStackParamList } from "./types";
import type { AppPhase } from "./useAppPhase";

/** Returns `alerts/7` for `ringnote://alerts/7`, or null when no screen has the path of `url`. */
const getScreenPath = (url: string): string | null => {
  const prefix = createURL("/").replace(/\/+$/, "");
  const path = url.startsWith(prefix) ? url.slice(prefix.length).replace(/^\/+/, "") : "";
  return path !== "" && getStateFromPath(path, LINK_CONFIG) ? path : null;
};

/** Returns the navigator's `linking`. A link that arrives before the tabs exist opens once they do. */
export const useLinkingOptions = (phase: AppPhase): LinkingOptions<RootStackParamList> => {
  const { activity } = useRuntime();
  const url = useLinkingURL();
  const handledUrlRef = useRef<string | null>(null);

  useEffect(() => {
    if (url === null || url === handledUrlRef.current || phase === "loading") return;
    handledUrlRef.current = url;
    const path = phase === "ready" ? null : getScreenPath(url);
    if (path !== null) activity.openPath(path);
  }, [activity, phase, url]);

  return useMemo(
    () => ({
      prefixes: [createURL("/")],
      config: LINK_CONFIG,
      // The navigator mounts again at each sign-in, and must not reopen the link that started the app.
      getInitialURL: () => (url === handledUrlRef.current ? null : url),
    }),
    [url],
  );
};
