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

const TIMEOUT_MS = 30 * MINUTE_MS;
const options = inject("runOptions");

const printProgress = (roundNumber: number) =>
  process.stdout.write(
    `Round ${roundNumber} of ${options.roundCount} ended at ${Math.round(process.uptime())} s\n`,
  );

test(`fault run with seed ${options.seed}`, { timeout: TIMEOUT_MS }, async ({ server }) => {
  const result = await runFaults(server, options, printProgress);

  process.stdout.write(`\n${formatResult(result)}\n\n`);
  assertResult(result);
});
