import type { QuoteFilter } from "@ringnote/domains/competitors/operations";

/** Opens the quotes that match `changes` within the detail's scope. `filterLabel` names them. */
export type OpenQuotes = (changes: Partial<QuoteFilter>, filterLabel?: string) => void;
