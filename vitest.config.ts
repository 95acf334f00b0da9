import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    maxWorkers: 2,
    silent: "passed-only",
    // Tests share no state, so a worker loads the server's modules once.
    isolate: false,
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["{domains,functions,dev}/tests/**/*.test.ts", "tests/release/*.test.ts"],
          exclude: ["tests/release/appBundles.test.ts"],
          // The first analysis compiles the signal patterns, which takes seconds on a busy machine.
          testTimeout: 30_000,
        },
      },
      { extends: true, test: { name: "bundles", include: ["tests/release/appBundles.test.ts"] } },
      {
        extends: true,
        test: {
          name: "emulator",
          include: ["tests/**/*.test.ts"],
          exclude: ["tests/release/**", "**/node_modules/**"],
          setupFiles: "tests/support/indexes/checkServerQueries.ts",
          globalSetup: "tests/support/vitestSetup.ts",
          // The Firestore emulator now and then corrupts a listener's stream, after which the SDK
          // backs off for a minute. Only that timeout is retried, never a failed assertion.
          retry: { count: 1, condition: /Timed out in waitUntil/ },
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
