import { isDeepStrictEqual } from "node:util";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { writeInBatches } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { getOpportunityCollection, readDocuments, readMembers } from "../../core/documents";
import type { SalesforceClient } from "../../providers/salesforce/client";
import {
  queryCurrencySetup,
  queryPipeline,
  type CurrencySetup,
} from "../../providers/salesforce/opportunities";
import { getSalesforceClient } from "../crmConnection/salesforceClient";
import { readIndexState, updateIndexState } from "../crmRecords/indexDocuments";
import { reviewPipeline } from "../reports/reviewPipeline";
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

/** Writes the snapshots that changed, and deletes those of closed or deleted opportunities. */
const storeSnapshots = async (
  context: ServerContext,
  workspaceId: string,
  snapshots: OpportunitySnapshot[],
): Promise<void> => {
  const collection = getOpportunityCollection(context, workspaceId);
  const storedById = new Map((await readDocuments(collection)).map((item) => [item.id, item]));
  const changed = snapshots.filter((snapshot) => {
    const stored = storedById.get(snapshot.id);
    return !isDeepStrictEqual(stored, { ...snapshot, fetchedAt: stored?.fetchedAt });
  });
  const openIds = new Set(snapshots.map(({ id }) => id));
  const closedIds = [...storedById.keys()].filter((id) => !openIds.has(id));
  await writeInBatches(context, changed, (batch, item) => batch.set(collection.doc(item.id), item));
  await writeInBatches(context, closedIds, (batch, id) => batch.delete(collection.doc(id)));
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
