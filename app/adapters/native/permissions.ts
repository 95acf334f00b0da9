import * as Notifications from "expo-notifications";
import { Linking, PermissionsAndroid, Platform, type Permission } from "react-native";
import type { PermissionName, PermissionsAdapter, PermissionStatus } from "../deviceAdapters";
import { getBuildSettings } from "./buildSettings";

type HistoryPermissionName = Exclude<PermissionName, "notifications">;

/** Returns an empty list where the platform or the build has no such permission. */
const getAndroidPermissions = (name: HistoryPermissionName): Permission[] => {
  if (Platform.OS !== "android") return [];
  if (name === "calls") {
    return ["android.permission.READ_CALL_LOG", "android.permission.READ_PHONE_STATE"];
  }
  return getBuildSettings().isSmsCaptureEnabled ? ["android.permission.READ_SMS"] : [];
};

const toPermissionStatus = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus => {
  if (granted) return "granted";
  return canAskAgain ? "denied" : "blocked";
};

export const createPermissions = (): PermissionsAdapter => {
  /** Android reveals "Don't ask again" only in the result of a request. */
  const blockedNames = new Set<HistoryPermissionName>();

  const getHistoryStatus = async (name: HistoryPermissionName): Promise<PermissionStatus> => {
    const permissions = getAndroidPermissions(name);
    if (permissions.length === 0) return "unavailable";
    const grants = await Promise.all(
      permissions.map((permission) => PermissionsAndroid.check(permission)),
    );
    if (grants.every(Boolean)) return "granted";
    return blockedNames.has(name) ? "blocked" : "denied";
  };

  return {
    getStatus: async (name) =>
      name === "notifications"
        ? toPermissionStatus(await Notifications.getPermissionsAsync())
        : getHistoryStatus(name),
    request: async (name) => {
      if (name === "notifications") {
        return toPermissionStatus(await Notifications.requestPermissionsAsync());
      }
      const permissions = getAndroidPermissions(name);
      if (permissions.length === 0) return "unavailable";
      const results = await PermissionsAndroid.requestMultiple(permissions);
      if (Object.values(results).includes("never_ask_again")) blockedNames.add(name);
      return getHistoryStatus(name);
    },
    openSettings: () => Linking.openSettings(),
  };
};
