import type { Member } from "@ringnote/domains/accounts/member";
import { getMemberPath } from "@ringnote/domains/shared/paths";
import { useLiveDocument } from "./useLiveQuery";

/** Returns null until the member has loaded, and for a null `memberId`. */
export const useMemberName = (memberId: string | null): string | null =>
  useLiveDocument<Member>(memberId === null ? null : getMemberPath(memberId))?.displayName ?? null;
