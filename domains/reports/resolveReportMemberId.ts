import { canViewTeam, type Member } from "../accounts/member";
import { OperationError } from "../shared/operation";

/** Returns whose figures `caller` gets: one member's id, or null for the team's. A rep gets their own. */
export const resolveReportMemberId = (
  caller: Pick<Member, "id" | "role">,
  requestedMemberId: string | null,
): string | null => {
  if (canViewTeam(caller)) return requestedMemberId;
  if (requestedMemberId !== null && requestedMemberId !== caller.id)
    throw new OperationError("forbidden");
  return caller.id;
};
