import { defineConfig } from "@playwright/test";
import { getOrigin } from "./dev/network";
import { findChromium } from "./dev/stack/prerequisites";
import { TEST_ADDRESS } from "./dev/stack/stackAddress";

export default defineConfig({
  globalSetup: "./tests/support/browserSetup.ts",
  // The fakes run in the worker, on the ports that the Functions emulator calls.
  workers: 1,
  // A listener on the Firestore emulator can miss a write. The report lists a retried test as flaky.
  retries: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: getOrigin(TEST_ADDRESS, "preview"),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
  projects: [
    { name: "browser", testDir: "tests/browser" },
    {
      name: "screenshots",
      testDir: "tests/screenshots",
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
