import type { Member } from "@ringnote/domains/accounts/member";
import { selectNeglectedNewLeads, selectUntouchedLeads } from "@ringnote/domains/reports/leads";
import { MAX_REPORT_ROW_COUNT, type ReportRowsQuery } from "@ringnote/domains/reports/operations";
import type { ReportRow } from "@ringnote/domains/reports/report";
import {
  listAccountRows,
  listActivityRows,
  listLeadRows,
  listOpportunityRows,
  listResponseRows,
  listWaitingRows,
} from "@ringnote/domains/reports/reportRows";
import type { ServerContext } from "../../core/context";
import { getOpportunityCollection, readDocuments } from "../../core/documents";
import { readOpenLeads } from "./leadStore";
import { readReportInput, resolveScope } from "./reportScope";

const readOpportunityRows = async (
  context: ServerContext,
  caller: Member,
  query: ReportRowsQuery,
): Promise<ReportRow[]> => {
  const collection = getOpportunityCollection(context, caller.workspaceId);
  const { members } = await resolveScope(context, caller, query);
  const opportunities = await readDocuments(
    query.stage ? collection.where("stage", "==", query.stage) : collection,
  );
  return listOpportunityRows(members, opportunities);
};

const readAllRows = async (
  context: ServerContext,
  caller: Member,
  query: ReportRowsQuery,
): Promise<ReportRow[]> => {
  if (query.list === "opportunities") return readOpportunityRows(context, caller, query);
  const scope = await resolveScope(context, caller, query);
  const input = await readReportInput(context, caller.workspaceId, scope);
  switch (query.list) {
    case "activities":
      return listActivityRows(input, query);
    case "responses":
      return listResponseRows(input);
    case "waiting":
      return listWaitingRows(input);
    case "accounts":
      return listAccountRows(input);
    case "untouchedLeads":
    case "newLeads": {
      const leads = await readOpenLeads(context, caller.workspaceId, input.members);
      const selectLeads =
        query.list === "newLeads" ? selectNeglectedNewLeads : selectUntouchedLeads;
      return listLeadRows(input.members, selectLeads(input, leads));
    }
  }
};

/** Returns the items behind one figure of the report that `caller` may see. */
export const listReportRows = async (
  context: ServerContext,
  caller: Member,
  query: ReportRowsQuery,
): Promise<{ rows: ReportRow[]; totalCount: number }> => {
  const rows = await readAllRows(context, caller, query);
  return { rows: rows.slice(0, MAX_REPORT_ROW_COUNT), totalCount: rows.length };
};
