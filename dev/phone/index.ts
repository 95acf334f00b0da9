import { isRunningInExpoGo, registerRootComponent } from "expo";
import Constants from "expo-constants";
import { getReactNativePersistence } from "firebase/auth";
import { createElement } from "react";
import type { Adapters } from "../../app/adapters/adapters";
import type { PermissionName, PermissionsAdapter } from "../../app/adapters/deviceAdapters";
import { createNativeAdapters } from "../../app/adapters/native/createNativeAdapters";
import { App } from "../../app/App";
import { createRuntime } from "../../app/runtime/createRuntime";
import { createEmulatorFirebase } from "../device/createEmulatorFirebase";
import { createFakeDevice } from "../device/createFakeDevice";
import { createFakeNetwork } from "../device/createFakeNetwork";
import { followDeviceCommands } from "../device/followDeviceCommands";
import { PORT_OFFSETS } from "../network";

// The emulators and the fakes run on the computer that serves this bundle.
const [host = "", metroPort] = (Constants.expoConfig?.hostUri ?? "").split(":");
const address = { host, portBase: Number(metroPort) - PORT_OFFSETS.metro };

const nativeAdapters = createNativeAdapters();

/** Expo Go lacks the call log, the SMS store and push, so the control page drives fakes. */
const createExpoGoAdapters = (): Partial<Adapters> => {
  const device = createFakeDevice({ platform: nativeAdapters.platform });
  const network = createFakeNetwork();
  followDeviceCommands(address, device, network);
  const selectPermissions = (name: PermissionName): PermissionsAdapter =>
    name === "notifications" ? nativeAdapters.permissions : device.adapters.permissions;

  return {
    network: network.adapter,
    phoneHistory: device.adapters.phoneHistory,
    notifications: { ...nativeAdapters.notifications, getPushToken: async () => null },
    permissions: {
      ...nativeAdapters.permissions,
      getStatus: (name) => selectPermissions(name).getStatus(name),
      request: (name) => selectPermissions(name).request(name),
    },
  };
};

const runtime = createRuntime({
  ...nativeAdapters,
  ...(isRunningInExpoGo() ? createExpoGoAdapters() : {}),
  firebase: createEmulatorFirebase(address, getReactNativePersistence(nativeAdapters.storage)),
});

registerRootComponent(() => createElement(App, { runtime }));
