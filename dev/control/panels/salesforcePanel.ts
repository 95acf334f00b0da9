import type { FakeSalesforceOrg } from "../../fakes/salesforce/createOrgControls";
import type { SalesforceFault } from "../../fakes/salesforce/faults";
import type { ObjectType } from "../../fakes/salesforce/standardObjects";
import { defineAction, type ControlPanelFactory, type ControlTable } from "../panel";

const MAX_ROW_COUNT = 40;

const FAULTS: Record<string, SalesforceFault> = {
  "503 maintenance page": { type: "status", status: 503 },
  "403 request limit": { type: "status", status: 403, errorCode: "REQUEST_LIMIT_EXCEEDED" },
  "commit, then drop the connection": { type: "dropConnection", afterCommit: true },
  "commit, then time out": { type: "timeout", afterCommit: true },
};

const TABLE_FIELDS: [ObjectType, string[]][] = [
  ["Task", ["Subject", "WhoId", "WhatId", "OwnerId", "ActivityDate", "Status", "Description"]],
  ["Event", ["Subject", "WhoId", "WhatId", "OwnerId", "StartDateTime", "Description"]],
  ["Contact", ["Name", "AccountId", "Email", "Phone", "OwnerId"]],
  ["Lead", ["Name", "Company", "Email", "Phone", "OwnerId", "Status"]],
  ["Opportunity", ["Name", "StageName", "Amount", "CloseDate", "LastActivityDate", "OwnerId"]],
];

/** Shows a reference field as the name of the record that it refers to. */
const createTable = (org: FakeSalesforceOrg, type: ObjectType, fields: string[]): ControlTable => ({
  title: `${type} records, newest first`,
  rows: org
    .listRecords(type)
    .slice(-MAX_ROW_COUNT)
    .reverse()
    .map((record) =>
      Object.fromEntries(
        fields.map((field) => {
          const value = record[field];
          const isReference = field.endsWith("Id") && typeof value === "string";
          return [field.replace(/Id$/, ""), isReference ? org.getRecord(value).Name : value];
        }),
      ),
    ),
});

export const createSalesforcePanel: ControlPanelFactory = ({ fakes }) => {
  const [org] = fakes.salesforce.listOrgs();
  if (!org) return { title: "Salesforce", actions: [], tables: [] };
  return {
    title: `Salesforce (${org.getApiCallCount()} API calls)`,
    actions: [
      defineAction({ label: "Revoke the token", fields: {}, run: org.revokeTokens }),
      defineAction({ label: "Expire the access token", fields: {}, run: org.expireAccessTokens }),
      defineAction({
        label: "Inject a fault",
        fields: {
          faultName: { label: "Fault", options: Object.keys(FAULTS) },
          count: { label: "Requests", defaultValue: "3" },
        },
        run: ({ faultName, count }) =>
          org.injectFault({ ...(FAULTS[faultName] as SalesforceFault), count: Number(count) }),
      }),
      defineAction({ label: "Clear the faults", fields: {}, run: org.clearFaults }),
      defineAction({
        label: "Set the external id field",
        fields: { state: { label: "State", options: ["missing", "installed"] } },
        run: ({ state }) => (org.options.hasExternalIdField = state === "installed"),
      }),
      defineAction({
        label: "Create a lead",
        fields: {
          LastName: { label: "Last name", defaultValue: "Vance" },
          Company: { label: "Company", defaultValue: "Harbor Analytics" },
          Email: { label: "Email", defaultValue: "vance@harboranalytics.example" },
          Phone: { label: "Phone", defaultValue: "(415) 555-0142" },
        },
        run: (fields) => org.insertRecord("Lead", fields),
      }),
    ],
    tables: TABLE_FIELDS.map(([type, fields]) => createTable(org, type, fields)),
  };
};
