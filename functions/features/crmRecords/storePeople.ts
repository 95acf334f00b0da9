import { isDeepStrictEqual } from "node:util";
import { getRegistrableDomain } from "@ringnote/domains/crm/companyDomain";
import type { IndexedCrmRecord } from "@ringnote/domains/crm/crmRecord";
import { normalizeEmailAddress } from "@ringnote/domains/email/address";
import { normalizePhoneNumber } from "@ringnote/domains/phone/normalizePhoneNumber";
import type { CountryCode } from "libphonenumber-js/max";
import { writeInBatches } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import {
  getWorkspaceCollection,
  readDocumentsById,
  readMembers,
  readWorkspace,
} from "../../core/documents";
import type { SalesforcePerson } from "../../providers/salesforce/recordRows";
import { findCountryRegion } from "./countryRegion";
import { getAliasCollection, getRecordCollection, type SearchableRecord } from "./indexDocuments";
import { storeRecordKeys } from "./recordKeys";
import { buildSearchKeys } from "./searchKeys";

type RegionGetter = (person: SalesforcePerson) => CountryCode;

/** The region of a record's numbers is its country, else its owner's, else the workspace's. */
const createRegionGetter = async (
  context: ServerContext,
  workspaceId: string,
): Promise<RegionGetter> => {
  const [workspace, members] = await Promise.all([
    readWorkspace(context, workspaceId),
    readMembers(context, workspaceId),
  ]);
  const ownerRegions = new Map(members.map(({ crmUserId, region }) => [crmUserId, region]));
  return ({ country, ownerCrmUserId }) =>
    findCountryRegion(country) ?? ownerRegions.get(ownerCrmUserId) ?? workspace.region;
};

export const getSearchTexts = (record: IndexedCrmRecord): (string | null)[] => [
  record.firstName,
  record.lastName,
  ...record.emails,
  record.company,
];

export const toSearchableRecord = (record: IndexedCrmRecord): SearchableRecord => ({
  ...record,
  emailDomain: getRegistrableDomain(record.emails[0] ?? ""),
  searchKeys: buildSearchKeys(getSearchTexts(record), record.phonesE164),
});

const toIndexedRecord = (
  person: SalesforcePerson,
  region: CountryCode,
  fetchedAt: number,
): SearchableRecord => {
  const { modifiedAt, isRetired, successorId, email, phones, country, ...fields } = person;
  const phonesE164 = phones.map((phone) => normalizePhoneNumber(phone, region));
  return toSearchableRecord({
    ...fields,
    emails: [normalizeEmailAddress(email)].filter((address) => address !== null),
    phonesE164: [...new Set(phonesE164.filter((phone) => phone !== null))],
    fetchedAt,
  });
};

/** Ignores `lastActivityDate`, which every logged activity changes and no phone reads. */
const affectsPhones = (record: SearchableRecord, stored: SearchableRecord | undefined): boolean =>
  !stored ||
  !isDeepStrictEqual(stored, {
    ...record,
    fetchedAt: stored.fetchedAt,
    lastActivityDate: stored.lastActivityDate,
  });

export type StoredPeople = {
  /** The records that are not retired. */
  records: SearchableRecord[];
  /** Whether phones must match their unmatched items again. */
  hasChanged: boolean;
};

/** Writes those of `people` that differ from the index. */
export const storePeople = async (
  context: ServerContext,
  workspaceId: string,
  people: SalesforcePerson[],
): Promise<StoredPeople> => {
  if (people.length === 0) return { records: [], hasChanged: false };
  const collection = getRecordCollection(context, workspaceId);
  const [getRegion, storedRecords] = await Promise.all([
    createRegionGetter(context, workspaceId),
    readDocumentsById(
      collection,
      people.map(({ id }) => id),
    ),
  ]);
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));
  const toRecord = (person: SalesforcePerson): SearchableRecord =>
    toIndexedRecord(person, getRegion(person), context.getTime());

  const records = people.filter(({ isRetired }) => !isRetired).map(toRecord);
  const changed = records.filter((record) => {
    const stored = storedById.get(record.id);
    return affectsPhones(record, stored) || record.lastActivityDate !== stored?.lastActivityDate;
  });
  const removed = people.filter(({ id, isRetired }) => isRetired && storedById.has(id));
  const aliases = people.flatMap((person) => {
    const { id, isRetired, successorId } = person;
    if (!isRetired || !successorId) return [];
    const { emails, phonesE164 } = toRecord(person);
    return [{ id, successorId, emails, phonesE164 }];
  });

  await writeInBatches(context, aliases, (batch, alias) =>
    batch.set(getAliasCollection(context, workspaceId).doc(alias.id), alias),
  );
  await storeRecordKeys(context, workspaceId, changed, storedById);
  await writeInBatches(context, changed, (batch, item) => batch.set(collection.doc(item.id), item));
  await writeInBatches(context, removed, (batch, { id }) => batch.delete(collection.doc(id)));
  const hasChanged =
    removed.length > 0 || changed.some((item) => affectsPhones(item, storedById.get(item.id)));
  return { records, hasChanged };
};

export const markIndexChanged = async (
  context: ServerContext,
  workspaceId: string,
): Promise<void> => {
  const reference = getWorkspaceCollection(context).doc(workspaceId);
  await reference.update({ crmIndexChangedAt: context.getTime() });
};
