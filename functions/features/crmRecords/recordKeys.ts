import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { difference } from "es-toolkit";
import { FieldValue } from "firebase-admin/firestore";
import { writeInBatches } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { defineWorkspaceCollection, readDocumentsById } from "../../core/documents";
import type { SearchableRecord } from "./indexDocuments";

/**
 * `workspaces/{workspaceId}/crmRecordKeys/{id}`: the records that have or once had one number or
 * address. Any number of keys is then one request, where a query takes at most 30.
 */
type RecordKey = { recordIds: string[] };

export const getRecordKeyCollection = defineWorkspaceCollection<RecordKey>("crmRecordKeys");

const getKeyId = (key: string): string => deriveId("recordKey", key);

const listKeys = (record: SearchableRecord | undefined): string[] =>
  record ? [...record.phonesE164, ...record.emails] : [];

/** Adds the keys that `records` have gained. It precedes their write, so a repeated run finds them new. */
export const storeRecordKeys = (
  context: ServerContext,
  workspaceId: string,
  records: SearchableRecord[],
  storedById: Map<string, SearchableRecord>,
): Promise<void> => {
  const collection = getRecordKeyCollection(context, workspaceId);
  const additions = records.flatMap((record) =>
    difference(listKeys(record), listKeys(storedById.get(record.id))).map((key) => ({
      key,
      recordId: record.id,
    })),
  );
  return writeInBatches(context, additions, (batch, { key, recordId }) =>
    batch.set(
      collection.doc(getKeyId(key)),
      { recordIds: FieldValue.arrayUnion(recordId) },
      { merge: true },
    ),
  );
};

/** The result can name a record that has lost the key or no longer exists. */
export const readRecordIdsByKeys = async (
  context: ServerContext,
  workspaceId: string,
  keys: string[],
): Promise<string[]> => {
  const collection = getRecordKeyCollection(context, workspaceId);
  return (await readDocumentsById(collection, keys.map(getKeyId))).flatMap(
    ({ recordIds }) => recordIds,
  );
};
