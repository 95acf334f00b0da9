import type { ServerContext } from "./context";
import { describeError } from "./describeError";
import type { ScheduledJob } from "./feature";

/** Runs `jobs` concurrently. A job that throws is logged and does not affect the others. */
export const runJobs = async (context: ServerContext, jobs: ScheduledJob[]): Promise<void> => {
  await Promise.all(
    jobs.map(({ name, run }) =>
      run(context).catch((error: unknown) =>
        context.logger.error("Job failed", { job: name, ...describeError(error) }),
      ),
    ),
  );
};
