import type { Profile } from "@ringnote/domains/accounts/forms";
import type { Member } from "@ringnote/domains/accounts/member";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { Transaction } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { getMemberCollection } from "../../core/documents";
import type { User } from "../../core/operations";
import { getDeletionRequestCollection } from "./deletionRequests";

/** A signed-in user with a verified email address who has no workspace yet. */
export type Applicant = Profile & Pick<Member, "id" | "email">;

/** The Salesforce and Slack users are linked by this address, so it must be verified. */
export const toApplicant = (user: User, { displayName, timezone, region }: Profile): Applicant => {
  if (!user.email || !user.isEmailVerified) throw new OperationError("email_unverified");
  return { id: user.id, email: user.email.toLowerCase(), displayName, timezone, region };
};

export const buildMember = (
  fields: Applicant & Pick<Member, "workspaceId" | "role">,
  now: number,
): Member => ({
  crmUserId: null,
  chatUserId: null,
  joinedAt: now,
  captureAfter: 0,
  mutedNotifications: [],
  quietHoursEnabled: true,
  ...fields,
});

export const assertNoMembership = async (
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> => {
  const member = await transaction.get(getMemberCollection(context).doc(userId));
  if (member.exists) throw new OperationError("already_member");

  // An unfinished deletion would also delete the documents of the new membership.
  const deletionRequest = await transaction.get(getDeletionRequestCollection(context).doc(userId));
  if (deletionRequest.exists) throw new OperationError("deletion_in_progress");
};
