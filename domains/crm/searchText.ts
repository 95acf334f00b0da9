/** Letters that Unicode decomposition does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: "ae",
  đ: "d",
  ı: "i",
  ł: "l",
  ø: "o",
  œ: "oe",
  ß: "ss",
  "’": "'",
};

/** Returns `text` in lower case and without accents. */
export const foldLetters = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036fæđıłøœß’]/g, (character) => LETTER_REPLACEMENTS[character] ?? "");

/** Like `foldLetters`, with single spaces between the words. */
export const foldSearchText = (text: string): string =>
  foldLetters(text).replace(/\s+/g, " ").trim();
