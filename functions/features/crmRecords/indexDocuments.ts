import type { CrmRecord, IndexedCrmRecord } from "@ringnote/domains/crm/crmRecord";
import type { ServerContext } from "../../core/context";
import {
  defineRootCollection,
  defineWorkspaceCollection,
  readDocument,
} from "../../core/documents";
import type { CurrencySetup } from "../../providers/salesforce/opportunities";
import type { ChangeCursors } from "../../providers/salesforce/recordQueries";
import type { SearchKeys } from "./searchKeys";

export type SearchableRecord = IndexedCrmRecord & {
  /** The registrable domain of the record's address. */
  emailDomain: string | null;
  searchKeys: SearchKeys;
};

/** `workspaces/{workspaceId}/crmAccounts/{id}`. */
export type IndexedAccount = {
  id: string;
  name: string;
  /** The registrable domain of the account's website. */
  domain: string | null;
  ownerCrmUserId: string;
  searchKeys: SearchKeys;
};

/** `workspaces/{workspaceId}/crmRecordAliases/{id}`: a merged record or a converted lead. */
export type RecordAlias = Pick<CrmRecord, "id" | "emails" | "phonesE164"> & { successorId: string };

/** `crmIndexes/{workspaceId}`. No client reads it. */
export type IndexState = {
  cursors: ChangeCursors;
  /** False until one pull has read every record. */
  isComplete: boolean;
  /** When a miss last started a pull that succeeded. */
  missPulledAt: number;
  nextRefreshAt: number;
  currencySetup: (CurrencySetup & { fetchedAt: number }) | null;
};

const INITIAL_INDEX_STATE: IndexState = {
  cursors: {},
  isComplete: false,
  missPulledAt: 0,
  nextRefreshAt: 0,
  currencySetup: null,
};

export const getRecordCollection = defineWorkspaceCollection<SearchableRecord>("crmRecords");
export const getAccountCollection = defineWorkspaceCollection<IndexedAccount>("crmAccounts");
export const getAliasCollection = defineWorkspaceCollection<RecordAlias>("crmRecordAliases");

export const getIndexStateCollection = defineRootCollection<Partial<IndexState>>("crmIndexes");

export const readIndexState = async (
  context: ServerContext,
  workspaceId: string,
): Promise<IndexState> => ({
  ...INITIAL_INDEX_STATE,
  ...(await readDocument(getIndexStateCollection(context).doc(workspaceId))),
});

/** Merges nested fields, so `changes.cursors` can hold a single cursor. */
export const updateIndexState = async (
  context: ServerContext,
  workspaceId: string,
  changes: Partial<IndexState>,
): Promise<void> => {
  await getIndexStateCollection(context).doc(workspaceId).set(changes, { merge: true });
};

/** Returns the fields that the app receives. */
export const toCrmRecord = (record: SearchableRecord): CrmRecord => {
  const { emailDomain, searchKeys, createdAt, lastActivityDate, ...crmRecord } = record;
  return crmRecord;
};
