import { parseArgs } from "node:util";
import { startVitest } from "vitest/node";
import type { RunOptions } from "./runFaults";

const { values } = parseArgs({
  options: {
    seed: { type: "string", default: "1" },
    rounds: { type: "string", default: "20" },
    "without-unique-id": { type: "boolean", default: false },
  },
});

const parseInteger = (name: "seed" | "rounds"): number => {
  if (/^\d{1,9}$/.test(values[name])) return Number(values[name]);
  throw new Error(`--${name} must be a non-negative integer, received "${values[name]}"`);
};

const runOptions: RunOptions = {
  seed: parseInteger("seed"),
  memberCount: 10,
  roundCount: parseInteger("rounds"),
  includesClientTimeout: true,
  enforcesUniqueExternalId: !values["without-unique-id"],
};

await startVitest("test", [], {
  config: false,
  watch: false,
  include: ["tests/faults/fullRun.ts"],
  globalSetup: "tests/support/vitestSetup.ts",
  hookTimeout: 120_000,
  provide: { runOptions },
});
