import { getFunctionsBaseUrl, type StackAddress } from "../network";

const SCHEDULED_FUNCTION_NAMES = ["runTimeCriticalJobs", "runScheduledJobs"];

/** Runs each scheduled function once. The emulator never fires schedules itself. */
export const runSchedule = async (address: StackAddress): Promise<void> => {
  await Promise.all(
    SCHEDULED_FUNCTION_NAMES.map(async (name) => {
      const response = await fetch(`${getFunctionsBaseUrl(address)}/${name}-0`, { method: "POST" });
      if (!response.ok) throw new Error(`${name} answered with status ${response.status}`);
    }),
  );
};
