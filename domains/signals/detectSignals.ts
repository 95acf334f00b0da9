import { extractReplyText } from "../email/replyText";
import { findCompetitorMentions } from "./competitorMentions";
import { listOwnSentences } from "./ownSentences";
import { findSentiment } from "./sentiment";
import type { CompetitorNames, Message, MessageSignal } from "./signal";

/** `extractReplyText` rewrites line breaks, so a wrapped sentence can differ from its source. */
const keepExcerptInSource = (signal: MessageSignal, source: string): MessageSignal => {
  if (source.includes(signal.excerpt)) return signal;
  const [keyPhrase = ""] = signal.keyPhrase.split("\n");
  const excerpt = signal.excerpt.split("\n").find((line) => line.includes(keyPhrase)) ?? keyPhrase;
  return { ...signal, excerpt, keyPhrase };
};

/** The built-in analyzer. `message.body` is raw text, which may include quoted history. */
export const detectSignals = (
  message: Message,
  competitors: CompetitorNames[],
): MessageSignal[] => {
  const sentences = listOwnSentences({
    ...message,
    body: extractReplyText({ text: message.body }),
  });
  const source = `${message.subject ?? ""}\n${message.body}`;
  const mentions = findCompetitorMentions(sentences, competitors);
  // "Cancelling our Brightpath subscription" is about the competitor's contract.
  const sentiment = findSentiment(sentences, message.direction).filter(
    ({ keyPhrase }) => !mentions.some((mention) => keyPhrase.includes(`our ${mention.keyPhrase}`)),
  );
  return [...sentiment, ...mentions].map((signal) => keepExcerptInSource(signal, source));
};
