import type { SalesforceClient } from "./client";
import { runQueries, startQueries, type RowPages } from "./compositeQuery";
import {
  parseAccount,
  parseContact,
  parseLead,
  SELECT_ACCOUNTS,
  SELECT_CONTACTS,
  SELECT_LEADS,
  type AccountRow,
  type ChangePosition,
  type ContactRow,
  type LeadRow,
  type SalesforceAccount,
  type SalesforcePerson,
} from "./recordRows";
import { formatSoqlDateTime, formatSoqlList, quoteSoqlString } from "./soql";

/** After the record `id`, or from the second `modifiedAt` when `id` is null. */
export type ChangeCursor = Pick<ChangePosition, "modifiedAt"> & { id: string | null };

export type ChangeCursors = Partial<Record<"accounts" | "contacts" | "leads", ChangeCursor>>;

export type ChangePages = {
  accounts: RowPages<SalesforceAccount>;
  contacts: RowPages<SalesforcePerson>;
  leads: RowPages<SalesforcePerson>;
};

const buildChangeQuery = (select: string, cursor: ChangeCursor | undefined): string => {
  const order = "ORDER BY SystemModstamp, Id";
  if (!cursor) return `${select} ${order}`;
  const time = formatSoqlDateTime(cursor.modifiedAt);
  const condition = cursor.id
    ? `SystemModstamp > ${time} OR (SystemModstamp = ${time} AND Id > ${quoteSoqlString(cursor.id)})`
    : `SystemModstamp >= ${time}`;
  return `${select} WHERE ${condition} ${order}`;
};

async function* parsePages<Row, Item>(
  pages: RowPages<Row>,
  parseRow: (row: Row) => Item,
): RowPages<Item> {
  for await (const rows of pages) yield rows.map(parseRow);
}

/** Starts to read the records that changed after `cursors`, deleted and converted ones included. */
export const queryChanges = async (
  client: SalesforceClient,
  cursors: ChangeCursors,
): Promise<ChangePages> => {
  const [accounts, contacts, leads] = await startQueries<[AccountRow, ContactRow, LeadRow]>(
    client,
    [
      buildChangeQuery(SELECT_ACCOUNTS, cursors.accounts),
      buildChangeQuery(SELECT_CONTACTS, cursors.contacts),
      buildChangeQuery(SELECT_LEADS, cursors.leads),
    ],
    "queryAll",
  );
  return {
    accounts: parsePages(accounts, parseAccount),
    contacts: parsePages(contacts, parseContact),
    leads: parsePages(leads, parseLead),
  };
};

const queryPeople = async (
  client: SalesforceClient,
  condition: string,
): Promise<SalesforcePerson[]> => {
  const [contacts, leads] = await runQueries<[ContactRow, LeadRow]>(client, [
    `${SELECT_CONTACTS} WHERE ${condition}`,
    `${SELECT_LEADS} WHERE ${condition} AND IsConverted = false`,
  ]);
  return [...contacts.map(parseContact), ...leads.map(parseLead)];
};

export const queryPeopleById = (
  client: SalesforceClient,
  ids: string[],
): Promise<SalesforcePerson[]> => queryPeople(client, `Id IN ${formatSoqlList(ids)}`);

export const queryPeopleByEmail = (
  client: SalesforceClient,
  email: string,
): Promise<SalesforcePerson[]> => queryPeople(client, `Email = ${quoteSoqlString(email)}`);

export const queryPeopleCreatedSince = (
  client: SalesforceClient,
  instant: number,
  { firstName, lastName }: { firstName: string; lastName: string },
): Promise<SalesforcePerson[]> =>
  queryPeople(
    client,
    [
      `CreatedDate >= ${formatSoqlDateTime(instant)}`,
      `FirstName = ${firstName ? quoteSoqlString(firstName) : "null"}`,
      `LastName = ${quoteSoqlString(lastName)}`,
    ].join(" AND "),
  );
