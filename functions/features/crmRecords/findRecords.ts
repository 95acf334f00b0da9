import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import { uniqBy } from "es-toolkit";
import { readByValues } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { getOpportunityCollection, readDocumentsById } from "../../core/documents";
import { getAliasCollection, getRecordCollection, toCrmRecord } from "./indexDocuments";
import { readRecordIdsByKeys } from "./recordKeys";

/** A converted lead's contact can be merged, and the retained contact merged again. */
const MAX_ALIAS_DEPTH = 5;

type KeyField = "emails" | "phonesE164";

/** Maps each of `ids` to its record, or to the record that survived its merge or conversion. */
export const findRecordsById = async (
  context: ServerContext,
  workspaceId: string,
  ids: string[],
  depth = 0,
): Promise<Map<string, CrmRecord>> => {
  const records = await readDocumentsById(getRecordCollection(context, workspaceId), ids);
  const recordsById = new Map(records.map((record) => [record.id, toCrmRecord(record)]));
  const missingIds = ids.filter((id) => !recordsById.has(id));
  if (missingIds.length === 0 || depth === MAX_ALIAS_DEPTH) return recordsById;

  const aliases = await readDocumentsById(getAliasCollection(context, workspaceId), missingIds);
  const successorIds = aliases.map(({ successorId }) => successorId);
  const successors = await findRecordsById(context, workspaceId, successorIds, depth + 1);
  for (const { id, successorId } of aliases) {
    const successor = successors.get(successorId);
    if (successor) recordsById.set(id, successor);
  }
  return recordsById;
};

/**
 * Maps each of `keys` that some record has to those records. A key that only a merged record or a
 * converted lead had maps to the surviving record.
 */
export const findRecordsByKey = async (
  context: ServerContext,
  workspaceId: string,
  field: KeyField,
  keys: string[],
): Promise<Map<string, CrmRecord[]>> => {
  const recordsByKey = new Map<string, CrmRecord[]>();
  const addRecord = (key: string, record: CrmRecord): void => {
    const others = (recordsByKey.get(key) ?? []).filter(({ id }) => id !== record.id);
    recordsByKey.set(key, [...others, record]);
  };

  const keySet = new Set(keys);
  const collection = getRecordCollection(context, workspaceId);
  const recordIds = await readRecordIdsByKeys(context, workspaceId, keys);
  for (const record of await readDocumentsById(collection, recordIds)) {
    record[field]
      .filter((key) => keySet.has(key))
      .forEach((key) => addRecord(key, toCrmRecord(record)));
  }

  const missingKeys = keys.filter((key) => !recordsByKey.has(key));
  const aliasCollection = getAliasCollection(context, workspaceId);
  const aliases = await readByValues(aliasCollection, field, "array-contains-any", missingKeys);
  const successorIds = aliases.map(({ successorId }) => successorId);
  const successors = await findRecordsById(context, workspaceId, successorIds);
  for (const alias of aliases) {
    const successor = successors.get(alias.successorId);
    const aliasKeys = alias[field].filter((key) => missingKeys.includes(key));
    if (successor) aliasKeys.forEach((key) => addRecord(key, successor));
  }
  return recordsByKey;
};

/** Returns the open opportunities of the accounts of `records`, and those where one has a role. */
export const findOpportunities = async (
  context: ServerContext,
  workspaceId: string,
  records: CrmRecord[],
): Promise<OpportunitySnapshot[]> => {
  const collection = getOpportunityCollection(context, workspaceId);
  const contactIds = records.filter(({ type }) => type === "contact").map(({ id }) => id);
  const accountIds = records.map(({ accountId }) => accountId).filter((id) => id !== null);
  const results = await Promise.all([
    readByValues(collection, "contactIds", "array-contains-any", contactIds),
    readByValues(collection, "accountId", "in", accountIds),
  ]);
  return uniqBy(results.flat(), ({ id }) => id);
};

/** True also for a record that some members may not read. */
export const hasRecordWithEmail = async (
  context: ServerContext,
  workspaceId: string,
  email: string,
): Promise<boolean> => (await findRecordsByKey(context, workspaceId, "emails", [email])).has(email);
