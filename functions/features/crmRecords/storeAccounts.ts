import { isDeepStrictEqual } from "node:util";
import { getRegistrableDomain } from "@ringnote/domains/crm/companyDomain";
import { writeInBatches } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { readDocuments, readDocumentsById } from "../../core/documents";
import type { SalesforceAccount } from "../../providers/salesforce/recordRows";
import { getAccountCollection, getRecordCollection, type IndexedAccount } from "./indexDocuments";
import { buildSearchKeys } from "./searchKeys";
import { toSearchableRecord } from "./storePeople";

const toIndexedAccount = (account: SalesforceAccount): IndexedAccount => ({
  id: account.id,
  name: account.name,
  domain: getRegistrableDomain(account.website ?? ""),
  ownerCrmUserId: account.ownerCrmUserId,
  searchKeys: buildSearchKeys([account.name]),
});

/** Renaming an account does not change its contacts' `SystemModstamp`. */
const renameCompany = async (
  context: ServerContext,
  workspaceId: string,
  { id, name }: IndexedAccount,
): Promise<void> => {
  const records = getRecordCollection(context, workspaceId);
  const contacts = await readDocuments(records.where("accountId", "==", id));
  await writeInBatches(context, contacts, (batch, contact) =>
    batch.set(records.doc(contact.id), toSearchableRecord({ ...contact, company: name })),
  );
};

/** Writes those of `accounts` that differ from the index. */
export const storeAccounts = async (
  context: ServerContext,
  workspaceId: string,
  accounts: SalesforceAccount[],
): Promise<void> => {
  const collection = getAccountCollection(context, workspaceId);
  const storedAccounts = await readDocumentsById(
    collection,
    accounts.map(({ id }) => id),
  );
  const storedById = new Map(storedAccounts.map((account) => [account.id, account]));
  const deleted = accounts.filter(({ id, isDeleted }) => isDeleted && storedById.has(id));
  const changed = accounts
    .filter(({ isDeleted }) => !isDeleted)
    .map(toIndexedAccount)
    .filter((account) => !isDeepStrictEqual(account, storedById.get(account.id)));

  for (const account of changed) {
    const stored = storedById.get(account.id);
    if (stored && stored.name !== account.name) await renameCompany(context, workspaceId, account);
  }
  await writeInBatches(context, changed, (batch, item) => batch.set(collection.doc(item.id), item));
  await writeInBatches(context, deleted, (batch, { id }) => batch.delete(collection.doc(id)));
};
