import type { Member } from "@ringnote/domains/accounts/member";
import { getRegistrableDomain } from "@ringnote/domains/crm/companyDomain";
import type { ServerContext } from "../../core/context";
import { readDocuments, readDocumentsById } from "../../core/documents";
import {
  getAccountCollection,
  getRecordCollection,
  type IndexedAccount,
} from "../crmRecords/indexDocuments";
import { filterReadable } from "../crmRecords/recordAccess";

const MAX_READ_COUNT = 10;

/** Returns the readable accounts whose website has the domain of `address`, or else whose contacts do. */
export const findDomainAccounts = async (
  context: ServerContext,
  member: Member,
  address: string,
): Promise<IndexedAccount[]> => {
  const domain = getRegistrableDomain(address);
  if (!domain) return [];
  const accounts = getAccountCollection(context, member.workspaceId);
  const byWebsite = await readDocuments(
    accounts.where("domain", "==", domain).limit(MAX_READ_COUNT),
  );
  if (byWebsite.length > 0) return filterReadable(context, member, byWebsite);

  const contacts = await readDocuments(
    getRecordCollection(context, member.workspaceId)
      .where("emailDomain", "==", domain)
      .where("type", "==", "contact")
      .limit(MAX_READ_COUNT),
  );
  const accountIds = contacts.flatMap(({ accountId }) => accountId ?? []);
  return filterReadable(context, member, await readDocumentsById(accounts, accountIds));
};
