import type { Member } from "@ringnote/domains/accounts/member";
import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import type { OwnRecordPage, PhoneLookupResult } from "@ringnote/domains/crm/operations";
import { difference, uniq } from "es-toolkit";
import { FieldPath } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { readDocuments, readDocumentsById } from "../../core/documents";
import { getRecordCollection, toCrmRecord } from "./indexDocuments";
import { lookUpRecords } from "./matchCounterparts";
import { assertIndexComplete, getCrmUserId } from "./preconditions";
import { checkRecordAccess, filterReadable } from "./recordAccess";
import { readRecordIdsByKeys } from "./recordKeys";

const OWN_RECORD_PAGE_SIZE = 500;
const MAX_OWN_RECORD_PAGE_COUNT = 10;

/** `phonesE164` can be personal numbers: nothing here may store or log them. */
export const lookUpPhoneNumbers = async (
  context: ServerContext,
  member: Member,
  phonesE164: string[],
): Promise<PhoneLookupResult> => {
  const { workspaceId } = member;
  const requests = phonesE164.map((phoneE164) => ({ phoneE164 }));
  const { recordsByKey, areMissesFinal } = await lookUpRecords(context, workspaceId, requests);
  const records = [...recordsByKey.values()].flat();
  const canRead = await checkRecordAccess(context, workspaceId, [{ member, records }]);

  const resultsById = new Map<string, CrmRecord>();
  const unresolvedPhonesE164: string[] = [];
  for (const phoneE164 of phonesE164) {
    const found = recordsByKey.get(phoneE164);
    if (found ? found.some((record) => canRead(member, record) === null) : !areMissesFinal) {
      unresolvedPhonesE164.push(phoneE164);
      continue;
    }
    for (const record of found?.filter((candidate) => canRead(member, candidate)) ?? []) {
      // The survivor of a merge or a conversion can lack the number that led to it.
      const knownPhones = (resultsById.get(record.id) ?? record).phonesE164;
      resultsById.set(record.id, { ...record, phonesE164: uniq([...knownPhones, phoneE164]) });
    }
  }
  return { records: [...resultsById.values()], unresolvedPhonesE164 };
};

/** `cursor` is the number of pages read and the last id, as in `2:003000100000123AAA`. */
export const listOwnRecords = async (
  context: ServerContext,
  member: Member,
  cursor: string | null,
): Promise<OwnRecordPage> => {
  const crmUserId = await getCrmUserId(context, member);
  await assertIndexComplete(context, member.workspaceId);
  const [, previousPageCount = "0", afterId] = /^(\d+):(\w+)$/.exec(cursor ?? "") ?? [];
  const collection = getRecordCollection(context, member.workspaceId);
  const query = collection
    .where("ownerCrmUserId", "==", crmUserId)
    .orderBy(FieldPath.documentId())
    .limit(OWN_RECORD_PAGE_SIZE);
  const ownRecords = await readDocuments(afterId ? query.startAfter(afterId) : query);

  // With only one of the records that share a number, the phone would match where the server won't.
  const phones = ownRecords.flatMap(({ phonesE164 }) => phonesE164);
  const sharingIds = await readRecordIdsByKeys(context, member.workspaceId, phones);
  const ownIds = ownRecords.map(({ id }) => id);
  const sharingRecords = await readDocumentsById(collection, difference(sharingIds, ownIds));
  const readableRecords = await filterReadable(context, member, sharingRecords);

  const pageCount = Number(previousPageCount) + 1;
  const hasMore =
    ownRecords.length === OWN_RECORD_PAGE_SIZE && pageCount < MAX_OWN_RECORD_PAGE_COUNT;
  return {
    records: [...ownRecords, ...readableRecords].map(toCrmRecord),
    nextCursor: hasMore ? `${pageCount}:${ownRecords.at(-1)?.id}` : null,
  };
};
