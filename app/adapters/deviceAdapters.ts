import type { CallLogRow, SmsRow } from "@ringnote/domains/capture/deviceRows";
import type { CountryCode } from "libphonenumber-js";
import type { Unsubscribe } from "./adapters";

/** `calls` covers both the call log and the phone state. */
export type PermissionName = "calls" | "sms" | "notifications";

/**
 * `denied` can be requested again; `blocked` changes only in the system settings.
 * `unavailable`: this platform or build has no such permission.
 */
export type PermissionStatus = "granted" | "denied" | "blocked" | "unavailable";

export type PermissionsAdapter = {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  request: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
};

export type PhoneHistoryAdapter = {
  /** Returns the rows dated `since` or later. Needs the `calls` permission. */
  readCalls: (since: number) => Promise<CallLogRow[]>;
  /** Returns the rows dated `since` or later. Needs the `sms` permission. */
  readTexts: (since: number) => Promise<SmsRow[]>;
  /**
   * Calls `listener` after a call ends and periodically, also while the app is closed. It can fire
   * twice for one call, and before the call's row exists. The process lives until it resolves.
   */
  subscribeToScanRequests: (listener: () => Promise<void>) => Unsubscribe;
};

export type LocalNotification = {
  /** A notification replaces an earlier one that has the same id. */
  id: string;
  title: string;
  body: string;
  /** The link path that a tap opens. */
  path: string;
  /** True adds the inline reply and Later actions of the post-call prompt. */
  isPrompt: boolean;
  /** Null shows it now. */
  showAt: number | null;
};

export type NotificationResponse =
  | { action: "open"; path: string }
  | { action: "reply"; notificationId: string; text: string }
  | { action: "later"; notificationId: string };

export type PushToken = { token: string; environment: "development" | "production" };

export type NotificationsAdapter = {
  show: (notification: LocalNotification) => Promise<void>;
  /** Removes a shown or scheduled notification. */
  cancel: (notificationId: string) => Promise<void>;
  /** Also delivers the response that started the app. The process lives until `listener` resolves. */
  subscribeToResponses: (
    listener: (response: NotificationResponse) => Promise<void>,
  ) => Unsubscribe;
  /** Returns the FCM or APNs token, or null when this build cannot receive push messages. */
  getPushToken: () => Promise<PushToken | null>;
};

export type AppStateAdapter = {
  isForeground: () => boolean;
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
};

export type SharedFile = { name: string; mimeType: string; content: string };

/** Everything that the app needs from the operating system, apart from storage and network. */
export type DeviceAdapters = {
  platform: "android" | "ios";
  phoneHistory: PhoneHistoryAdapter;
  permissions: PermissionsAdapter;
  notifications: NotificationsAdapter;
  appState: AppStateAdapter;
  openUrl: (url: string) => Promise<void>;
  /** Opens a consent page. Returns the URL that redirected to the app, or null when cancelled. */
  openAuthSession: (url: string) => Promise<string | null>;
  copyText: (text: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  playHaptic: () => void;
  getDeviceRegion: () => CountryCode;
  /** Returns an IANA time zone. */
  getDeviceTimezone: () => string;
  /** Returns a cryptographically random UUIDv4. */
  createUuid: () => string;
};
