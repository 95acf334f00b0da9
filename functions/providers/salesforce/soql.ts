const SOQL_ESCAPES: Record<string, string> = {
  "\\": "\\\\",
  "'": "\\'",
  "\n": "\\n",
  "\r": "\\r",
  "\t": "\\t",
};

/** Returns `text` as a SOQL string literal, quotes included. */
export const quoteSoqlString = (text: string): string =>
  `'${text.replace(/[\\'\n\r\t]/g, (character) => SOQL_ESCAPES[character] ?? character)}'`;

/** Returns `values` as the operand of `IN`, parentheses included. `values` must not be empty. */
export const formatSoqlList = (values: readonly string[]): string =>
  `(${values.map(quoteSoqlString).join(",")})`;

/** Returns `instant` as a SOQL datetime literal, which is unquoted and has whole seconds. */
export const formatSoqlDateTime = (instant: number): string =>
  new Date(instant).toISOString().replace(/\.\d+Z$/, "Z");
