import { openAuthSessionAsync } from "expo-web-browser";
import { openAuthSession } from "../../adapters/native/openAuthSession";

jest.mock("expo-web-browser", () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: "cancel" })),
}));
jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: { executionEnvironment: "bare", expoConfig: { scheme: "ringnote" } },
}));

test("a build waits for the redirect that the server sends", async () => {
  await openAuthSession("https://login.example/authorize");

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    "https://login.example/authorize",
    "ringnote://oauth",
  );
});
