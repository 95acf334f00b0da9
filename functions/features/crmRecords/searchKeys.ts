import { foldSearchText, getSearchDigits } from "@ringnote/domains/shared/searchText";
import { parsePhoneNumberFromString } from "libphonenumber-js/max";

/** As long as an E.164 number. A longer word is found by its start. */
const MAX_KEY_LENGTH = 15;
const MAX_WORD_COUNT = 24;
const MAX_QUERY_KEY_COUNT = 6;
const MIN_DIGIT_COUNT = 3;

/**
 * Every prefix of every word of a document. Firestore combines equality filters on map fields from
 * its single-field indexes, so a search for several words reads only the documents that it returns.
 */
export type SearchKeys = Record<string, true>;

export type SearchQuery = {
  /** Empty when the text has no letter or digit. */
  keys: string[];
  /** Tests the punctuation and the long words that `keys` leave out. */
  matchesTexts: (texts: (string | null)[]) => boolean;
};

/** `obrien` and `O'Brien` are one word. */
const foldText = (text: string): string => foldSearchText(text).replaceAll("'", "");

const splitIntoWords = (foldedText: string): string[] =>
  foldedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

const toKey = (word: string, length = MAX_KEY_LENGTH): string =>
  [...word].slice(0, length).join("");

const listPrefixes = (word: string, minLength: number): string[] =>
  Array.from({ length: Math.min(word.length, MAX_KEY_LENGTH) - minLength + 1 }, (_, index) =>
    toKey(word, minLength + index),
  );

/** People type a number with its country code, without it, or only its last digits. */
const listPhoneKeys = (phoneE164: string): string[] => {
  const nationalNumber = parsePhoneNumberFromString(phoneE164)?.nationalNumber ?? "";
  return [phoneE164.slice(1), nationalNumber, phoneE164.slice(-7), phoneE164.slice(-4)].flatMap(
    (digits) => listPrefixes(digits.replace(/^0+/, ""), MIN_DIGIT_COUNT),
  );
};

export const buildSearchKeys = (
  texts: (string | null)[],
  phonesE164: string[] = [],
): SearchKeys => {
  const text = texts.join(" ");
  const words = new Set([foldText(text), foldSearchText(text)].flatMap(splitIntoWords));
  const keys = [
    ...[...words].slice(0, MAX_WORD_COUNT).flatMap((word) => listPrefixes(word, 1)),
    ...phonesE164.flatMap(listPhoneKeys),
  ];
  return Object.fromEntries(keys.map((key) => [key, true]));
};

export const parseSearchQuery = (text: string): SearchQuery => {
  const digits = getSearchDigits(text);
  if (digits.length >= MIN_DIGIT_COUNT) {
    return { keys: [toKey(digits)], matchesTexts: () => true };
  }
  // A comma separates words, as in "Raman, Priya".
  const foldedText = foldText(text).replaceAll(",", " ");
  return {
    keys: [...new Set(splitIntoWords(foldedText).map((word) => toKey(word)))].slice(
      0,
      MAX_QUERY_KEY_COUNT,
    ),
    matchesTexts: (texts) => {
      const documentText = foldText(texts.join(" "));
      return foldedText.split(" ").every((part) => documentText.includes(part));
    },
  };
};
