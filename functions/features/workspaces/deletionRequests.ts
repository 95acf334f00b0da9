import type { Member } from "@ringnote/domains/accounts/member";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { Transaction } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { defineRootCollection } from "../../core/documents";

/** The member's interaction data is always deleted. Each scope adds to that. */
export type DeletionScope = "membership" | "workspace" | "account";

/** `deletionRequests/{userId}`. It exists until the deletion has completed. */
export type DeletionRequest = {
  userId: string;
  /** A copy, since the Member document may be deleted already. Null without a workspace. */
  member: Member | null;
  scopes: DeletionScope[];
  /** When the scheduled job resumes a deletion that has not completed. */
  resumeAt: number;
};

/** Gives the operation that made the request time to complete it before the job does. */
const RESUME_DELAY_MS = 2 * MINUTE_MS;

export const getDeletionRequestCollection =
  defineRootCollection<DeletionRequest>("deletionRequests");

export const addDeletionRequest = (
  context: ServerContext,
  transaction: Transaction,
  request: Omit<DeletionRequest, "resumeAt">,
): void => {
  transaction.set(getDeletionRequestCollection(context).doc(request.userId), {
    ...request,
    resumeAt: context.getTime() + RESUME_DELAY_MS,
  });
};
