import type { SalesforceClient } from "./client";
import { collectRows, startQueries } from "./compositeQuery";
import { buildPastActivityQuery, listActivityDates, type PastActivityRow } from "./pastActivity";

export type CurrencySetup = {
  isMultiCurrency: boolean;
  corporateCurrencyCode: string;
  /** Units of each currency for one unit of the corporate currency. */
  conversionRates: Record<string, number>;
};

export type SalesforceStage = { name: string; sortOrder: number; isActive: boolean };

export type SalesforceOpportunity = {
  id: string;
  name: string;
  ownerCrmUserId: string;
  accountId: string | null;
  accountName: string | null;
  contactIds: string[];
  stage: string;
  amount: number | null;
  currencyCode: string | null;
  closeDate: string;
  createdAt: number;
  /** `LastActivityDate`, which a planned event puts in the future, and then the latest past ones. */
  activityDates: string[];
};

export type Pipeline = {
  opportunities: SalesforceOpportunity[];
  /** By ascending `sortOrder`. */
  openStages: SalesforceStage[];
  apiCallCount: number;
};

type OpportunityRow = {
  Id: string;
  Name: string;
  OwnerId: string;
  AccountId: string | null;
  Account: { Name: string } | null;
  StageName: string;
  Amount: number | null;
  CurrencyIsoCode?: string;
  CloseDate: string;
  CreatedDate: string;
  LastActivityDate: string | null;
  OpportunityContactRoles: { records: { ContactId: string }[] } | null;
};
type StageRow = { ApiName: string; SortOrder: number | null; IsActive: boolean };
type CurrencyRow = { IsoCode: string; ConversionRate: number; IsCorporate: boolean };
type Organization = { features: { multiCurrency: boolean; defaultCurrencyIsoCode: string } };

export const queryCurrencySetup = async (client: SalesforceClient): Promise<CurrencySetup> => {
  const { features } = await client.request<Organization>("GET", "/connect/organization");
  const rows = features.multiCurrency
    ? await client.query<CurrencyRow>(
        "SELECT IsoCode, ConversionRate, IsCorporate FROM CurrencyType",
      )
    : [];
  return {
    isMultiCurrency: features.multiCurrency,
    corporateCurrencyCode:
      rows.find((row) => row.IsCorporate)?.IsoCode ?? features.defaultCurrencyIsoCode,
    conversionRates: Object.fromEntries(rows.map((row) => [row.IsoCode, row.ConversionRate])),
  };
};

const parseOpportunity = (row: OpportunityRow, past?: PastActivityRow): SalesforceOpportunity => ({
  id: row.Id,
  name: row.Name,
  ownerCrmUserId: row.OwnerId,
  accountId: row.AccountId,
  accountName: row.Account?.Name ?? null,
  contactIds: (row.OpportunityContactRoles?.records ?? []).map((role) => role.ContactId).sort(),
  stage: row.StageName,
  amount: row.Amount,
  currencyCode: row.CurrencyIsoCode ?? null,
  closeDate: row.CloseDate,
  createdAt: Date.parse(row.CreatedDate),
  activityDates: listActivityDates(row.LastActivityDate, past),
});

/** Reads all open opportunities: `SystemModstamp` misses changes of related records. */
export const queryPipeline = async (
  client: SalesforceClient,
  isMultiCurrency: boolean,
  now: number,
): Promise<Pipeline> => {
  const [opportunityPages, pastActivityPages, stagePages] = await startQueries<
    [OpportunityRow, PastActivityRow, StageRow]
  >(client, [
    `SELECT Id, Name, OwnerId, AccountId, Account.Name, StageName, Amount, CloseDate, CreatedDate,
      LastActivityDate, ${isMultiCurrency ? "CurrencyIsoCode," : ""}
      (SELECT ContactId FROM OpportunityContactRoles) FROM Opportunity WHERE IsClosed = false`,
    buildPastActivityQuery("Opportunity", "IsClosed = false", now),
    "SELECT ApiName, SortOrder, IsActive FROM OpportunityStage WHERE IsClosed = false ORDER BY SortOrder",
  ]);
  const pastActivities = new Map(
    (await collectRows(pastActivityPages)).map((row) => [row.Id, row]),
  );
  const opportunities: SalesforceOpportunity[] = [];
  let apiCallCount = 0;
  for await (const rows of opportunityPages) {
    opportunities.push(...rows.map((row) => parseOpportunity(row, pastActivities.get(row.Id))));
    apiCallCount += 1;
  }
  const openStages = (await collectRows(stagePages)).map((row) => ({
    name: row.ApiName,
    sortOrder: row.SortOrder ?? 0,
    isActive: row.IsActive,
  }));
  return { opportunities, openStages, apiCallCount };
};
