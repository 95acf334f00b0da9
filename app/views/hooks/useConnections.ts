import type { Connection } from "@ringnote/domains/connections/connection";
import { getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import { collection, query, where } from "firebase/firestore";
import { useMemo } from "react";
import { useLiveQuery } from "./useLiveQuery";
import { useRuntime } from "./useRuntime";
import { useMembership } from "./useSession";

/** Returns the member's live mailbox and calendar connections, or undefined until they load. */
export const useConnections = (): Connection[] | undefined => {
  const { firestore } = useRuntime().adapters.firebase;
  const { id, workspaceId } = useMembership().member;
  const connectionsQuery = useMemo(
    () =>
      query(
        collection(firestore, getWorkspaceCollectionPath(workspaceId, "connections")),
        where("memberId", "==", id),
      ),
    [firestore, workspaceId, id],
  );
  return useLiveQuery<Connection>(connectionsQuery);
};
