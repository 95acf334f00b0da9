import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";

/** The collections whose documents have an `expiresAt`. Each needs a collection-group index. */
const EXPIRING_COLLECTIONS = [
  "chatRequests",
  "crmAccess",
  "crmCreateRequests",
  "leases",
  "oauthStates",
  "rateLimits",
];

const MAX_DELETIONS_PER_COLLECTION = 1000;

const deleteExpired = async (context: ServerContext, collection: string): Promise<void> => {
  const { docs } = await context.firestore
    .collectionGroup(collection)
    .where("expiresAt", "<=", context.getTime())
    .select()
    .limit(MAX_DELETIONS_PER_COLLECTION)
    .get();
  // The precondition keeps a lease or a rate limit window that was renewed since the query.
  await Promise.all(
    docs.map(({ ref, updateTime }) =>
      tryConditionalWrite(ref.delete({ lastUpdateTime: updateTime })),
    ),
  );
};

export const deleteExpiredDocuments = async (context: ServerContext): Promise<void> => {
  for (const collection of EXPIRING_COLLECTIONS) await deleteExpired(context, collection);
};
