import type { CrmRecord } from "../crm/crmRecord";
import { foldLetters, foldSearchText, getSearchDigits } from "../shared/searchText";

const MAX_RESULT_COUNT = 25;

export type RecordIndex = {
  findByPhone: (phoneE164: string) => CrmRecord[];
  /** Returns, in index order, the first records that contain every word of `text`. */
  search: (text: string) => CrmRecord[];
};

/** No Salesforce field can hold this character. */
const RECORD_SEPARATOR = "\0";

const joinFields = ({ firstName, lastName, company, emails, phonesE164 }: CrmRecord): string =>
  `${firstName} ${lastName} ${company ?? ""} ${emails.join(" ")} ${phonesE164.join(" ")}`;

/** Without a JIT compiler, folding one long string is several times faster than many short ones. */
const listSearchTexts = (records: readonly CrmRecord[]): string[] =>
  foldLetters(records.map(joinFields).join(RECORD_SEPARATOR)).split(RECORD_SEPARATOR);

const getSearchWords = (text: string): string[] => {
  const digits = getSearchDigits(text);
  return digits ? [digits] : foldSearchText(text).split(" ");
};

export const createRecordIndex = (records: readonly CrmRecord[]): RecordIndex => {
  const recordsByPhone = new Map<string, CrmRecord[]>();
  for (const record of records) {
    for (const phoneE164 of new Set(record.phonesE164)) {
      recordsByPhone.set(phoneE164, [...(recordsByPhone.get(phoneE164) ?? []), record]);
    }
  }

  let searchTexts: string[] | undefined;

  return {
    findByPhone: (phoneE164) => recordsByPhone.get(phoneE164) ?? [],
    search: (text) => {
      const texts = (searchTexts ??= listSearchTexts(records));
      const [firstWord = "", ...otherWords] = getSearchWords(text);
      const hasWords = (searchText = ""): boolean =>
        searchText.includes(firstWord) && otherWords.every((word) => searchText.includes(word));
      return records.filter((_, index) => hasWords(texts[index])).slice(0, MAX_RESULT_COUNT);
    },
  };
};
