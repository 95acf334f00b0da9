import { createRecordIndex, type RecordIndex } from "@ringnote/domains/capture/recordIndex";
import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { Mutex } from "async-mutex";
import type { MemberContext } from "../runtime/memberContext";
import { createShapeListSchema } from "../storage/shapeSchema";
import { loadStoredCollection, toCollectionFormat } from "../storage/storedCollection";

export const MAX_CACHED_RECORD_COUNT = 5000;
/** Keeps each value near 100 kB, and lets one changed record rewrite one value. */
const CHUNK_COUNT = 16;
const USED_RECORD_RETENTION_MS = 30 * DAY_MS;

/** `usedAt` is 0 for an own record that the member has not used. */
type CachedRecord = CrmRecord & { usedAt: number };

const CHUNK_FORMAT = toCollectionFormat<CachedRecord[]>({
  version: 1,
  schema: createShapeListSchema<CachedRecord>({
    id: "string",
    type: "string",
    firstName: "string",
    lastName: "string",
    emails: "array",
    phonesE164: "array",
    usedAt: "number",
  }),
});

/** The member's own and recently used CRM records, most recently used first. */
export type RecordCache = RecordIndex & {
  /** Adds `records`, and removes the other records that have one of `replacedNumbers`. */
  addUsedRecords: (records: CrmRecord[], replacedNumbers?: string[]) => Promise<void>;
  replaceOwnRecords: (records: CrmRecord[]) => Promise<void>;
  clear: () => Promise<void>;
};

const getChunkIndex = (recordId: string): number =>
  [...recordId].reduce((sum, character) => sum + character.charCodeAt(0), 0) % CHUNK_COUNT;

const compareByUse = (first: CachedRecord, second: CachedRecord): number =>
  second.usedAt - first.usedAt;

const hasSameRecords = (first: CachedRecord[], second: CachedRecord[]): boolean => {
  const firstRecords = new Set(first);
  return first.length === second.length && second.every((record) => firstRecords.has(record));
};

export const loadRecordCache = async (context: MemberContext): Promise<RecordCache> => {
  const { getTime } = context.adapters;
  const mutex = new Mutex();
  const keyPrefix = context.getKey("records/");
  const chunks = await loadStoredCollection(context.storage, keyPrefix, CHUNK_FORMAT);
  let records = chunks.getAll().flat().sort(compareByUse);
  let index = createRecordIndex(records);

  /** The index changes before the write, so that matching works when storage is full. */
  const setRecords = async (nextRecords: CachedRecord[]): Promise<void> => {
    records = nextRecords.sort(compareByUse).slice(0, MAX_CACHED_RECORD_COUNT);
    index = createRecordIndex(records);
    const nextChunks = Array.from({ length: CHUNK_COUNT }, (): CachedRecord[] => []);
    for (const record of records) nextChunks[getChunkIndex(record.id)]?.push(record);
    await mutex.runExclusive(async () => {
      for (const [chunkIndex, nextChunk] of nextChunks.entries()) {
        await chunks.update(String(chunkIndex), (chunk) =>
          hasSameRecords(chunk ?? [], nextChunk) ? chunk : nextChunk,
        );
      }
    });
  };

  return {
    findByPhone: (phoneE164) => index.findByPhone(phoneE164),
    search: (text) => index.search(text),
    addUsedRecords: async (usedRecords, replacedNumbers = []) => {
      const replacedRecords = replacedNumbers.flatMap(index.findByPhone);
      const removedIds = new Set([...usedRecords, ...replacedRecords].map(({ id }) => id));
      if (removedIds.size === 0) return;
      await setRecords([
        ...usedRecords.map((record) => ({ ...record, usedAt: getTime() })),
        ...records.filter(({ id }) => !removedIds.has(id)),
      ]);
    },
    replaceOwnRecords: (ownRecords) => {
      const recentRecords = records.filter(
        ({ usedAt }) => usedAt > getTime() - USED_RECORD_RETENTION_MS,
      );
      const recordsById = new Map(recentRecords.map((record) => [record.id, record]));
      for (const record of ownRecords) {
        recordsById.set(record.id, { ...record, usedAt: recordsById.get(record.id)?.usedAt ?? 0 });
      }
      return setRecords([...recordsById.values()]);
    },
    clear: () => setRecords([]),
  };
};
