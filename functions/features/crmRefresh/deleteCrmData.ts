import { deleteDocuments } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { getOpportunityCollection } from "../../core/documents";
import {
  getAccountCollection,
  getAliasCollection,
  getIndexStateCollection,
  getRecordCollection,
} from "../crmRecords/indexDocuments";
import { getRecordKeyCollection } from "../crmRecords/recordKeys";
import { getSnapshotHashCollection } from "./storeSnapshots";

/** Deletes the workspace's copy of Salesforce data and ends its refreshes. */
export const deleteCrmData = async (context: ServerContext, workspaceId: string): Promise<void> => {
  await getIndexStateCollection(context).doc(workspaceId).delete();
  await Promise.all([
    deleteDocuments(context, getRecordCollection(context, workspaceId)),
    deleteDocuments(context, getRecordKeyCollection(context, workspaceId)),
    deleteDocuments(context, getSnapshotHashCollection(context, workspaceId)),
    deleteDocuments(context, getAliasCollection(context, workspaceId)),
    deleteDocuments(context, getAccountCollection(context, workspaceId)),
    deleteDocuments(context, getOpportunityCollection(context, workspaceId)),
  ]);
};
