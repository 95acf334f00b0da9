import Constants from "expo-constants";
import type { BuildSettings } from "../../app.config";

/** The `extra` section of app.config.ts. */
export const getBuildSettings = (): BuildSettings => Constants.expoConfig?.extra as BuildSettings;
