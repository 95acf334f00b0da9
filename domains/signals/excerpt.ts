import { MAX_EXCERPT_LENGTH } from "../alerts/alert";
import type { MessageSignal } from "./signal";

/** Quotes `sentence`, cut at word boundaries around the range from `start` to `end` if too long. */
export const quoteSentence = (
  sentence: string,
  start: number,
  end: number,
): Pick<MessageSignal, "excerpt" | "keyPhrase"> => {
  const keyPhrase = sentence.slice(start, end).slice(0, MAX_EXCERPT_LENGTH);
  if (sentence.length <= MAX_EXCERPT_LENGTH) return { excerpt: sentence, keyPhrase };

  const margin = Math.floor((MAX_EXCERPT_LENGTH - keyPhrase.length) / 2);
  const keyPhraseEnd = start + keyPhrase.length;
  const prefix = sentence.slice(Math.max(0, start - margin), start);
  const suffix = sentence.slice(keyPhraseEnd, keyPhraseEnd + margin);
  const wholePrefix = start > margin ? prefix.replace(/^\S*\s?/, "") : prefix;
  const wholeSuffix =
    keyPhraseEnd + margin < sentence.length ? suffix.replace(/\s?\S*$/, "") : suffix;
  return { excerpt: `${wholePrefix}${keyPhrase}${wholeSuffix}`, keyPhrase };
};
