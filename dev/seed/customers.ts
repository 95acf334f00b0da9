import { DAY_MS } from "@ringnote/domains/shared/durations";
import { mapValues } from "es-toolkit";
import type { FakeSalesforceOrg } from "../fakes/salesforce/createOrgControls";
import {
  ACCOUNTS,
  CUSTOMERS,
  OPPORTUNITIES,
  type AccountKey,
  type CustomerKey,
  type OpportunityKey,
  type OwnerKey,
} from "./customerData";

const RECORD_AGE_DAYS = 40;

export type SeededCustomers = {
  accountIds: Record<AccountKey, string>;
  /** Contact and lead ids. */
  recordIds: Record<CustomerKey, string>;
  opportunityIds: Record<OpportunityKey, string>;
};

/** Inserts the demo's accounts, contacts, leads and opportunities, and no Task or Event. */
export const seedCustomers = (
  org: FakeSalesforceOrg,
  ownerUserIds: Record<OwnerKey, string>,
  now: number,
): SeededCustomers => {
  const addDays = (dayCount: number): string => new Date(now + dayCount * DAY_MS).toISOString();
  const getCommonFields = (owner: OwnerKey): Record<string, string> => ({
    OwnerId: ownerUserIds[owner],
    CreatedDate: addDays(-RECORD_AGE_DAYS),
    SystemModstamp: addDays(-1),
  });

  const accountIds = mapValues(ACCOUNTS, ({ name, domain, owner }) =>
    org.insertRecord("Account", { ...getCommonFields(owner), Name: name, Website: domain }),
  );
  const recordIds = mapValues(CUSTOMERS, (customer) =>
    org.insertRecord(customer.account ? "Contact" : "Lead", {
      ...getCommonFields(customer.owner),
      FirstName: customer.firstName,
      LastName: customer.lastName,
      Title: customer.title,
      Email: customer.email,
      Phone: customer.phone,
      ...(customer.account
        ? { AccountId: accountIds[customer.account] }
        : { Company: customer.company }),
    }),
  );
  const opportunityIds = mapValues(OPPORTUNITIES, (opportunity) => {
    const { account, owner } = CUSTOMERS[opportunity.contact];
    const OpportunityId = org.insertRecord("Opportunity", {
      ...getCommonFields(owner),
      Name: opportunity.name,
      AccountId: account && accountIds[account],
      StageName: opportunity.stage,
      Amount: opportunity.amount,
      CloseDate: addDays(opportunity.closesInDays).slice(0, 10),
      LastActivityDate: addDays(-opportunity.idleDays).slice(0, 10),
    });
    const ContactId = recordIds[opportunity.contact];
    org.insertRecord("OpportunityContactRole", { OpportunityId, ContactId, IsPrimary: true });
    return OpportunityId;
  });
  return { accountIds, recordIds, opportunityIds };
};
