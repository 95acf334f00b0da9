import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { listOwnRecordsOperation, type OwnRecordPage } from "@ringnote/domains/crm/operations";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { Mutex } from "async-mutex";
import { number, object, string } from "yup";
import type { MemberContext } from "../runtime/memberContext";
import { loadStoredState } from "../storage/storedState";
import { MAX_CACHED_RECORD_COUNT, type RecordCache } from "./recordCache";

/** A pull reads every own record. A lookup covers the records that are newer than the last one. */
const MIN_PULL_INTERVAL_MS = 6 * HOUR_MS;

const LAST_PULL_FORMAT = {
  version: 1,
  schema: object({
    indexVersion: string().defined(),
    pulledAt: number().required(),
    recordCount: number().required(),
  }),
};
const NO_PULL = { indexVersion: "", pulledAt: 0, recordCount: 0 };

export type OwnRecordPull = { runIfDue: () => Promise<void>; reset: () => Promise<void> };

export const loadOwnRecordPull = async (
  context: MemberContext,
  cache: RecordCache,
): Promise<OwnRecordPull> => {
  const mutex = new Mutex();
  const key = context.getKey("recordPull");
  const lastPull = await loadStoredState(context.storage, key, LAST_PULL_FORMAT, NO_PULL);

  const fetchOwnRecords = async (): Promise<CrmRecord[]> => {
    const records: CrmRecord[] = [];
    let cursor: string | null = null;
    do {
      const page: OwnRecordPage = await context.callOperation(listOwnRecordsOperation, { cursor });
      records.push(...page.records);
      cursor = page.nextCursor;
    } while (cursor !== null && records.length < MAX_CACHED_RECORD_COUNT);
    return records;
  };

  const runIfDue = async (): Promise<void> => {
    const { member, workspace } = context.getMembership();
    if (!workspace.crmConnected || !member.crmUserId || !context.canReachServer()) return;
    const indexVersion = `${member.crmUserId}/${workspace.crmIndexChangedAt}`;
    const now = context.adapters.getTime();
    const previous = lastPull.get();
    const isRecent = Math.abs(now - previous.pulledAt) < MIN_PULL_INTERVAL_MS;
    if (indexVersion === previous.indexVersion || (isRecent && previous.recordCount > 0)) return;

    const records = await fetchOwnRecords();
    await cache.replaceOwnRecords(records);
    await lastPull.update(() => ({ indexVersion, pulledAt: now, recordCount: records.length }));
  };

  return {
    runIfDue: () => mutex.runExclusive(runIfDue),
    reset: () => lastPull.update(() => NO_PULL),
  };
};
