import { matchAny, skipWords } from "./patterns";

/** The pattern sources that the sentiment rules are composed of. */
export const AGREEMENT = matchAny(
  "contracts?|agreements?|order( form)?|msa|sow|paperwork|papers|docusign|renewal|deal|proposal|quote|terms",
);
export const SERVICE = matchAny(
  "contracts?|agreements?|subscriptions?|accounts?|services?|licen[cs]es?|plan|renewal|membership",
  "partnership|relationship|engagement|msa|auto[- ]?renew(al)?|workspace|billing|use of your \\p{L}+",
);
export const PRODUCT = matchAny(
  "seats?|licen[cs]es?|users?|subscriptions?|plan|tier|package|edition|add-on|module|units",
  "enterprise|premium|pro|platform|product|solution|software",
);

/** A stated decision or plan, up to its verb. A contraction is attached to its subject. */
export const DECIDES = `${matchAny(
  "would (like|love) to|wants? to|plan(s|ning)? (to|on)|intends? to|(going|ready|prepared|looking|happy|keen) to",
  "(decided|agreed|chosen|voted|approved|cleared) to|(decision|intention|plan|budget) (is )?to",
  `(approval|go-ahead|green light|sign-off) (from ${skipWords(3)})?to`,
  "will( be)?|needs? to|(we|i|they|he|she)'ll( be)?|(we|i|they|he|she)'d (like|love) to|let's",
)} (\\p{L}+ly |now |also |go ahead and |move forward and )?`;

/** A decision, a necessity or a possibility, up to its verb. */
export const CONSIDERS = matchAny(
  DECIDES,
  "(have|forced|choice but|how) to |may |might |consider\\p{L}* |thinking (about|of) |close to ",
);

/** Follows a verb without an object: the clause ends, or a time or a condition comes next. */
export const NO_OBJECT = matchAny(
  "( )?([^\\p{L}\\p{N}' -]|$)| - ",
  ` ${matchAny(
    "if|unless|when|whenever|once|before|after|by|as (soon|early) as|and|so|because|though|with you|from you",
    "today|tonight|tomorrow|now|soon|shortly|immediately|asap|right away|straight away|first thing|electronically",
    "(this|next) (morning|afternoon|evening|week|month|quarter|year)|(on )?\\p{L}+day|on the \\d+\\p{L}*|within",
    "in (q\\d|the (morning|next|new)|january|february|march|april|may|june|july|august|\\p{L}+ber)",
    "at (the end|renewal)|effective|altogether|entirely|as is",
  )}(?![\\p{L}])`,
);

/** Asserts that the verb before it has no object, a pronoun, or an object with one of `nouns`. */
export const takesObject = (nouns: string): string =>
  `(?=${NO_OBJECT}| (it|this|that)${NO_OBJECT}| (?!in |up |on |off |out |for |into )${skipWords(4)}${nouns}(?![\\p{L}]))`;

/** The words between a verb and its noun. A preposition would start another noun phrase. */
export const MODIFIERS = `(?:(?!for |on |about (?!\\d)|at |of |with |regarding )[\\p{L}\\p{N}'-]+ ){0,5}?`;
