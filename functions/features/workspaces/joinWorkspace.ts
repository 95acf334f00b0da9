import { normalizeInviteCode } from "@ringnote/domains/accounts/inviteCode";
import type { Member } from "@ringnote/domains/accounts/member";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { getMemberCollection } from "../../core/documents";
import { enforceRateLimit, type RateLimit } from "../../core/rateLimit";
import { getInviteCodeCollection } from "./inviteCodes";
import { assertNoMembership, buildMember, type Applicant } from "./newMember";

const JOIN_RATE_LIMIT: RateLimit = { name: "join", maxRequestCount: 5, windowMs: 15 * MINUTE_MS };

/** Adds `applicant` as a rep to the workspace whose invite code is in `codeText`. */
export const joinWorkspace = async (
  context: ServerContext,
  applicant: Applicant,
  codeText: string,
): Promise<Member> => {
  await enforceRateLimit(context, JOIN_RATE_LIMIT, applicant.id);

  return context.firestore.runTransaction(async (transaction) => {
    await assertNoMembership(context, transaction, applicant.id);
    const reference = getInviteCodeCollection(context).doc(normalizeInviteCode(codeText));
    const invite = (await transaction.get(reference)).data();
    if (!invite) throw new OperationError("invite_code_unknown");

    const member = buildMember(
      { ...applicant, workspaceId: invite.workspaceId, role: "rep" },
      context.getTime(),
    );
    transaction.create(getMemberCollection(context).doc(member.id), member);
    return member;
  });
};
