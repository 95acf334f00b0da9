import type { ServerContext } from "@ringnote/functions/core/context";
import { getOrigin, type StackAddress } from "../network";
import { createTriggerRunner } from "./createTriggerRunner";

const CONCURRENCY = 32;

const setEmulatorTriggers = async (
  address: StackAddress,
  action: "disable" | "enable",
): Promise<void> => {
  const url = `${getOrigin(address, "hub")}/functions/${action}BackgroundTriggers`;
  const response = await fetch(url, { method: "PUT" });
  if (!response.ok) throw new Error(`PUT ${url} answered with status ${response.status}`);
};

/**
 * Runs `work`, and delivers the triggers of its writes in this process, concurrently. The Functions
 * emulator would deliver them one at a time. The database must be empty before.
 */
export const runWithLocalTriggers = async <Value>(
  address: StackAddress,
  context: ServerContext,
  work: () => Promise<Value>,
): Promise<Value> => {
  await setEmulatorTriggers(address, "disable");
  const value = await work();
  await createTriggerRunner(context, CONCURRENCY).runTriggers();
  await setEmulatorTriggers(address, "enable");
  return value;
};
