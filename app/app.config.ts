import type { ExpoConfig } from "expo/config";

/** What the app reads at runtime from `Constants.expoConfig.extra`. */
export type BuildSettings = {
  firebase: { apiKey: string; projectId: string };
  isSmsCaptureEnabled: boolean;
  isAndroidPushEnabled: boolean;
};

type Environment = Record<string, string | undefined>;

const REQUIRED_VARIABLES = ["FIREBASE_API_KEY", "FIREBASE_PROJECT_ID"];
const DEFAULT_APP_ID = "app.ringnote";
const BRAND_COLOR = "#1d56e8";
const READ_SMS = "android.permission.READ_SMS";

/** Declared by Expo's template or by a library, and not used. */
const UNUSED_PERMISSIONS = [
  "android.permission.WRITE_CALL_LOG",
  "android.permission.READ_PHONE_NUMBERS",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

const readBuildSettings = (environment: Environment): BuildSettings => {
  const { FIREBASE_API_KEY: apiKey, FIREBASE_PROJECT_ID: projectId } = environment;
  if (!apiKey || !projectId) {
    const missingNames = REQUIRED_VARIABLES.filter((name) => !environment[name]);
    throw new Error(`Set ${missingNames.join(" and ")} in the environment or in app/.env.`);
  }
  const smsCapture = environment.RINGNOTE_SMS_CAPTURE || "on";
  if (smsCapture !== "on" && smsCapture !== "off") {
    throw new Error(`RINGNOTE_SMS_CAPTURE must be "on" or "off", not "${smsCapture}".`);
  }
  return {
    firebase: { apiKey, projectId },
    isSmsCaptureEnabled: smsCapture === "on",
    isAndroidPushEnabled: Boolean(environment.GOOGLE_SERVICES_FILE),
  };
};

/** `assetDirectory` is relative to the Expo project that uses the configuration. */
export const createAppConfig = (environment: Environment, assetDirectory: string): ExpoConfig => {
  const settings = readBuildSettings(environment);
  const appId = environment.RINGNOTE_APP_ID || DEFAULT_APP_ID;
  const smsPermissions = settings.isSmsCaptureEnabled ? [READ_SMS] : [];

  return {
    name: "Ringnote",
    slug: "ringnote",
    version: "1.1.0",
    scheme: "ringnote",
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${assetDirectory}/icon.png`,
    ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
    android: {
      package: appId,
      googleServicesFile: environment.GOOGLE_SERVICES_FILE || undefined,
      // A backup would copy personal calls and the session off the phone.
      allowBackup: false,
      permissions: [
        "android.permission.READ_CALL_LOG",
        "android.permission.READ_PHONE_STATE",
        ...smsPermissions,
      ],
      blockedPermissions: UNUSED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      "expo-background-task",
      [
        "expo-notifications",
        {
          icon: `${assetDirectory}/notification-icon.png`,
          color: BRAND_COLOR,
          defaultChannel: "alerts",
        },
      ],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 112,
          backgroundColor: "#f5f3ef",
          dark: { image: `${assetDirectory}/splash-icon.png`, backgroundColor: "#161719" },
        },
      ],
    ],
    extra: settings,
  };
};

export default (): ExpoConfig => createAppConfig(process.env, "./assets");
