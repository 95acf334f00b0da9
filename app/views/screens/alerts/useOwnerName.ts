import type { Alert } from "@ringnote/domains/alerts/alert";
import { useMemberName } from "../../hooks/useMemberName";
import { useMembership } from "../../hooks/useSession";

/** Returns the name of the teammate who owns `alert`, or null for the member's own alert. */
export const useOwnerName = ({ memberId }: Alert): string | null => {
  const isOwn = useMembership().member.id === memberId;
  return useMemberName(isOwn ? null : memberId);
};
