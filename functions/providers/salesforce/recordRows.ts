import type { CrmRecordType } from "@ringnote/domains/crm/crmRecord";

/** A position in the order `SystemModstamp, Id`. */
export type ChangePosition = { modifiedAt: number; id: string };

export type SalesforceAccount = ChangePosition & {
  isDeleted: boolean;
  name: string;
  website: string | null;
  ownerCrmUserId: string;
};

/** A Contact or a Lead. */
export type SalesforcePerson = ChangePosition & {
  type: CrmRecordType;
  /** True for a deleted record, a merged one and a converted lead. */
  isRetired: boolean;
  /** The record that a merge retained, or the contact that a conversion yielded. */
  successorId: string | null;
  firstName: string;
  lastName: string;
  title: string | null;
  company: string | null;
  accountId: string | null;
  email: string | null;
  /** Free text. */
  phones: string[];
  /** Free text. */
  country: string | null;
  ownerCrmUserId: string;
  createdAt: number;
  lastActivityDate: string | null;
};

type CommonRow = { Id: string; IsDeleted: boolean; OwnerId: string; SystemModstamp: string };

export type AccountRow = CommonRow & { Name: string; Website: string | null };

type PersonRow = CommonRow & {
  MasterRecordId: string | null;
  FirstName: string | null;
  LastName: string;
  Title: string | null;
  Email: string | null;
  Phone: string | null;
  MobilePhone: string | null;
  CreatedDate: string;
  LastActivityDate: string | null;
};

export type ContactRow = PersonRow & {
  AccountId: string | null;
  Account: { Name: string } | null;
  HomePhone: string | null;
  OtherPhone: string | null;
  MailingCountry: string | null;
};

export type LeadRow = PersonRow & {
  Company: string | null;
  Country: string | null;
  IsConverted: boolean;
  ConvertedContactId: string | null;
};

const COMMON_FIELDS = "Id, IsDeleted, OwnerId, SystemModstamp";
const PERSON_FIELDS = `${COMMON_FIELDS}, MasterRecordId, FirstName, LastName, Title, Email, Phone, MobilePhone, CreatedDate, LastActivityDate`;

export const SELECT_ACCOUNTS = `SELECT ${COMMON_FIELDS}, Name, Website FROM Account`;
export const SELECT_CONTACTS = `SELECT ${PERSON_FIELDS}, AccountId, Account.Name, HomePhone, OtherPhone, MailingCountry FROM Contact`;
export const SELECT_LEADS = `SELECT ${PERSON_FIELDS}, Company, Country, IsConverted, ConvertedContactId FROM Lead`;

export const parseAccount = (row: AccountRow): SalesforceAccount => ({
  id: row.Id,
  modifiedAt: Date.parse(row.SystemModstamp),
  isDeleted: row.IsDeleted,
  name: row.Name,
  website: row.Website,
  ownerCrmUserId: row.OwnerId,
});

const parsePerson = (
  row: PersonRow,
  otherPhones: (string | null)[] = [],
): Omit<SalesforcePerson, "type" | "company" | "accountId" | "country"> => ({
  id: row.Id,
  modifiedAt: Date.parse(row.SystemModstamp),
  isRetired: row.IsDeleted,
  successorId: row.MasterRecordId,
  firstName: row.FirstName ?? "",
  lastName: row.LastName,
  title: row.Title,
  email: row.Email,
  phones: [row.MobilePhone, row.Phone, ...otherPhones].filter((phone) => phone !== null),
  ownerCrmUserId: row.OwnerId,
  createdAt: Date.parse(row.CreatedDate),
  lastActivityDate: row.LastActivityDate,
});

export const parseContact = (row: ContactRow): SalesforcePerson => ({
  ...parsePerson(row, [row.OtherPhone, row.HomePhone]),
  type: "contact",
  company: row.Account?.Name ?? null,
  accountId: row.AccountId,
  country: row.MailingCountry,
});

export const parseLead = (row: LeadRow): SalesforcePerson => ({
  ...parsePerson(row),
  type: "lead",
  isRetired: row.IsDeleted || row.IsConverted,
  successorId: row.ConvertedContactId ?? row.MasterRecordId,
  company: row.Company,
  accountId: null,
  country: row.Country,
});
