import { getRecordName, type CrmRecord } from "../crm/crmRecord";
import { foldSearchText } from "../crm/searchText";

const MAX_RESULT_COUNT = 25;
const PHONE_QUERY = /^[\d\s()+./-]+$/;

export type RecordIndex = {
  findByPhone: (phoneE164: string) => CrmRecord[];
  /** Returns, in index order, the first records that contain every word of `text`. */
  search: (text: string) => CrmRecord[];
};

/** An index is rebuilt from mostly the same records, and folding is the expensive step. */
const searchTextByRecord = new WeakMap<CrmRecord, string>();

const getSearchText = (record: CrmRecord): string => {
  const cachedText = searchTextByRecord.get(record);
  if (cachedText !== undefined) return cachedText;
  const fields = [getRecordName(record), record.company, ...record.emails, ...record.phonesE164];
  const searchText = foldSearchText(fields.join(" "));
  searchTextByRecord.set(record, searchText);
  return searchText;
};

/** A typed number loses its punctuation and trunk prefix, which E.164 does not have. */
const getSearchWords = (text: string): string[] => {
  const digits = PHONE_QUERY.test(text) ? text.replace(/\D/g, "").replace(/^0+/, "") : "";
  return digits ? [digits] : foldSearchText(text).split(" ");
};

export const createRecordIndex = (records: readonly CrmRecord[]): RecordIndex => {
  const recordsByPhone = new Map<string, CrmRecord[]>();
  for (const record of records) {
    for (const phoneE164 of new Set(record.phonesE164)) {
      recordsByPhone.set(phoneE164, [...(recordsByPhone.get(phoneE164) ?? []), record]);
    }
  }

  return {
    findByPhone: (phoneE164) => recordsByPhone.get(phoneE164) ?? [],
    search: (text) => {
      const words = getSearchWords(text);
      const results: CrmRecord[] = [];
      for (const record of records) {
        const searchText = getSearchText(record);
        if (words.every((word) => searchText.includes(word))) results.push(record);
        if (results.length === MAX_RESULT_COUNT) break;
      }
      return results;
    },
  };
};
