import { object, string, type InferType } from "yup";
import { dateSchema, idSchema } from "../shared/fields";
import type { Operation } from "../shared/operation";
import { reportScopeSchema, type ReportScope } from "./period";
import type { Report, ReportRow } from "./report";

export const MAX_REPORT_ROW_COUNT = 1000;

const REPORT_LISTS = [
  "activities",
  "responses",
  "opportunities",
  "untouchedLeads",
  "accounts",
  "waiting",
  "newLeads",
] as const;

const reportRowsQuerySchema = reportScopeSchema.shape({
  list: string().oneOf(REPORT_LISTS).required(),
  /** Narrows `activities` to some days of the period. */
  dates: object({ firstDate: dateSchema, lastDate: dateSchema }).optional().default(undefined),
  /** Narrows `activities` to one account. */
  accountId: idSchema.optional(),
  /** Narrows `opportunities` to one stage. */
  stage: string().max(255),
});
export type ReportRowsQuery = InferType<typeof reportRowsQuerySchema>;

export const getReportOperation: Operation<ReportScope, Report> = {
  name: "getReport",
  access: "member",
  inputSchema: reportScopeSchema,
};

/** `rows` holds the first `MAX_REPORT_ROW_COUNT` of `totalCount`. */
export const listReportRowsOperation: Operation<
  ReportRowsQuery,
  { rows: ReportRow[]; totalCount: number }
> = {
  name: "listReportRows",
  access: "member",
  inputSchema: reportRowsQuerySchema,
};
