import type { Member } from "@ringnote/domains/accounts/member";
import type { Alert } from "@ringnote/domains/alerts/alert";
import { getMemberPath } from "@ringnote/domains/shared/paths";
import { useLiveDocument } from "../../hooks/useLiveQuery";
import { useMembership } from "../../hooks/useSession";

/** Returns the name of the teammate who owns `alert`, or null for the member's own alert. */
export const useOwnerName = (alert: Alert): string | null => {
  const isOwn = useMembership().member.id === alert.memberId;
  return useLiveDocument<Member>(isOwn ? null : getMemberPath(alert.memberId))?.displayName ?? null;
};
