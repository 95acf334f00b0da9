import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { inject } from "vitest";
import { test } from "../support/serverFixtures";
import { runFaults, type RunOptions } from "./runFaults";
import { assertResult, formatResult } from "./runResult";

declare module "vitest" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- declaration merging
  interface ProvidedContext {
    runOptions: RunOptions;
  }
}

const TIMEOUT_MS = 15 * MINUTE_MS;
const options = inject("runOptions");

test(`fault run with seed ${options.seed}`, { timeout: TIMEOUT_MS }, async ({ server }) => {
  const result = await runFaults(server, options);

  process.stdout.write(`\n${formatResult(result)}\n\n`);
  assertResult(result);
});
