import {
  getCompetitorDetailOperation,
  getCompetitorReportOperation,
  listQuotesOperation,
  listUntrackedNamesOperation,
} from "@ringnote/domains/competitors/operations";

/** The queries that are reloaded after anything that changes a mention count. */
export const COUNT_OPERATIONS = [
  getCompetitorReportOperation,
  getCompetitorDetailOperation,
  listQuotesOperation,
  listUntrackedNamesOperation,
];
