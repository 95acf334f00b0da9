import { DEFAULT_ORG_OPTIONS, type OrgOptions, type OrgState } from "./orgState";
import { createSalesforceId } from "./salesforceId";
import { createSystemWriter, insertRecord } from "./writeRecords";

export type NewUser = { name: string; email: string; isActive?: boolean };

export type NewOrgOptions = Partial<OrgOptions> & {
  admin?: NewUser;
  /** Makes the org multi-currency: units of each other currency for one corporate unit. */
  currencies?: Record<string, number>;
};

const DEFAULT_ADMIN: NewUser = { name: "Salesforce Admin", email: "admin@salesforce.example" };
const OPEN_STAGES = ["Prospecting", "Qualification", "Needs Analysis", "Proposal", "Negotiation"];
const TASK_STATUSES = ["Not Started", "In Progress", "Completed", "Deferred"];

/** Real sort orders have gaps. */
const toPicklistFields = (name: string, index: number): Record<string, unknown> => ({
  ApiName: name,
  MasterLabel: name,
  SortOrder: (index + 1) * 10,
});

export const addUser = (org: OrgState, { name, email, isActive = true }: NewUser): string =>
  insertRecord(createSystemWriter(org), "User", {
    Name: name,
    Email: email,
    Username: email.toLowerCase(),
    IsActive: isActive,
  });

/** Returns an org with an admin, the opportunity stages and the task statuses. */
export const createOrgState = (
  orgNumber: number,
  getTime: () => number,
  { admin = DEFAULT_ADMIN, currencies, ...options }: NewOrgOptions,
): OrgState => {
  const org: OrgState = {
    id: createSalesforceId("00D", orgNumber, 0),
    orgNumber,
    adminUserId: "",
    options: { ...DEFAULT_ORG_OPTIONS, ...options },
    getTime,
    recordsById: new Map(),
    recordsByType: new Map(),
    activitiesByExternalId: new Map(),
    activitiesByRelatedId: new Map(),
    customFields: new Map(),
    validationRules: [],
    duplicateRules: [],
    accessOverrides: new Map(),
    queryCursors: new Map(),
  };
  org.adminUserId = addUser(org, admin);

  const writer = createSystemWriter(org);
  [...OPEN_STAGES, "Closed Won", "Closed Lost"].forEach((name, index) =>
    insertRecord(writer, "OpportunityStage", {
      ...toPicklistFields(name, index),
      IsClosed: !OPEN_STAGES.includes(name),
      IsWon: name === "Closed Won",
    }),
  );
  TASK_STATUSES.forEach((name, index) =>
    insertRecord(writer, "TaskStatus", {
      ...toPicklistFields(name, index),
      IsClosed: name === "Completed",
      IsDefault: index === 0,
    }),
  );
  const { corporateCurrencyCode } = org.options;
  const rates = currencies ? { ...currencies, [corporateCurrencyCode]: 1 } : {};
  for (const [IsoCode, ConversionRate] of Object.entries(rates)) {
    const IsCorporate = IsoCode === corporateCurrencyCode;
    insertRecord(writer, "CurrencyType", { IsoCode, ConversionRate, IsCorporate });
  }
  return org;
};
