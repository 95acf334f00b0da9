import "@expo/metro-runtime";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { browserLocalPersistence, signInWithEmailAndPassword } from "firebase/auth";
import { createElement } from "react";
import { App } from "../../app/App";
import { createRuntime } from "../../app/runtime/createRuntime";
import { createEmulatorFirebase } from "../device/createEmulatorFirebase";
import { createFakeDevice } from "../device/createFakeDevice";
import { createFakeNetwork } from "../device/createFakeNetwork";
import { followDeviceCommands } from "../device/followDeviceCommands";
import { PORT_OFFSETS } from "../network";
import type { PreviewOptions } from "../previewApi";
import { openConsentPopup } from "./openConsentPopup";

const address = { host: location.hostname, portBase: Number(location.port) - PORT_OFFSETS.preview };

// The parameter is not named `platform`, which Metro answers with the manifest of a phone app.
const options: PreviewOptions = globalThis.previewOptions ?? {
  platform: new URLSearchParams(location.search).get("device") === "ios" ? "ios" : "android",
  // APNs accepts only 64 hexadecimal digits.
  pushToken: Date.now().toString(16).padEnd(64, "0"),
};

let clockOffsetMs = 0;
const getTime = (): number => Date.now() + clockOffsetMs;

const device = createFakeDevice({ ...options, getTime, openAuthSession: openConsentPopup });
const network = createFakeNetwork(options.isOnline);
const firebase = createEmulatorFirebase(address, browserLocalPersistence);
const runtime = createRuntime({
  ...device.adapters,
  storage: AsyncStorage,
  firebase,
  network: network.adapter,
  getTime,
});

globalThis.previewControls = {
  device,
  setOnline: network.setOnline,
  advanceTime: (durationMs) => void (clockOffsetMs += durationMs),
  signIn: async (email, password) =>
    void (await signInWithEmailAndPassword(firebase.auth, email, password)),
};

// Browser tests drive the device directly and run no control server.
if (!globalThis.previewOptions) followDeviceCommands(address, device, network);

registerRootComponent(() => createElement(App, { runtime }));
