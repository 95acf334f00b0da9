import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { include: ["{domains,functions,dev}/tests/**/*.test.ts"] },
});
