import {
  parseDigits,
  parsePhoneNumberFromString,
  type CountryCode,
  type PhoneNumber,
} from "libphonenumber-js/max";

/** The longest Salesforce text field. Longer input is not a phone field. */
const MAX_INPUT_LENGTH = 255;
const MAX_SHORT_CODE_DIGITS = 6;

/** Soft hyphens, zero-width characters and bidirectional marks. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;
/** `*67`, `*82`, `#31#` and `*31#` hide or show the caller ID. */
const CALLER_ID_PREFIX = /[*#]31#|\*(?:67|82)/g;
/** Digits with the punctuation that occurs inside one number. Letters, `,` and `;` end a run. */
const DIGIT_RUN = /\+?[\d ()[\]./-]*\d/g;
/** Each can occur inside a number (`030/123456`), and also before an extension or a second number. */
const AMBIGUOUS_SEPARATOR = / *[/([] *| +- +| +/g;
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

const normalizeCharacters = (text: string): string =>
  text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(DASHES, "-")
    .replace(ARABIC_INDIC_DIGITS, (digit) => parseDigits(digit))
    .replace(/%2B/gi, "+")
    .replace(CALLER_ID_PREFIX, "");

/** Removes dialing prefixes that libphonenumber no longer accepts or never did. */
const repairDigits = (digits: string, region: CountryCode): string => {
  const international = digits.replace(/^\+(?:00|011)/, "+");
  // Mexico abolished the mobile token 1 and the national prefixes 01, 044 and 045 in 2019.
  const withoutMobileToken = international.replace(/^(\+|00|011)521(\d{10})$/, "+52$2");
  return region === "MX"
    ? withoutMobileToken.replace(/^(?:01|04[45])(\d{10})$/, "$1")
    : withoutMobileToken;
};

/** A short code can parse as a valid national number that lacks only its trunk prefix. */
const isShortCode = (digits: string, phoneNumber: PhoneNumber): boolean =>
  digits.length <= MAX_SHORT_CODE_DIGITS && parseDigits(phoneNumber.formatNational()) !== digits;

const parseCandidate = (candidate: string, region: CountryCode): string | null => {
  const digits = repairDigits(candidate.replace(/[^\d+]/g, ""), region);
  const phoneNumber = parsePhoneNumberFromString(digits, region);
  return phoneNumber?.isValid() && !isShortCode(digits, phoneNumber) ? phoneNumber.number : null;
};

/** Parses the whole run, then its prefixes that end at a separator and leave a plausible suffix. */
const parseDigitRun = (digitRun: string, region: CountryCode): string | null => {
  const wholeNumber = parseCandidate(digitRun, region);
  if (wholeNumber) return wholeNumber;

  for (const separator of digitRun.matchAll(AMBIGUOUS_SEPARATOR)) {
    const suffix = digitRun.slice(separator.index);
    // After a plain space, only a second complete number proves that the first one ended.
    if (separator[0].trim() === "" && !parseCandidate(suffix, region)) continue;
    const firstNumber = parseCandidate(digitRun.slice(0, separator.index), region);
    if (firstNumber) return firstNumber;
  }
  return null;
};

/**
 * Returns the first complete phone number in `rawPhoneNumber` as E.164, or null when there is none.
 * `region` supplies the country of a number that has no international prefix.
 */
export const normalizePhoneNumber = (
  rawPhoneNumber: string,
  region: CountryCode,
): string | null => {
  if (rawPhoneNumber.length > MAX_INPUT_LENGTH) return null;

  for (const digitRun of normalizeCharacters(rawPhoneNumber).match(DIGIT_RUN) ?? []) {
    const e164 = parseDigitRun(digitRun, region);
    if (e164) return e164;
  }
  return null;
};
