import type { Quote } from "@ringnote/domains/competitors/competitorReport";
import type { CsvRow } from "@ringnote/domains/shared/csv";
import { getLocalDate } from "@ringnote/domains/shared/localTime";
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

export const toQuoteTable = (quotes: Quote[], timezone: string): CsvRow[] => [
  COLUMNS.map((column) => t(`competitors.csv.${column}`)),
  ...quotes.map((quote) => [
    getLocalDate(quote.startedAt, timezone),
    quote.competitorName,
    t(`competitors.csv.sides.${quote.side}`),
    t(`competitors.csv.sources.${quote.interactionKind}`),
    quote.company,
    quote.recordName,
    quote.opportunityName,
    quote.memberName,
    quote.excerpt,
  ]),
];
