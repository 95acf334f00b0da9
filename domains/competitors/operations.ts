import { boolean, number, object, string } from "yup";
import { reportScopeSchema, type ReportScope } from "../reports/period";
import type { DateRange } from "../shared/dateRange";
import { dateSchema, idSchema } from "../shared/fields";
import type { NoInput, Operation } from "../shared/operation";
import type { CompetitorNames } from "../signals/signal";
import { competitorNamesSchema } from "./competitor";
import type { CompetitorDetail, CompetitorReport, Quote, RankedItem } from "./competitorReport";
import type { MentionSide } from "./mention";

export const MAX_QUOTE_COUNT = 5000;

export type CompetitorScope = ReportScope & { competitorId: string };

export type QuoteFilter = CompetitorScope & {
  /** Null selects both sides. */
  side: MentionSide | null;
  /** The `id` of one of the detail's `accounts`. */
  accountKey?: string;
  /** Some days of the period. */
  dates?: DateRange;
};

export type QuoteQuery = QuoteFilter & { limit: number };

const competitorScopeSchema = reportScopeSchema.shape({ competitorId: idSchema });

export const getCompetitorReportOperation: Operation<ReportScope, CompetitorReport> = {
  name: "getCompetitorReport",
  access: "member",
  inputSchema: reportScopeSchema,
};

export const getCompetitorDetailOperation: Operation<CompetitorScope, CompetitorDetail> = {
  name: "getCompetitorDetail",
  access: "member",
  inputSchema: competitorScopeSchema,
};

/** Returns the newest quotes, one for each counted mention. */
export const listQuotesOperation: Operation<QuoteQuery, { quotes: Quote[]; totalCount: number }> = {
  name: "listQuotes",
  access: "member",
  inputSchema: competitorScopeSchema.shape({
    side: string()
      .oneOf(["customer", "team"] as const)
      .nullable()
      .defined(),
    accountKey: string().max(255),
    dates: object({ firstDate: dateSchema, lastDate: dateSchema }).optional().default(undefined),
    limit: number().integer().min(1).max(MAX_QUOTE_COUNT).required(),
  }),
};

export const markMentionOperation: Operation<{ mentionId: string; isWrong: boolean }, null> = {
  name: "markMention",
  access: "member",
  inputSchema: object({ mentionId: idSchema, isWrong: boolean().required() }),
};

/** Returns the names that the language model found in the last 90 days and nobody tracks. */
export const listUntrackedNamesOperation: Operation<NoInput, RankedItem[], "admin"> = {
  name: "listUntrackedNames",
  access: "admin",
  inputSchema: object({}),
};

/** A null `id` adds a competitor. */
export const saveCompetitorOperation: Operation<
  CompetitorNames & { id: string | null },
  null,
  "admin"
> = {
  name: "saveCompetitor",
  access: "admin",
  inputSchema: competitorNamesSchema.shape({ id: idSchema.nullable().defined() }),
};

/** The name and aliases of the source become aliases of the target. */
export const mergeCompetitorsOperation: Operation<
  { sourceId: string; targetId: string },
  null,
  "admin"
> = {
  name: "mergeCompetitors",
  access: "admin",
  inputSchema: object({ sourceId: idSchema, targetId: idSchema }),
};

export const removeCompetitorOperation: Operation<{ id: string }, null, "admin"> = {
  name: "removeCompetitor",
  access: "admin",
  inputSchema: object({ id: idSchema }),
};
