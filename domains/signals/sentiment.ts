import { quoteSentence } from "./excerpt";
import { compilePhrases, findMatches, normalizeCharacters } from "./patterns";
import { SENTIMENT_RULES, type SentimentRule } from "./sentimentRules";
import type { MessageDirection, MessageSignal } from "./signal";

const RULE_CONFIDENCE = 0.85;
const CONTEXT_LENGTH = 200;

const CLAUSE_BOUNDARY = /[,;:(—–]| - | (?:but|so|because|however|and (?=we|i\b|they|our))/i;
const NEGATION = compilePhrases(
  "not|no|never|nobody|none|neither|nor|without|cannot|\\p{L}+n't|far from|nowhere near|rather than|instead of",
  "nicht|kein\\p{L}*|ne|pas|todavía no|nunca",
);
const NEGATION_IDIOM = /no (other )?(choice|option|alternative)|not only/gi;
const FOREIGN_NEGATION = compilePhrases("nicht(?! (\\p{L}+ )?verlängern)|kein\\p{L}*");
const UNCERTAINTY = compilePhrases(
  "if|whether|unless|once|until|before|assuming|provided|in case|as soon as|when|should we|suppose|wenn|falls|sobald|si",
  "might|may|maybe|perhaps|possibly|hop(e|ing|efully)|almost|nearly|eventually|someday|wish|was|were",
);
const OPEN_CONDITION = compilePhrases(
  "(if|in case|unless|once|assuming|provided|as long as|subject to|pending|only after)(?! (possible|that works|you send|you can send|it arrives|we (get|receive) it))",
);
const HYPOTHETICAL_CANCELLATION = compilePhrases("(if|in case|should) (we|i) (ever|were to)");
const PAST_OR_OTHER_PARTY = compilePhrases(
  "you('re|'d|'ll| are| were| would)?(?=( \\p{L}+)? $)|last year",
);
const THIRD_PARTY_SUBJECT = compilePhrases(
  "(either|each|any) party|(our|a|my) (own )?(customers?|clients?|subscribers?|members?|friend|neighbou?r)(?! success)(?!.* (we|i)[ '])",
);
const THIRD_PERSON = compilePhrases("they('re|'d|'ll|'ve)?(?= )");
const FIRST_PERSON = compilePhrases("(we|i)('re|'m|'d|'ll|'ve)?|told (them|him|her)|let's");
const REPORTING_VERB = compilePhrases("said|says|told me|confirmed|mentioned|warned");

const getClausePrefix = (prefix: string): string => prefix.split(CLAUSE_BOUNDARY).at(-1) ?? "";

/** In a rep's summary "we" is the seller. In a customer's message "you" and "they" are others. */
const isAboutCustomer = (clause: string, prefix: string, direction: MessageDirection): boolean =>
  direction === "reported"
    ? !FIRST_PERSON.test(clause) || REPORTING_VERB.test(prefix)
    : !THIRD_PERSON.test(clause) || FIRST_PERSON.test(prefix);

const isAsserted = (
  rule: SentimentRule,
  text: string,
  { index, 0: phrase }: RegExpExecArray,
  direction: MessageDirection,
): boolean => {
  const prefix = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
  const suffix = text.slice(index + phrase.length, index + phrase.length + CONTEXT_LENGTH);
  const clausePrefix = getClausePrefix(prefix);
  const isTermination = rule.kind === "termination_risk";

  // "If this is not fixed we will cancel": the negation belongs to the condition.
  const negationScope = clausePrefix.replace(
    /^.*\b(?:if|unless|without)\b.+(?=\b(?:we|i|they)\b)/i,
    "",
  );
  if (NEGATION.test(negationScope.replace(NEGATION_IDIOM, ""))) return false;
  if (FOREIGN_NEGATION.test(phrase)) return false;
  if (!isAboutCustomer(`${clausePrefix}${phrase}`, prefix, direction)) return false;
  if (direction === "inbound" && THIRD_PARTY_SUBJECT.test(`${clausePrefix}${phrase}`)) return false;
  if (isTermination) return !HYPOTHETICAL_CANCELLATION.test(prefix);

  if (UNCERTAINTY.test(clausePrefix) || OPEN_CONDITION.test(`${prefix} ${suffix}`)) return false;
  if (rule.isRequest) return true;
  const isQuestion = text.endsWith("?") && !/[,;—–]/.test(suffix);
  return !isQuestion && !PAST_OR_OTHER_PARTY.test(clausePrefix);
};

/** Returns at most one signal of each sentiment kind. Precision comes before recall. */
export const findSentiment = (
  sentences: string[],
  direction: MessageDirection,
): MessageSignal[] => {
  if (direction === "outbound") return [];
  const messageText = normalizeCharacters(sentences.join(" "));
  const rules = SENTIMENT_RULES.filter((rule) => !rule.isMessageExempt?.(messageText));
  const signals = new Map<string, MessageSignal>();
  for (const sentence of sentences) {
    const text = normalizeCharacters(sentence);
    for (const rule of rules) {
      if (signals.has(rule.kind) || rule.exception?.test(text)) continue;
      const match = findMatches(rule.pattern, text).find((candidate) =>
        isAsserted(rule, text, candidate, direction),
      );
      if (!match) continue;
      signals.set(rule.kind, {
        kind: rule.kind,
        confidence: RULE_CONFIDENCE,
        ...quoteSentence(sentence, match.index, match.index + match[0].length),
      });
    }
  }
  return [...signals.values()];
};
