import { getFunctionsBaseUrl, type StackAddress } from "../network";

/** Runs the scheduled function once. The emulator never fires schedules itself. */
export const runSchedule = async (address: StackAddress): Promise<void> => {
  const response = await fetch(`${getFunctionsBaseUrl(address)}/runScheduledJobs-0`, {
    method: "POST",
  });
  if (!response.ok) throw new Error(`runScheduledJobs answered with status ${response.status}`);
};
