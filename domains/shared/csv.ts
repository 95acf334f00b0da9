import Papa from "papaparse";

export type CsvRow = (string | number | null)[];

/** A spreadsheet runs a cell that starts with one of these as a formula. */
const FORMULA_START = /^[=+\-@\t\r]/;

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = "\uFEFF";

/** Returns CSV in which every text cell stays text in a spreadsheet. */
export const toCsv = (rows: CsvRow[]): string =>
  BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_START });
