import { EXTERNAL_ID_FIELD, LAST_WRITTEN_FIELD } from "@ringnote/domains/crmConnection/crmStatus";
import type { ActivityChange, ActivityPlan } from "@ringnote/domains/crmSync/activity";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { chunk } from "es-toolkit";
import {
  getActivityType,
  MAX_EVENT_DAY_COUNT,
  toRecordWrite,
  type ExistingActivity,
} from "./activityFields";
import {
  MAX_COLLECTION_SIZE,
  type RecordWrite,
  type SalesforceClient,
  type SaveResult,
} from "./client";
import { isRefusal } from "./errors";
import type { ActivitySchema, ActivityType } from "./orgSchema";
import { formatSoqlList } from "./soql";

/** `id` is the record that the key has after a successful write, or null when it has none. */
export type ActivityResult = { id: string | null; error: unknown };

export type ActivityWriter = {
  client: SalesforceClient;
  schema: ActivitySchema;
  /** Called before each write request. Throws when the request could outlast the lease. */
  assertCanWrite: () => void;
};

type Attempt = ActivityPlan & { maxEventDayCount: number };
type Keyed<Payload> = { key: string; payload: Payload };
type Results = Map<string, ActivityResult>;

/** Querying a field that the org lacks would fail the whole lookup. */
const getLookupFields = ({ fields }: ActivitySchema): Record<ActivityType, string> => ({
  Task:
    fields.Task[LAST_WRITTEN_FIELD] && fields.Task.Description
      ? `IsClosed, Description, ${LAST_WRITTEN_FIELD}`
      : "IsClosed",
  Event: "Description",
});

const findExistingActivities = async (
  { client, schema }: ActivityWriter,
  changes: ActivityChange[],
): Promise<Map<string, ExistingActivity>> => {
  const activities = new Map<string, ExistingActivity>();
  for (const [type, fields] of Object.entries(getLookupFields(schema))) {
    const keys = changes.filter(({ kind }) => getActivityType(kind) === type).map(({ key }) => key);
    for (const batch of chunk(keys, MAX_COLLECTION_SIZE)) {
      // `includeDeleted` also returns archived activities, whose keys are still taken.
      const rows = await client.query<ExistingActivity & { [EXTERNAL_ID_FIELD]: string }>(
        `SELECT Id, ${EXTERNAL_ID_FIELD}, ${fields} FROM ${type} ` +
          `WHERE IsDeleted = false AND ${EXTERNAL_ID_FIELD} IN ${formatSoqlList(batch)}`,
        { includeDeleted: true },
      );
      rows.forEach((row) => activities.set(row[EXTERNAL_ID_FIELD], row));
    }
  }
  return activities;
};

/** Sends `items` in collections of at most `size`, and records one result per key. */
const sendCollections = async <Payload>(
  writer: ActivityWriter,
  items: Keyed<Payload>[],
  send: (payloads: Payload[]) => Promise<SaveResult[]>,
  results: Results,
  size = MAX_COLLECTION_SIZE,
): Promise<void> => {
  for (const batch of chunk(items, size)) {
    try {
      writer.assertCanWrite();
      const saveResults = await send(batch.map(({ payload }) => payload));
      batch.forEach(({ key }, index) => results.set(key, saveResults[index] as SaveResult));
    } catch (error) {
      // One malformed value fails its whole request, so halving the request isolates the record.
      if (isRefusal(error, "JSON_PARSER_ERROR") && batch.length > 1) {
        await sendCollections(writer, batch, send, results, Math.ceil(batch.length / 2));
      } else {
        batch.forEach(({ key }) => results.set(key, { id: null, error }));
      }
    }
  }
};

/** A collection may switch between object types only ten times. */
const sortByType = (items: Keyed<RecordWrite>[]): Keyed<RecordWrite>[] =>
  items.toSorted((a, b) => a.payload.type.localeCompare(b.payload.type));

const runAttempts = async (
  writer: ActivityWriter,
  attempts: Attempt[],
  results: Results,
): Promise<void> => {
  const { client, schema } = writer;
  const lookupChanges = attempts.flatMap(({ mayExist, changes }) => (mayExist ? changes : []));
  let existingActivities: Map<string, ExistingActivity>;
  try {
    existingActivities = await findExistingActivities(writer, lookupChanges);
  } catch (error) {
    const changes = attempts.flatMap((attempt) => attempt.changes);
    changes.forEach(({ key }) => results.set(key, { id: null, error }));
    return;
  }

  const creations: Keyed<RecordWrite>[] = [];
  const updates: Keyed<RecordWrite>[] = [];
  const deletions: Keyed<string>[] = [];
  for (const { changes, maxEventDayCount } of attempts) {
    for (const { key, kind, activity } of changes) {
      const existing = existingActivities.get(key);
      const isCompletedFollowUp = kind === "followUp" && existing?.IsClosed;
      results.set(key, { id: null, error: null });
      if (activity) {
        const payload = toRecordWrite(schema, { key, activity, existing, maxEventDayCount });
        (existing ? updates : creations).push({ key, payload });
      } else if (existing && !isCompletedFollowUp) {
        deletions.push({ key, payload: existing.Id });
      }
    }
  }

  // In sequence: concurrent writes under one account contend for its row lock.
  await sendCollections(writer, sortByType(creations), client.createRecords, results);
  await sendCollections(writer, sortByType(updates), client.updateRecords, results);
  await sendCollections(writer, deletions, client.deleteRecords, results);
  for (const { key } of deletions) {
    const error = results.get(key)?.error;
    results.set(key, { id: null, error: isRefusal(error, "ENTITY_IS_DELETED") ? null : error });
  }
};

const isMultiDay = ({ activity }: ActivityChange): boolean => {
  if (activity?.kind !== "meeting") return false;
  const { allDay, startAt, endAt } = activity;
  return allDay ? allDay.lastDate > allDay.firstDate : endAt - startAt > DAY_MS;
};

/** Returns the attempt that corrects a refusal of `attempt`, if one can. */
const getCorrection = (attempt: Attempt, results: Results): Attempt[] => {
  const wasRefused = ({ key }: ActivityChange, code: string): boolean =>
    isRefusal(results.get(key)?.error, code);

  // An earlier request committed although its response was lost.
  if (attempt.changes.some((change) => wasRefused(change, "DUPLICATE_VALUE"))) {
    return [{ ...attempt, mayExist: true }];
  }
  // No API reports whether the org allows multi-day events.
  const isTooLong = attempt.changes.some(
    (change) => isMultiDay(change) && wasRefused(change, "FIELD_INTEGRITY_EXCEPTION"),
  );
  return isTooLong && attempt.maxEventDayCount > 1
    ? [{ ...attempt, mayExist: true, maxEventDayCount: 1 }]
    : [];
};

/** The first round, and one for each kind of correction. */
const MAX_ROUND_COUNT = 3;

/** Brings the CRM to the state of `plans`. Returns the result of each change by external key. */
export const writeActivities = async (
  writer: ActivityWriter,
  plans: ActivityPlan[],
): Promise<Results> => {
  const results: Results = new Map();
  let attempts = plans.map((plan) => ({ ...plan, maxEventDayCount: MAX_EVENT_DAY_COUNT }));
  for (let round = 0; round < MAX_ROUND_COUNT && attempts.length > 0; round += 1) {
    await runAttempts(writer, attempts, results);
    attempts = attempts.flatMap((attempt) => getCorrection(attempt, results));
  }
  return results;
};
