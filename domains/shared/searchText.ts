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

/** Folds `text` and removes its spaces and hyphens, so that `Hub-Spot` equals `hubspot`. */
export const foldCompactText = (text: string): string => foldSearchText(text).replace(/[ -]/g, "");

/** Returns the `items` whose whole name is `searchText`, or all of them when there is none. */
export const preferExactMatches = <Item>(
  items: Item[],
  searchText: string,
  getName: (item: Item) => string,
): Item[] => {
  const exactMatches = items.filter(
    (item) => foldSearchText(getName(item)) === foldSearchText(searchText),
  );
  return exactMatches.length > 0 ? exactMatches : items;
};

/** Returns the digits of a typed number without its trunk prefix, or "" for any other `text`. */
export const getSearchDigits = (text: string): string =>
  /^[\d\s()+./-]+$/.test(text) ? text.replace(/\D/g, "").replace(/^0+/, "") : "";
