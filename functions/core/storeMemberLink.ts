import type { Member } from "@ringnote/domains/accounts/member";
import type { ServerContext } from "./context";
import { getMemberCollection, getMemberQuery } from "./documents";

/**
 * Links `member` to the user `userId` of another service. Returns false when another member has
 * that user, or the member has left the workspace.
 */
export const storeMemberLink = (
  context: ServerContext,
  { id, workspaceId }: Member,
  field: "crmUserId" | "chatUserId",
  userId: string | null,
): Promise<boolean> =>
  context.firestore.runTransaction(async (transaction) => {
    const members = getMemberCollection(context);
    const { docs } = await transaction.get(getMemberQuery(context, workspaceId));
    const isTaken = docs.some(
      (other) => userId !== null && other.id !== id && other.data()[field] === userId,
    );
    if (isTaken || !docs.some((snapshot) => snapshot.id === id)) return false;
    transaction.update(members.doc(id), field, userId);
    return true;
  });
