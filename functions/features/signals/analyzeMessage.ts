import { detectSignals } from "@ringnote/domains/signals/detectSignals";
import { listOwnSentences } from "@ringnote/domains/signals/ownSentences";
import {
  MIN_CONFIDENCE,
  type CompetitorNames,
  type Message,
  type MessageSignal,
} from "@ringnote/domains/signals/signal";
import { verifySignals } from "@ringnote/domains/signals/verifySignals";
import type { LanguageModelSettings } from "../../core/settings";
import { requestSignals } from "../../providers/languageModel/requestSignals";

const analyzeWithModel = async (
  languageModel: LanguageModelSettings,
  message: Message,
  competitors: CompetitorNames[],
): Promise<MessageSignal[]> => {
  const text = listOwnSentences(message).join("\n\n");
  if (text === "") return [];
  const trackedCompetitors = competitors.map(({ name, aliases }) => ({ name, aliases }));
  const request = { direction: message.direction, text, trackedCompetitors };
  return verifySignals(await requestSignals(languageModel, request), request);
};

/** Returns the confident signals of `message`, whose body has no quoted history. */
export const analyzeMessage = async (
  languageModel: LanguageModelSettings | null,
  message: Message,
  competitors: CompetitorNames[],
): Promise<MessageSignal[]> => {
  const signals = languageModel
    ? await analyzeWithModel(languageModel, message, competitors)
    : detectSignals(message, competitors);
  return signals.filter(({ confidence }) => confidence >= MIN_CONFIDENCE);
};
