import type { CompetitorDetail, Quote } from "@ringnote/domains/competitors/competitorReport";
import { toCsv } from "@ringnote/domains/shared/csv";
import { getLocalDate } from "@ringnote/domains/shared/localTime";
import type { SharedFile } from "../../../adapters/deviceAdapters";
import { t } from "../../../i18n";

const COLUMNS = [
  "date",
  "competitor",
  "side",
  "source",
  "account",
  "contact",
  "opportunity",
  "member",
  "quote",
] as const;

/** Returns a CSV file with one row for each of `quotes`. */
export const buildQuoteFile = (
  { name, range }: CompetitorDetail,
  quotes: Quote[],
  timezone: string,
): SharedFile => ({
  name: `${name.replace(/[^\p{L}\p{N}]+/gu, "-")}-${range.firstDate}-${range.lastDate}.csv`,
  mimeType: "text/csv",
  content: toCsv([
    COLUMNS.map((column) => t(`competitors.csv.${column}`)),
    ...quotes.map((quote) => [
      getLocalDate(quote.startedAt, timezone),
      name,
      t(`competitors.csv.sides.${quote.side}`),
      t(`competitors.csv.sources.${quote.interactionKind}`),
      quote.company,
      quote.recordName,
      quote.opportunityName,
      quote.memberName,
      quote.excerpt,
    ]),
  ]),
});
