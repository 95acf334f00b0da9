import { getAnalyzerOperation } from "@ringnote/domains/signals/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { analyzeInteractionTrigger } from "./analyzeInteraction";
import { retryAnalyses } from "./retryAnalyses";

export const signalsFeature: Feature = {
  triggers: [analyzeInteractionTrigger],
  jobs: [{ name: "retryAnalyses", run: retryAnalyses }],
  operations: [
    implementOperation(getAnalyzerOperation, async ({ settings }) => ({
      modelName: settings.languageModel?.model ?? null,
    })),
  ],
};
