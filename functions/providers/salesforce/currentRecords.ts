import type { CurrentRecords, SurvivingRecord } from "@ringnote/domains/crmSync/replaceRecords";
import { splitIntoChunks } from "../../core/batches";
import { MAX_COLLECTION_SIZE, type SalesforceClient } from "./client";
import { formatSoqlList } from "./soql";

/** How many merges and conversions in a row are followed. */
const MAX_SUCCESSOR_DEPTH = 4;

type PersonRow = {
  Id: string;
  Name: string;
  IsDeleted: boolean;
  MasterRecordId: string | null;
  AccountId?: string | null;
  Account?: { Name: string } | null;
  Company?: string;
  ConvertedContactId?: string | null;
  ConvertedOpportunityId?: string | null;
};

const PERSON_FIELDS = "Id, Name, IsDeleted, MasterRecordId";
const CONTACT_QUERY = `SELECT ${PERSON_FIELDS}, AccountId, Account.Name FROM Contact`;
const LEAD_QUERY = `SELECT ${PERSON_FIELDS}, Company, ConvertedContactId, ConvertedOpportunityId FROM Lead`;

const isLeadId = (recordId: string): boolean => recordId.startsWith("00Q");

const queryByIds = async <Row>(
  client: SalesforceClient,
  select: string,
  ids: string[],
): Promise<Row[]> => {
  const rows: Row[] = [];
  for (const chunk of splitIntoChunks([...new Set(ids)], MAX_COLLECTION_SIZE)) {
    const soql = `${select} WHERE Id IN ${formatSoqlList(chunk)}`;
    rows.push(...(await client.query<Row>(soql, { includeDeleted: true })));
  }
  return rows;
};

const getSuccessorId = (row: PersonRow): string | null =>
  row.MasterRecordId ?? row.ConvertedContactId ?? null;

const findSurvivors = async (
  client: SalesforceClient,
  recordIds: string[],
  remainingDepth: number,
): Promise<Map<string, SurvivingRecord>> => {
  const survivors = new Map<string, SurvivingRecord>();
  if (recordIds.length === 0 || remainingDepth < 0) return survivors;

  const contactIds = recordIds.filter((id) => !isLeadId(id));
  const rows = [
    ...(await queryByIds<PersonRow>(client, CONTACT_QUERY, contactIds)),
    ...(await queryByIds<PersonRow>(client, LEAD_QUERY, recordIds.filter(isLeadId))),
  ];
  const successorIds = rows.flatMap((row) => getSuccessorId(row) ?? []);
  const successors = await findSurvivors(client, successorIds, remainingDepth - 1);

  for (const row of rows) {
    const successorId = getSuccessorId(row);
    const successor = successors.get(successorId ?? "");
    if (successor) {
      const convertedOpportunityId = row.ConvertedOpportunityId ?? successor.convertedOpportunityId;
      survivors.set(row.Id, { ...successor, convertedOpportunityId });
    } else if (!successorId && !row.IsDeleted) {
      survivors.set(row.Id, {
        id: row.Id,
        type: isLeadId(row.Id) ? "lead" : "contact",
        name: row.Name,
        company: row.Company ?? row.Account?.Name ?? null,
        accountId: row.AccountId ?? null,
        convertedOpportunityId: null,
      });
    }
  }
  return survivors;
};

/** Asks Salesforce directly, because the record index can be minutes behind a merge. */
export const readCurrentRecords = async (
  client: SalesforceClient,
  recordIds: string[],
  opportunityIds: string[],
): Promise<CurrentRecords> => {
  const survivors = await findSurvivors(client, recordIds, MAX_SUCCESSOR_DEPTH);
  const convertedIds = [...survivors.values()].flatMap((row) => row.convertedOpportunityId ?? []);
  const opportunities = await queryByIds<{ Id: string; Name: string; IsDeleted: boolean }>(
    client,
    "SELECT Id, Name, IsDeleted FROM Opportunity",
    [...opportunityIds, ...convertedIds],
  );
  const existing = opportunities.filter(({ IsDeleted }) => !IsDeleted);
  return { survivors, opportunityNames: new Map(existing.map(({ Id, Name }) => [Id, Name])) };
};
