import { MAX_COMPETITOR_NAME_LENGTH, findCompetitor, isNamedIn } from "../competitors/competitor";
import { foldSearchText } from "../shared/searchText";
import { quoteSentence } from "./excerpt";
import type { CompetitorNames, MessageDirection, MessageSignal } from "./signal";

type Source = { direction: MessageDirection; text: string; trackedCompetitors: CompetitorNames[] };

const verifySignal = (signal: MessageSignal, source: Source): MessageSignal | null => {
  const { kind, confidence, excerpt, keyPhrase } = signal;
  if (excerpt.trim() === "" || !source.text.includes(excerpt)) return null;
  const keyPhraseIndex = excerpt.indexOf(keyPhrase);
  const quote =
    keyPhraseIndex === -1
      ? quoteSentence(excerpt, 0, 0)
      : quoteSentence(excerpt, keyPhraseIndex, keyPhraseIndex + keyPhrase.length);
  if (kind !== "competitor_mention") {
    return source.direction === "outbound" ? null : { kind, confidence, ...quote };
  }

  const name = signal.competitor?.trim() ?? "";
  if (foldSearchText(name) === "" || name.length > MAX_COMPETITOR_NAME_LENGTH) return null;
  const competitor = findCompetitor(source.trackedCompetitors, name) ?? { name, aliases: [] };
  return isNamedIn(excerpt, competitor)
    ? { kind, confidence, ...quote, competitor: competitor.name }
    : null;
};

/** Keeps the model's `signals` that `source` supports: one for each kind and competitor. */
export const verifySignals = (signals: MessageSignal[], source: Source): MessageSignal[] => {
  const verified = signals
    .flatMap((signal) => verifySignal(signal, source) ?? [])
    .sort((first, second) => first.confidence - second.confidence)
    .map(
      (signal) => [`${signal.kind}:${foldSearchText(signal.competitor ?? "")}`, signal] as const,
    );
  return [...new Map(verified).values()];
};
