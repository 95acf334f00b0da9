import { render, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { AppRegistry, PermissionsAndroid } from "react-native";

jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: {
    executionEnvironment: "bare",
    expoConfig: jest
      .requireActual("../app.config")
      .createAppConfig(
        { FIREBASE_API_KEY: "key", FIREBASE_PROJECT_ID: "demo-ringnote" },
        "./assets",
      ),
  },
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
// Offline, so that the app sends no request.
jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: (listener: (state: object) => void) => listener({ isConnected: false }),
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-notifications", () => jest.requireActual("./mockNotifications"));
jest.mock("expo-background-task", () => ({ registerTaskAsync: async () => undefined }));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

test("the production entry opens the sign-in screen", async () => {
  // The app's timers would keep Jest running.
  jest.useFakeTimers();
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);
  jest.requireActual("../index");
  const [, getRootComponent] = registerComponent.mock.lastCall!;

  render(createElement(getRootComponent()));

  expect(await screen.findByText("Welcome to Ringnote", {}, { timeout: 15_000 })).toBeTruthy();
}, 300_000);
