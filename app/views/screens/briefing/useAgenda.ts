import { isOnAgenda } from "@ringnote/domains/briefings/agenda";
import { toAgendaMeeting, type AgendaMeeting } from "@ringnote/domains/briefings/brief";
import { getBriefOperation } from "@ringnote/domains/briefings/operations";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import { skipToken, useQuery } from "@tanstack/react-query";
import { startOfDay } from "date-fns/startOfDay";
import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { useEffect, useMemo } from "react";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";

const AGENDA_QUERY_KEY = ["agenda"];

/** A meeting of several days that began within this time can still be running. */
const LOOKBACK_MS = 7 * DAY_MS;
const MAX_MEETING_COUNT = 400;

/** Returns the member's meetings by start: live, else as last loaded, else undefined. */
export const useAgenda = (now: number): AgendaMeeting[] | undefined => {
  const { adapters, queryClient } = useRuntime();
  const { member } = useMembership();
  const startOfToday = startOfDay(now).getTime();
  const meetingQuery = useMemo(
    () =>
      query(
        collection(
          adapters.firebase.firestore,
          getWorkspaceCollectionPath(member.workspaceId, "interactions"),
        ),
        where("memberId", "==", member.id),
        where("kind", "==", "meeting"),
        where("startedAt", ">=", startOfToday - LOOKBACK_MS),
        orderBy("startedAt"),
        limit(MAX_MEETING_COUNT),
      ),
    [adapters, member.workspaceId, member.id, startOfToday],
  );
  const interactions = useLiveQuery<Interaction>(meetingQuery);
  const liveMeetings = useMemo(
    () => interactions?.filter(isOnAgenda).map(toAgendaMeeting),
    [interactions],
  );

  // Firestore's cache ends with the session, so the stored query cache holds the offline copy.
  const { data: storedMeetings } = useQuery<AgendaMeeting[]>({
    queryKey: AGENDA_QUERY_KEY,
    queryFn: skipToken,
    meta: { keepOffline: true },
    gcTime: Infinity,
  });
  useEffect(() => {
    if (!liveMeetings) return;
    queryClient.setQueryData(AGENDA_QUERY_KEY, liveMeetings);
    // The brief on screen may be that of a meeting that has just changed.
    void queryClient.invalidateQueries(
      { queryKey: [getBriefOperation.name] },
      { cancelRefetch: false },
    );
  }, [liveMeetings, queryClient]);

  return liveMeetings ?? storedMeetings;
};
