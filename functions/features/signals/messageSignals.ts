import { createHash } from "node:crypto";
import { listSpellings, type TrackedCompetitor } from "@ringnote/domains/competitors/competitor";
import { detectSignals } from "@ringnote/domains/signals/detectSignals";
import type { Message, MessageSignal } from "@ringnote/domains/signals/signal";
import type { ModelResult } from "./analysis";

export const hashMessage = ({ direction, subject, body }: Message): string =>
  createHash("sha256")
    .update(JSON.stringify([direction, subject, body]))
    .digest("hex");

/**
 * Returns the signals of `message` for the current `competitors`. A message goes to the model
 * once, so the built-in analyzer finds the names that were tracked after that request.
 */
export const getMessageSignals = (
  message: Message,
  modelResult: ModelResult | undefined,
  competitors: TrackedCompetitor[],
): MessageSignal[] => {
  if (!modelResult) return detectSignals(message, competitors);

  const addedSpellings = competitors
    .flatMap(listSpellings)
    .filter((spelling) => !modelResult.trackedSpellings.includes(spelling))
    .map((name) => ({ name, aliases: [] }));
  if (addedSpellings.length === 0) return modelResult.signals;
  const addedSignals = detectSignals(message, addedSpellings).filter(
    ({ kind }) => kind === "competitor_mention",
  );
  return [...modelResult.signals, ...addedSignals];
};
