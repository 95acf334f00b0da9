import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import * as Clipboard from "expo-clipboard";
import * as Crypto from "expo-crypto";
import { File, Paths } from "expo-file-system";
import * as Haptics from "expo-haptics";
import { getCalendars, getLocales } from "expo-localization";
import * as Sharing from "expo-sharing";
import { isSupportedCountry, type CountryCode } from "libphonenumber-js/max";
import { Linking, Platform, Share } from "react-native";
import type { Adapters } from "../adapters";
import type { SharedFile } from "../deviceAdapters";
import { logError } from "../logger";
import { appState } from "./appState";
import { createNotifications } from "./notifications";
import { openAuthSession } from "./openAuthSession";
import { createPermissions } from "./permissions";
import { createPhoneHistory } from "./phoneHistory";

const DEFAULT_REGION = "US";

// NetInfo would otherwise poll a Google address to test reachability, which the app never reads.
NetInfo.configure({ reachabilityShouldRun: () => false });

const shareFile = async ({ name, mimeType, content }: SharedFile): Promise<void> => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await Sharing.shareAsync(file.uri, { mimeType });
};

const getDeviceRegion = (): CountryCode => {
  const regionCode = getLocales()[0].regionCode ?? "";
  return isSupportedCountry(regionCode) ? regionCode : DEFAULT_REGION;
};

/** Everything but Firebase. It defines background tasks, so the entry module calls it as it loads. */
export const createNativeAdapters = (): Omit<Adapters, "firebase"> => ({
  platform: Platform.OS === "android" ? "android" : "ios",
  storage: AsyncStorage,
  network: {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  },
  getTime: Date.now,
  phoneHistory: createPhoneHistory(),
  permissions: createPermissions(),
  notifications: createNotifications(),
  appState,
  openUrl: (url) => Linking.openURL(url),
  openAuthSession,
  copyText: async (text) => void (await Clipboard.setStringAsync(text)),
  shareText: async (message) => void (await Share.share({ message })),
  shareFile,
  playHaptic: () => {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch((error) =>
      logError("Haptic feedback failed", error),
    );
  },
  getDeviceRegion,
  getDeviceTimezone: () => getCalendars()[0].timeZone ?? "UTC",
  createUuid: Crypto.randomUUID,
});
