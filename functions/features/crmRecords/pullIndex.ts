import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import { chunk } from "es-toolkit";
import type { ServerContext } from "../../core/context";
import { readWorkspace } from "../../core/documents";
import { waitForLease, type Lease } from "../../core/lease";
import { SALESFORCE_TIMEOUT_MS } from "../../providers/salesforce/client";
import type { RowPages } from "../../providers/salesforce/compositeQuery";
import { queryChanges, type ChangeCursors } from "../../providers/salesforce/recordQueries";
import type { ChangePosition, SalesforcePerson } from "../../providers/salesforce/recordRows";
import { getSalesforceClient } from "../crmOrg/salesforceClient";
import { tryCrmRequest } from "../crmOrg/tryCrmRequest";
import { readIndexState, updateIndexState } from "./indexDocuments";
import { rematchInteractions } from "./rematchInteractions";
import { storeAccounts } from "./storeAccounts";
import { markIndexChanged, storePeople } from "./storePeople";

export const INDEX_LEASE_NAME = "crmIndex";

/** A Salesforce transaction can commit minutes after the `SystemModstamp` that it wrote. */
const PULL_OVERLAP_MS = 5 * MINUTE_MS;
const CHUNK_SIZE = 400;
const MIN_MISS_PULL_INTERVAL_MS = 20 * SECOND_MS;
const MISS_PULL_LEASE = { name: INDEX_LEASE_NAME, durationMs: MINUTE_MS, timeoutMs: 5 * SECOND_MS };

/**
 * Applies the changes since the last pull, one page in memory at a time. Returns false when `lease`
 * ran out first; the next pull resumes from the stored cursors.
 */
export const pullIndex = async (
  context: ServerContext,
  workspaceId: string,
  lease: Lease,
): Promise<boolean> => {
  const state = await readIndexState(context, workspaceId);
  const nextCursor = { modifiedAt: context.getTime() - PULL_OVERLAP_MS, id: null };
  const changes = await queryChanges(getSalesforceClient(context, workspaceId), state.cursors);

  const applyPages = async <Item extends ChangePosition>(
    name: keyof ChangeCursors,
    pages: RowPages<Item>,
    storeItems: (items: Item[]) => Promise<void>,
  ): Promise<boolean> => {
    for await (const page of pages) {
      for (const items of chunk(page, CHUNK_SIZE)) {
        await storeItems(items);
        const { modifiedAt, id } = items[items.length - 1] as Item;
        const isOutOfTime = lease.getRemainingMs() < SALESFORCE_TIMEOUT_MS;
        if (isOutOfTime || items.length === CHUNK_SIZE) {
          await updateIndexState(context, workspaceId, { cursors: { [name]: { modifiedAt, id } } });
        }
        if (isOutOfTime) return false;
      }
    }
    return true;
  };

  const storeAndRematch = async (people: SalesforcePerson[]): Promise<void> => {
    const { records, hasChanged } = await storePeople(context, workspaceId, people);
    // Until the index is complete every lookup is unresolved, so nothing waits as unmatched.
    if (!state.isComplete) return;
    if (hasChanged) await markIndexChanged(context, workspaceId);
    await rematchInteractions(context, workspaceId, records);
  };

  const isFinished =
    (await applyPages("accounts", changes.accounts, (accounts) =>
      storeAccounts(context, workspaceId, accounts),
    )) &&
    (await applyPages("contacts", changes.contacts, storeAndRematch)) &&
    (await applyPages("leads", changes.leads, storeAndRematch));
  if (!isFinished) return false;

  const cursors = { accounts: nextCursor, contacts: nextCursor, leads: nextCursor };
  await updateIndexState(context, workspaceId, { cursors, isComplete: true });
  if (!state.isComplete) await markIndexChanged(context, workspaceId);
  return true;
};

/**
 * Looks for records that are newer than the index, at a limited rate. `pulled`: look up again.
 * `recent`: the miss is final. `failed`: nothing is known about the miss.
 */
export const pullIndexOnMiss = async (
  context: ServerContext,
  workspaceId: string,
): Promise<"pulled" | "recent" | "failed"> => {
  const startedAt = context.getTime();
  const isRecent = async (): Promise<boolean> => {
    const { missPulledAt } = await readIndexState(context, workspaceId);
    return Math.abs(startedAt - missPulledAt) < MIN_MISS_PULL_INTERVAL_MS;
  };
  if (!(await readWorkspace(context, workspaceId)).crmConnected) return "failed";
  if (await isRecent()) return "recent";

  const result = await waitForLease(context, { ...MISS_PULL_LEASE, workspaceId }, async (lease) => {
    if (await isRecent()) return true;
    const isFinished = await tryCrmRequest(context, pullIndex(context, workspaceId, lease));
    if (isFinished) await updateIndexState(context, workspaceId, { missPulledAt: startedAt });
    return isFinished;
  });
  return result.isAcquired && result.value ? "pulled" : "failed";
};
