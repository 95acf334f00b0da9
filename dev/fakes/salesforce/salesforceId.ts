const SUFFIX_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ012345";

/** Appends the three characters that encode which of the 15 characters are upper case. */
export const toLongId = (id: string): string => {
  if (id.length !== 15) return id;
  const suffix = [0, 5, 10].map((start) => {
    const flags = [...id.slice(start, start + 5)].reduce(
      (sum, character, index) => sum + (/[A-Z]/.test(character) ? 1 << index : 0),
      0,
    );
    return SUFFIX_ALPHABET[flags];
  });
  return id + suffix.join("");
};

export const isSalesforceId = (value: string): boolean =>
  /^[a-zA-Z\d]{15}([a-zA-Z\d]{3})?$/.test(value);

export const createSalesforceId = (keyPrefix: string, orgNumber: number, serial: number): string =>
  toLongId(`${keyPrefix}${String(orgNumber).padStart(4, "0")}${String(serial).padStart(8, "0")}`);
