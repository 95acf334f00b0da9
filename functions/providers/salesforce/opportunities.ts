import { DAY_MS } from "@ringnote/domains/shared/durations";
import type { SalesforceClient } from "./client";
import { collectRows, startQueries } from "./compositeQuery";
import { formatSoqlDateTime } from "./soql";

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

type ChildRows<Row> = { records: Row[] } | null;
type DatedRows = ChildRows<{ ActivityDate: string }>;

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
  OpportunityContactRoles: ChildRows<{ ContactId: string }>;
};
type PastActivityRow = { Id: string; Tasks: DatedRows; Events: DatedRows };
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

const buildPastActivityQuery = (now: number): string => {
  const formatDate = (instant: number): string => formatSoqlDateTime(instant).slice(0, 10);
  const latest = "ORDER BY ActivityDate DESC LIMIT 1";
  // West of Greenwich, today's UTC date can still be in the future.
  return `SELECT Id,
    (SELECT ActivityDate FROM Tasks WHERE IsClosed = true AND ActivityDate <= ${formatDate(now)} ${latest}),
    (SELECT ActivityDate FROM Events WHERE StartDateTime <= ${formatSoqlDateTime(now)} ${latest})
    FROM Opportunity WHERE IsClosed = false AND LastActivityDate > ${formatDate(now - DAY_MS)}`;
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
  activityDates: [
    row.LastActivityDate,
    past?.Tasks?.records[0]?.ActivityDate,
    past?.Events?.records[0]?.ActivityDate,
  ].filter((date) => typeof date === "string"),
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
    buildPastActivityQuery(now),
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
