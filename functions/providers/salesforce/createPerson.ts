import type { NewRecord } from "@ringnote/domains/crm/newRecord";
import type { SalesforceClient } from "./client";

type Options = {
  ownerCrmUserId: string;
  /** Values by API name for the fields that `record` leaves blank. */
  defaults: Record<string, string>;
  allowDuplicate: boolean;
};

/** Creates a Lead or a Contact and returns its id. */
export const createPerson = (
  client: SalesforceClient,
  record: NewRecord,
  { ownerCrmUserId, defaults, allowDuplicate }: Options,
): Promise<string> => {
  const isLead = record.type === "lead";
  const fields = {
    FirstName: record.firstName,
    LastName: record.lastName,
    Email: record.email,
    Phone: record.phone,
    OwnerId: ownerCrmUserId,
    ...(isLead ? { Company: record.company } : { AccountId: record.accountId }),
  };
  const filledFields = Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
  const type = isLead ? "Lead" : "Contact";
  return client.createRecord(type, { ...defaults, ...filledFields }, allowDuplicate);
};
