import type { Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import type { Functions } from "firebase/functions";
import type { DeviceAdapters } from "./deviceAdapters";

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly [string, string | null][]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
};

export type FirebaseServices = { auth: Auth; firestore: Firestore; functions: Functions };

export type NetworkMonitor = {
  /** Calls `listener` with the current state, then on each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

/** Everything that the app takes from outside. An entry point builds it. */
export type Adapters = DeviceAdapters & {
  storage: KeyValueStorage;
  firebase: FirebaseServices;
  network: NetworkMonitor;
  /** Returns the device's time in epoch milliseconds. */
  getTime: () => number;
};
