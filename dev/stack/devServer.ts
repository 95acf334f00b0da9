import { randomUUID } from "node:crypto";
import type { Logger, ServerContext } from "@ringnote/functions/core/context";
import { createDevContext, selectEmulators } from "../createDevContext";
import { startFakes, type Fakes } from "../fakes/startFakes";
import { DEV_PROJECT_ID, getFunctionsBaseUrl, type StackAddress } from "../network";

/** What seed steps, control panels and tests act on. */
export type DevServer = { context: ServerContext; fakes: Fakes };

type Options = { logger?: Logger; latencyMs?: number };

/** Starts the fakes that the Functions emulator at `address` calls, and connects to its database. */
export const startDevServer = async (
  address: StackAddress,
  { logger = console, latencyMs = 0 }: Options = {},
): Promise<DevServer & { stop: () => Promise<void> }> => {
  selectEmulators(address);
  const { fakes, getOrigin, stop } = await startFakes({ address, getTime: Date.now, latencyMs });
  const context = createDevContext({
    projectId: DEV_PROJECT_ID,
    getOrigin,
    functionsBaseUrl: getFunctionsBaseUrl(address),
    logger,
    getTime: Date.now,
    appName: randomUUID(),
  });
  return {
    context,
    fakes,
    stop: async () => void (await Promise.all([stop(), context.firestore.terminate()])),
  };
};
