import { HOUR_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { readMembers } from "../../core/documents";
import type { SalesforceClient } from "../../providers/salesforce/client";
import {
  queryCurrencySetup,
  queryPipeline,
  type CurrencySetup,
} from "../../providers/salesforce/opportunities";
import { getSalesforceClient } from "../crmOrg/salesforceClient";
import { readIndexState, updateIndexState } from "../crmRecords/indexDocuments";
import { reviewPipeline } from "./reviewPipeline";
import { storeSnapshots } from "./storeSnapshots";
import { toSnapshot } from "./toSnapshot";

const CURRENCY_SETUP_LIFETIME_MS = 6 * HOUR_MS;

const readCurrencySetup = async (
  context: ServerContext,
  workspaceId: string,
  client: SalesforceClient,
): Promise<CurrencySetup> => {
  const stored = (await readIndexState(context, workspaceId)).currencySetup;
  const now = context.getTime();
  if (stored && now - stored.fetchedAt < CURRENCY_SETUP_LIFETIME_MS) return stored;
  const currencySetup = { ...(await queryCurrencySetup(client)), fetchedAt: now };
  await updateIndexState(context, workspaceId, { currencySetup });
  return currencySetup;
};

/** Mirrors the open opportunities and reviews the pipeline. Returns the number of API calls. */
export const refreshOpportunities = async (
  context: ServerContext,
  workspaceId: string,
): Promise<number> => {
  const client = getSalesforceClient(context, workspaceId);
  const currencySetup = await readCurrencySetup(context, workspaceId, client);
  const now = context.getTime();
  const [{ opportunities, openStages, apiCallCount }, members] = await Promise.all([
    queryPipeline(client, currencySetup.isMultiCurrency, now),
    readMembers(context, workspaceId),
  ]);
  const timezones = new Map(members.map(({ crmUserId, timezone }) => [crmUserId, timezone]));
  const snapshots = opportunities.map((opportunity) =>
    toSnapshot(opportunity, { workspaceId, openStages, currencySetup, timezones, now }),
  );
  await storeSnapshots(context, workspaceId, snapshots);
  await reviewPipeline(context, workspaceId, snapshots);
  return apiCallCount;
};
