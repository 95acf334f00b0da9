import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { DocumentTrigger, Feature } from "../../core/feature";
import { approveSuggestion, dismissSuggestion } from "./answerSuggestion";
import { retryAutomaticCreations } from "./createSuggestedRecord";
import { reconcileSuggestions } from "./reconcileSuggestions";

const interactionTrigger: DocumentTrigger<Interaction> = {
  functionName: "processInteraction",
  collection: "interactions",
  handle: reconcileSuggestions,
};

export const suggestionsFeature: Feature = {
  operations: [approveSuggestion, dismissSuggestion],
  triggers: [interactionTrigger],
  jobs: [{ name: "retryAutomaticCreations", run: retryAutomaticCreations }],
};
