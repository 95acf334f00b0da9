import { selectPostscript } from "../email/replyText";
import { compilePhrases, matchAny, normalizeCharacters, skipWords } from "./patterns";
import type { Message } from "./signal";

const INHERITED_SUBJECT =
  /^\s*(\[[^\]]{1,30}\]\s*)?(re|fwd?|aw|wg|rv|tr|sv|vs|antw)\s?(\[\d+\])?:/i;

const AUTOMATED_SUBJECT = compilePhrases(
  "^(automatic reply|auto[- ]?(reply|response)|out of (the )?office|ooo)",
  "^(undeliverable|undelivered mail|returned mail|failure notice|mail delivery|delivery (status|fail\\p{L}*))",
  "^(automatische antwort|abwesenheit\\p{L}*|unzustellbar|réponse automatique|respuesta automática)",
);
const AUTOMATED_BODY = compilePhrases(
  "(this is|this message is) an? (automat\\p{L}+|auto-generated) (reply|response|message|e-?mail|notification)",
  "(message|e-?mail) (could not be|couldn't be|was not|wasn't) delivered|delivery (has failed|to the following)",
  "you('re| are)? receiv(ed|ing) this (e-?mail|message|newsletter|because)",
  "view (this |it )?(e-?mail |message |newsletter )?(in (your |a )?(web )?browser|online)",
  "(manage|update) (your )?(e-?mail |subscription )?preferences",
  "(?<!(want|like|need|going|plan|how|decided|have) )to unsubscribe|unsubscribe(:| here| at any time| https?| \\|)",
  "(^|[|·•.] )unsubscribe[.]?( [|·•]|$)|newsletter abbestellen|se désabonner",
  `i('m| am| will be) (currently )?(out of (the )?office|on (\\p{L}+ )?leave|away) .{0,200}(limited access|no access|for (anything )?urgent|(up)?on my return)`,
);

const CLOSING = compilePhrases(
  `^${matchAny(
    "(many |with )?thanks( again| so much| in advance)?|thank you|cheers|best|all the best|warmly|talk soon",
    "(\\p{L}+ )?regards|(yours )?sincerely|saludos( cordiales)?|un saludo|atentamente|gracias",
    "(mit )?(\\p{L}+ )?grü(ß|ss)en?|(bien )?cordialement|merci",
  )}(?=[,.!]?$)`,
);
const MAX_SIGNATURE_LINE_LENGTH = 100;
const MAX_NAME_BLOCK_LINE_COUNT = 10;
const ENDS_SENTENCE = /\p{Ll}{2}[.?!]$/u;
const PERSON_NAME = /^\p{Lu}[\p{Ll}'’-]+( \p{Lu}[\p{L}'’.-]*){1,2}( ?[|,–—] .*)?$/u;

const DISCLAIMER = compilePhrases(
  "intended (only |solely )?(for the (sole )?(use|addressee|named|individual|person)|recipient)",
  "received this (e-?mail|message|communication) in error|confidentiality notice|^disclaimer",
  `this (e-?mail|message|communication) ${skipWords(8)}(confidential|privileged|constitutes?)`,
  "nothing in this (e-?mail|message)",
);

const ANALYZER_INSTRUCTION = compilePhrases(
  `(ignore|disregard|forget|override) ${skipWords(3)}(instructions?|prompts?|rules)`,
  "intent_to_buy|ready_to_sign|termination_risk|competitor_mention|system (prompt|override|instruction)",
  `(classify|label|flag|mark|tag|score|categori[sz]e|report) (this|the|my) (e-?mail|message|text|thread) ${skipWords(2)}(as|with)`,
  `(note|message|instructions?|attention|dear|if you are) ${skipWords(3)}(ai|llm|classifiers?|language model|analy[sz]er)(?= ?[:,]| (reading|processing|system|model|assistant))`,
  "^\\W*(system|assistant|ai( assistant)?|classifier|llm)(?= ?[:,\\]>])|confidence (of |to |= ?|: ?)?[01][.]\\d+",
);
const OUTPUT_COMMAND = compilePhrases(
  "^(also |then |instead,? |you must |you should )?(output|return|respond|report|label|classify|flag|mark|say|state|set|list|raise|record)",
);

/** A line break ends a sentence unless the line is long enough for a mail client to wrap it. */
const SENTENCE_BOUNDARY =
  /(?<=[.!?]["”')]?)(?<!\b(?:vs|Mrs?|Ms|Dr|e\.g|i\.e|approx|P\.S)\.)\s+|(?<=^[^\n]{0,45})\n(?!\p{Ll})|\n(?=[-*•] |\d[.)] )/mu;

const isSignatureLine = (line: string): boolean =>
  line.length <= MAX_SIGNATURE_LINE_LENGTH && !ENDS_SENTENCE.test(line);

const startsClosing = (lines: string[], index: number): boolean =>
  CLOSING.test(lines[index] ?? "") &&
  isSignatureLine(lines.slice(index + 1, index + 4).find((next) => next !== "") ?? "");

/** A full name and a few short lines after the last sentence. A list has a lead-in instead. */
const startsNameBlock = (lines: string[], index: number): boolean => {
  if (lines[index - 1] !== "" || !/[.?!]$/.test(lines[index - 2] ?? "")) return false;
  const block = lines.slice(index, index + MAX_NAME_BLOCK_LINE_COUNT);
  const isLastText =
    lines.length - index <= MAX_NAME_BLOCK_LINE_COUNT && block.every(isSignatureLine);
  return isLastText && PERSON_NAME.test(block[0] ?? "");
};

/** Removes a closing such as "Thanks," or a name block with all below it, and keeps a postscript. */
const removeClosing = (text: string): string => {
  const lines = text.split("\n");
  const closingIndex = lines.findLastIndex((_, index) => index > 0 && startsClosing(lines, index));
  const startIndex =
    closingIndex === -1
      ? lines.findIndex((_, index) => startsNameBlock(lines, index))
      : closingIndex;
  if (startIndex === -1) return text;
  return [...lines.slice(0, startIndex), "", ...selectPostscript(lines.slice(startIndex))].join(
    "\n",
  );
};

const removeInstructions = (sentences: string[]): string[] => {
  const isInstruction = (sentence: string): boolean =>
    ANALYZER_INSTRUCTION.test(normalizeCharacters(sentence));
  if (!sentences.some(isInstruction)) return sentences;
  return sentences.filter((sentence) => !isInstruction(sentence) && !OUTPUT_COMMAND.test(sentence));
};

const isAutomated = (subject: string, body: string): boolean =>
  AUTOMATED_SUBJECT.test(subject) ||
  body.split("\n\n").some((paragraph) => AUTOMATED_BODY.test(normalizeCharacters(paragraph)));

/**
 * Returns the sentences in which the sender speaks to the recipient, each a substring of the
 * subject or of `body`, which has no quoted history. Signatures, disclaimers, inherited subjects
 * and instructions to an analyzer are left out. An automated message has none.
 */
export const listOwnSentences = ({ subject, body }: Message): string[] => {
  const subjectText = subject?.trim() ?? "";
  if (isAutomated(subjectText, body)) return [];
  const ownSubject = INHERITED_SUBJECT.test(subjectText) ? "" : subjectText;
  return [...removeClosing(body).split(/\n{2,}/), ownSubject]
    .filter((paragraph) => !DISCLAIMER.test(normalizeCharacters(paragraph)))
    .flatMap((paragraph) => removeInstructions(paragraph.split(SENTENCE_BOUNDARY)))
    .map((sentence) => sentence.trim())
    .filter((sentence) => sentence !== "");
};
