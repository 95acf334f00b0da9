import { createHash } from "node:crypto";
import {
  findCompetitor,
  isNamedIn,
  listSpellings,
  type TrackedCompetitor,
} from "@ringnote/domains/competitors/competitor";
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
  const { signals, trackedSpellings } = modelResult;

  // The model reports an alias under the competitor's name, and the alias can be removed since.
  const text = `${message.subject ?? ""} ${message.body}`;
  const modelSignals = signals.filter(({ competitor: name }) => {
    if (name === undefined) return true;
    return isNamedIn(text, findCompetitor(competitors, name) ?? { name, aliases: [] });
  });

  // It also reports only one spelling of a competitor, so the loss of that one can uncover another.
  const hasLostMention =
    modelSignals.length < signals.length ||
    signals.some(
      ({ competitor: name = "" }) =>
        trackedSpellings.includes(name) && !findCompetitor(competitors, name),
    );
  const searchedSpellings = competitors
    .flatMap(listSpellings)
    .filter((spelling) => hasLostMention || !trackedSpellings.includes(spelling))
    .map((name) => ({ name, aliases: [] }));
  if (searchedSpellings.length === 0) return modelSignals;
  const addedSignals = detectSignals(message, searchedSpellings).filter(
    ({ kind }) => kind === "competitor_mention",
  );
  return [...modelSignals, ...addedSignals];
};
