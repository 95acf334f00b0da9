import { registerRootComponent } from "expo";
import { getReactNativePersistence } from "firebase/auth";
import { createElement } from "react";
import { createFirebaseServices } from "./adapters/firebase";
import { getBuildSettings } from "./adapters/native/buildSettings";
import { createNativeAdapters } from "./adapters/native/createNativeAdapters";
import { App } from "./App";
import { createRuntime } from "./runtime/createRuntime";

// The runtime starts with the module, because a background task loads it without any screen.
const adapters = createNativeAdapters();
const persistence = getReactNativePersistence(adapters.storage);
const firebase = createFirebaseServices(getBuildSettings().firebase, persistence);
const runtime = createRuntime({ ...adapters, firebase });

registerRootComponent(() => createElement(App, { runtime }));
