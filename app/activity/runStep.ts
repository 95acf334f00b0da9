import { logError } from "../adapters/logger";

/** Logs a failure of `step` and never rejects. Its work stays stored, so the next pass repeats it. */
export const runStep = async (stepName: string, step: () => Promise<unknown>): Promise<void> => {
  try {
    await step();
  } catch (error) {
    logError(`${stepName} failed`, error);
  }
};
