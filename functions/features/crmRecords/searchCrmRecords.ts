import type { Member } from "@ringnote/domains/accounts/member";
import { getRecordName, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import type { CrmAccountReference } from "@ringnote/domains/crm/operations";
import { normalizePhoneNumber } from "@ringnote/domains/phone/normalizePhoneNumber";
import { OperationError } from "@ringnote/domains/shared/operation";
import { uniqBy } from "es-toolkit";
import { FieldPath, type Query } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { readDocuments } from "../../core/documents";
import {
  getAccountCollection,
  getRecordCollection,
  toCrmRecord,
  type SearchableRecord,
} from "./indexDocuments";
import { assertIndexComplete, getCrmUserId } from "./preconditions";
import { pullIndexOnMiss } from "./pullIndex";
import { checkRecordAccess, type OwnedRecord } from "./recordAccess";
import { parseSearchQuery } from "./searchKeys";
import { getSearchTexts } from "./storePeople";

const MAX_RESULT_COUNT = 25;
/** More than `MAX_RESULT_COUNT`, because the literal and access filters run after the query. */
const MAX_READ_COUNT = 50;

type SearchTarget<Document> = {
  collection: Query<Document>;
  getTexts: (document: Document) => (string | null)[];
  getName: (document: Document) => string;
};

/** Empty `text` selects the member's own documents. */
const findDocuments = async <Document extends OwnedRecord>(
  { collection, getTexts }: SearchTarget<Document>,
  crmUserId: string,
  text: string,
): Promise<Document[]> => {
  const { keys, matchesTexts } = parseSearchQuery(text);
  if (text !== "" && keys.length === 0) return [];
  const query = keys.reduce(
    (filtered, key) => filtered.where(new FieldPath("searchKeys", key), "==", true),
    collection.limit(MAX_READ_COUNT),
  );
  const ownQuery = query.where("ownerCrmUserId", "==", crmUserId);
  if (text === "") return readDocuments(ownQuery);

  const documents = await readDocuments(query);
  // For a common word, other owners' documents can fill the limit.
  const ownDocuments = documents.length === MAX_READ_COUNT ? await readDocuments(ownQuery) : [];
  return uniqBy([...ownDocuments, ...documents], ({ id }) => id).filter((document) =>
    matchesTexts(getTexts(document)),
  );
};

/** Returns the readable matches by name, the member's own first. */
const searchIndex = async <Document extends OwnedRecord>(
  context: ServerContext,
  member: Member,
  target: SearchTarget<Document>,
  text: string,
): Promise<Document[]> => {
  const { workspaceId } = member;
  const crmUserId = await getCrmUserId(context, member);
  const [indexed] = await Promise.all([
    findDocuments(target, crmUserId, text),
    assertIndexComplete(context, workspaceId),
  ]);
  const isPulled =
    indexed.length === 0 && (await pullIndexOnMiss(context, workspaceId)) === "pulled";
  const records = isPulled ? await findDocuments(target, crmUserId, text) : indexed;

  const canRead = await checkRecordAccess(context, workspaceId, [{ member, records }]);
  const readable = records.filter((record) => canRead(member, record));
  if (readable.length === 0 && records.some((record) => canRead(member, record) === null)) {
    throw new OperationError("crm_unavailable");
  }
  const getRank = (record: Document): number => (record.ownerCrmUserId === crmUserId ? 0 : 1);
  return readable
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        target.getName(first).localeCompare(target.getName(second)),
    )
    .slice(0, MAX_RESULT_COUNT);
};

/** Each word of `text` is the start of a word of the name, company or address; or it is a number. */
export const searchCrmRecords = async (
  context: ServerContext,
  member: Member,
  text: string,
): Promise<CrmRecord[]> => {
  const collection = getRecordCollection(context, member.workspaceId);
  const target: SearchTarget<SearchableRecord> = {
    collection,
    getTexts: getSearchTexts,
    getName: getRecordName,
  };
  const phoneE164 = text.includes("@") ? null : normalizePhoneNumber(text, member.region);
  return (await searchIndex(context, member, target, phoneE164 ?? text)).map(toCrmRecord);
};

export const searchAccounts = async (
  context: ServerContext,
  member: Member,
  text: string,
): Promise<CrmAccountReference[]> => {
  const accounts = await searchIndex(
    context,
    member,
    {
      collection: getAccountCollection(context, member.workspaceId),
      getTexts: ({ name }) => [name],
      getName: ({ name }) => name,
    },
    text,
  );
  return accounts.map(({ id, name }) => ({ id, name }));
};
