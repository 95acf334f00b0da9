import { getRecordName } from "@ringnote/domains/crm/crmRecord";
import type { SalesforceClient } from "./client";
import { runQueries } from "./compositeQuery";
import { buildPastActivityQuery, listActivityDates, type PastActivityRow } from "./pastActivity";
import { formatSoqlList } from "./soql";

export type SalesforceLead = {
  id: string;
  ownerCrmUserId: string;
  name: string;
  company: string | null;
  createdAt: number;
  /** `LastActivityDate`, which a planned event puts in the future, and then the latest past ones. */
  activityDates: string[];
};

type LeadRow = {
  Id: string;
  OwnerId: string;
  FirstName: string | null;
  LastName: string;
  Company: string | null;
  CreatedDate: string;
  LastActivityDate: string | null;
};

/** A lead status has no closed flag. These are the closed values of Salesforce's standard picklists. */
const CLOSED_STATUSES = ["Closed - Not Converted", "Unqualified"];

/** Returns the open leads of `ownerCrmUserIds`, which must not be empty, newest first. */
export const queryOpenLeads = async (
  client: SalesforceClient,
  ownerCrmUserIds: string[],
  now: number,
): Promise<SalesforceLead[]> => {
  const condition = `IsConverted = false AND Status NOT IN ${formatSoqlList(CLOSED_STATUSES)} AND OwnerId IN ${formatSoqlList(ownerCrmUserIds)}`;
  const [rows, pastRows] = await runQueries<[LeadRow, PastActivityRow]>(client, [
    `SELECT Id, OwnerId, FirstName, LastName, Company, CreatedDate, LastActivityDate FROM Lead
      WHERE ${condition} ORDER BY CreatedDate DESC`,
    buildPastActivityQuery("Lead", condition, now),
  ]);
  const pastActivities = new Map(pastRows.map((row) => [row.Id, row]));
  return rows.map((row) => ({
    id: row.Id,
    ownerCrmUserId: row.OwnerId,
    name: getRecordName({ firstName: row.FirstName ?? "", lastName: row.LastName }),
    company: row.Company,
    createdAt: Date.parse(row.CreatedDate),
    activityDates: listActivityDates(row.LastActivityDate, pastActivities.get(row.Id)),
  }));
};
