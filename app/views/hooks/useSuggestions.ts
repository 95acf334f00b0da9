import { getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import type { Suggestion, SuggestionState } from "@ringnote/domains/suggestions/suggestion";
import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { useMemo } from "react";
import { useLiveQuery } from "./useLiveQuery";
import { useRuntime } from "./useRuntime";
import { useMembership } from "./useSession";

export type SuggestionList = "review" | "added";

const LIST_STATES: Record<SuggestionList, SuggestionState[]> = {
  review: ["proposed"],
  added: ["approved", "created"],
};

const MAX_LIST_LENGTH = 100;

/** The count is read at every start of the app, so any higher one shows as "9+". */
const MAX_EXACT_COUNT = 9;

/** Returns the member's newest suggestions of `list`, or undefined until they load. */
export const useSuggestions = (
  list: SuggestionList,
  maxLength = MAX_LIST_LENGTH,
): Suggestion[] | undefined => {
  const { firestore } = useRuntime().adapters.firebase;
  const { id: memberId, workspaceId } = useMembership().member;
  const suggestionQuery = useMemo(
    () =>
      query(
        collection(firestore, getWorkspaceCollectionPath(workspaceId, "suggestions")),
        where("memberId", "==", memberId),
        where("state", "in", LIST_STATES[list]),
        orderBy("updatedAt", "desc"),
        limit(maxLength),
      ),
    [firestore, workspaceId, memberId, list, maxLength],
  );
  return useLiveQuery<Suggestion>(suggestionQuery);
};

/** Returns the number of suggestions to review as badge text, or undefined for none. */
export const useSuggestionsBadge = (): string | undefined => {
  const count = useSuggestions("review", MAX_EXACT_COUNT + 1)?.length ?? 0;
  if (count === 0) return undefined;
  return count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
};
