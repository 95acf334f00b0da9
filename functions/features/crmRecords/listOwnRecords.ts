import type { Member } from "@ringnote/domains/accounts/member";
import type { OwnRecordPage } from "@ringnote/domains/crm/operations";
import { difference } from "es-toolkit";
import { FieldPath } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { readDocuments, readDocumentsById } from "../../core/documents";
import { getRecordCollection, toCrmRecord } from "./indexDocuments";
import { assertIndexComplete, getCrmUserId } from "./preconditions";
import { filterReadable } from "./recordAccess";
import { readRecordIdsByKeys } from "./recordKeys";

const OWN_RECORD_PAGE_SIZE = 500;

const MAX_OWN_RECORD_PAGE_COUNT = 10;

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
