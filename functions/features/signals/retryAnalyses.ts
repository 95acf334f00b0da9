import pLimit from "p-limit";
import type { ServerContext } from "../../core/context";
import { processAnalysis } from "./processAnalysis";

const MAX_RETRIES_PER_RUN = 100;
const RETRY_CONCURRENCY = 10;

export const retryAnalyses = async (context: ServerContext): Promise<void> => {
  const { docs } = await context.firestore
    .collectionGroup("analyses")
    .where("nextAttemptAt", "<=", context.getTime())
    .select()
    .limit(MAX_RETRIES_PER_RUN)
    .get();
  const limit = pLimit(RETRY_CONCURRENCY);
  await Promise.all(
    docs.map(
      ({ ref }) =>
        ref.parent.parent && limit(processAnalysis, context, ref.parent.parent.id, ref.id),
    ),
  );
};
