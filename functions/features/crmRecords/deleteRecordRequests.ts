import { deleteDocuments } from "../../core/batches";
import type { MemberDataDeleter } from "../../core/feature";
import { getCreateRequestCollection } from "./createCrmRecord";
import { getAccessCollection } from "./recordAccess";

/** Deletes what shows which records the member looked up or created. */
export const deleteRecordRequests: MemberDataDeleter = async (context, { id }) => {
  await deleteDocuments(context, getAccessCollection(context, id));
  await deleteDocuments(context, getCreateRequestCollection(context, id));
};
