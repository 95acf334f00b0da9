import type { Member } from "@ringnote/domains/accounts/member";
import { collection, query, where } from "firebase/firestore";
import { useMemo } from "react";
import { useLiveQuery } from "./useLiveQuery";
import { useRuntime } from "./useRuntime";
import { useMembership } from "./useSession";

/** Returns the workspace's members by name, or undefined until they load. */
export const useTeamMembers = (): Member[] | undefined => {
  const { firestore } = useRuntime().adapters.firebase;
  const workspaceId = useMembership().workspace.id;
  const memberQuery = useMemo(
    () => query(collection(firestore, "members"), where("workspaceId", "==", workspaceId)),
    [firestore, workspaceId],
  );
  const members = useLiveQuery<Member>(memberQuery);
  return useMemo(
    () =>
      members &&
      [...members].sort((first, second) => first.displayName.localeCompare(second.displayName)),
    [members],
  );
};
