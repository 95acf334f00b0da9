import type { SummaryInput } from "@ringnote/domains/capture/memberInput";
import { useState } from "react";
import { logError } from "../../adapters/logger";
import { useRuntime } from "./useRuntime";

export type SummaryDraft = {
  input: SummaryInput;
  isEdited: boolean;
  updateInput: (changes: Partial<SummaryInput>) => void;
  /** Shows `savedInput` again. Saving has already removed the stored draft. */
  resetInput: () => void;
};

/** Edits the summary of the interaction `id`, and stores each change so that it survives a restart. */
export const useSummaryDraft = (id: string, savedInput: SummaryInput): SummaryDraft => {
  const { activity } = useRuntime();
  const [draft, setDraft] = useState(() => activity.getDraft(id));
  const input = draft ?? savedInput;

  const updateInput = (changes: Partial<SummaryInput>): void => {
    const nextInput = { ...input, ...changes };
    setDraft(nextInput);
    activity.setDraft(id, nextInput).catch((error) => logError("Draft storage failed", error));
  };

  return { input, isEdited: draft !== null, updateInput, resetInput: () => setDraft(null) };
};
