import { deleteDocuments } from "../../core/batches";
import { getInteractionCollection, readDocuments } from "../../core/documents";
import type { MemberDataDeleter } from "../../core/feature";
import { getLedgerChangeCollection, getLedgerCollection, markLedgerChange } from "./ledgerStore";

/** Deletes the member's ledgers, and marks the interactions that remain so that they count again. */
export const resetLedgers: MemberDataDeleter = async (context, { id, workspaceId }) => {
  await deleteDocuments(
    context,
    getLedgerCollection(context, workspaceId).where("memberId", "==", id),
  );
  await deleteDocuments(
    context,
    getLedgerChangeCollection(context, workspaceId).where("memberId", "==", id),
  );

  const interactions = await readDocuments(
    getInteractionCollection(context, workspaceId).where("memberId", "==", id),
  );
  for (const after of interactions) {
    await markLedgerChange(context, { workspaceId, documentId: after.id, before: null, after });
  }
};
