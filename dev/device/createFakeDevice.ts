import type { CountryCode } from "libphonenumber-js";
import type {
  DeviceAdapters,
  LocalNotification,
  NotificationResponse,
  PermissionName,
  PermissionStatus,
  SharedFile,
} from "../../app/adapters/deviceAdapters";
import { createFakePhoneHistory, type FakePhoneHistory } from "./createFakePhoneHistory";
import { createListenerSet } from "./createListenerSet";

export type FakeDeviceOptions = {
  platform?: DeviceAdapters["platform"];
  region?: CountryCode;
  timezone?: string;
  /** Default: every permission that the platform has is granted. */
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
  pushToken?: string;
  getTime?: () => number;
  /** Default: the member cancels the consent page. */
  openAuthSession?: DeviceAdapters["openAuthSession"];
};

/** What the app handed to the operating system. */
type FakeDeviceOutput = {
  openedUrls: string[];
  copiedTexts: string[];
  sharedTexts: string[];
  sharedFiles: SharedFile[];
  settingsOpenCount: number;
};

export type FakeDevice = Omit<FakePhoneHistory, "adapter"> & {
  adapters: DeviceAdapters;
  /** A request for a `denied` permission grants it. A `blocked` one stays blocked. */
  setPermission: (name: PermissionName, status: PermissionStatus) => void;
  setForeground: (isForeground: boolean) => Promise<void>;
  /** Returns the shown and the scheduled local notifications. */
  getNotifications: () => LocalNotification[];
  /** Taps, replies to or postpones a notification. Resolves when the app has handled it. */
  respondToNotification: (response: NotificationResponse) => Promise<void>;
  getOutput: () => FakeDeviceOutput;
};

export const createFakeDevice = (options: FakeDeviceOptions = {}): FakeDevice => {
  const { platform = "android", getTime = Date.now } = options;
  const historyStatus = platform === "android" ? "granted" : "unavailable";
  const permissions: Record<PermissionName, PermissionStatus> = {
    calls: historyStatus,
    sms: historyStatus,
    notifications: "granted",
    ...options.permissions,
  };
  const output: FakeDeviceOutput = {
    openedUrls: [],
    copiedTexts: [],
    sharedTexts: [],
    sharedFiles: [],
    settingsOpenCount: 0,
  };
  const notifications = new Map<string, LocalNotification>();
  const responses = createListenerSet<NotificationResponse>();
  const foregroundChanges = createListenerSet<boolean>();
  let isForeground = true;

  const { adapter: phoneHistory, ...historyControls } = createFakePhoneHistory(
    getTime,
    (name) => permissions[name] === "granted",
  );

  const adapters: DeviceAdapters = {
    platform,
    phoneHistory,
    permissions: {
      getStatus: async (name) => permissions[name],
      request: async (name) => {
        if (permissions[name] === "denied") permissions[name] = "granted";
        return permissions[name];
      },
      openSettings: async () => void (output.settingsOpenCount += 1),
    },
    notifications: {
      show: async (notification) => {
        if (permissions.notifications !== "granted") return;
        notifications.set(notification.id, notification);
      },
      cancel: async (notificationId) => void notifications.delete(notificationId),
      subscribeToResponses: responses.subscribe,
      getPushToken: async () =>
        options.pushToken ? { token: options.pushToken, environment: "development" } : null,
    },
    appState: { isForeground: () => isForeground, subscribe: foregroundChanges.subscribe },
    openUrl: async (url) => void output.openedUrls.push(url),
    openAuthSession: options.openAuthSession ?? (async () => null),
    copyText: async (text) => void output.copiedTexts.push(text),
    shareText: async (text) => void output.sharedTexts.push(text),
    shareFile: async (file) => void output.sharedFiles.push(file),
    playHaptic: () => undefined,
    getDeviceRegion: () => options.region ?? "US",
    getDeviceTimezone: () => options.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    createUuid: () => crypto.randomUUID(),
  };

  return {
    ...historyControls,
    adapters,
    setPermission: (name, status) => {
      permissions[name] = status;
    },
    setForeground: (nextIsForeground) => {
      isForeground = nextIsForeground;
      return foregroundChanges.emit(isForeground);
    },
    getNotifications: () => [...notifications.values()],
    respondToNotification: responses.emit,
    getOutput: () => output,
  };
};
