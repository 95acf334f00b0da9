import { isDeepStrictEqual } from "node:util";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getActivityKey } from "@ringnote/domains/interactions/interactionId";
import { getInteractionMessage } from "@ringnote/domains/signals/interactionMessage";
import type { DocumentTrigger } from "../../core/feature";
import { requestAnalysis } from "./processAnalysis";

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
