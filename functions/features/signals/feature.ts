import { isDeepStrictEqual } from "node:util";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getActivityKey } from "@ringnote/domains/interactions/interactionId";
import { getInteractionMessage } from "@ringnote/domains/signals/interactionMessage";
import { getAnalyzerOperation } from "@ringnote/domains/signals/operations";
import pLimit from "p-limit";
import type { ServerContext } from "../../core/context";
import type { DocumentTrigger, Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { processAnalysis, requestAnalysis } from "./processAnalysis";

const MAX_RETRIES_PER_RUN = 100;
const RETRY_CONCURRENCY = 10;

/** Returns all that mentions and alerts take from `interaction`, or null when it yields none. */
const selectAnalyzedFields = (interaction: Interaction | null): unknown[] | null => {
  const message = interaction && getInteractionMessage(interaction);
  return (
    message && [
      message,
      interaction.startedAt,
      interaction.matchedRecordId,
      interaction.matchedRecordName,
      interaction.matchedCompany,
      interaction.accountId,
      interaction.opportunityId,
    ]
  );
};

export const analyzeInteractionTrigger: DocumentTrigger<Interaction> = {
  functionName: "processInteraction",
  collection: "interactions",
  handle: async (context, { workspaceId, before, after }) => {
    const interaction = after ?? before;
    if (!interaction) return;
    if (isDeepStrictEqual(selectAnalyzedFields(before), selectAnalyzedFields(after))) return;
    await requestAnalysis(context, workspaceId, getActivityKey(interaction), {
      canRaiseAlerts: true,
    });
  },
};

const retryAnalyses = async (context: ServerContext): Promise<void> => {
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

export const signalsFeature: Feature = {
  triggers: [analyzeInteractionTrigger],
  jobs: [{ name: "retryAnalyses", run: retryAnalyses }],
  operations: [
    implementOperation(getAnalyzerOperation, async ({ settings }) => ({
      modelName: settings.languageModel?.model ?? null,
    })),
  ],
};
