/** `\b` knows only ASCII letters. */
const WORD_START = String.raw`(?<![\p{L}\p{N}])`;
const WORD_END = String.raw`(?![\p{L}\p{N}])`;

/** A space outside a character class. */
const LITERAL_SPACE = / (?![^[]*(?<!\\)\])/g;

/** Returns a group that matches one of the `|`-separated alternatives in `sources`. */
export const matchAny = (...sources: string[]): string => `(?:${sources.join("|")})`;

/** Returns a source that matches from 0 to `wordCount` words, each with its trailing space. */
export const skipWords = (wordCount: number): string =>
  String.raw`(?:[\p{L}\p{N}'$€£%/-]+ ){0,${wordCount}}?`;

/** Compiles alternatives that match whole words in any letter case. A space matches any run. */
export const compilePhrases = (...sources: string[]): RegExp =>
  new RegExp(
    `${WORD_START}${matchAny(...sources).replace(LITERAL_SPACE, "(?: +)")}${WORD_END}`,
    "iu",
  );

/** Most texts have no match, and a test is far cheaper than a copy of the pattern. */
export const findMatches = (pattern: RegExp, text: string): RegExpExecArray[] =>
  pattern.test(text) ? [...text.matchAll(new RegExp(pattern, `${pattern.flags}g`))] : [];

/** Returns `text` with plain apostrophes and spaces. Every character keeps its index. */
export const normalizeCharacters = (text: string): string =>
  text.replace(/[’‘`´]/g, "'").replace(/\s/g, " ");
