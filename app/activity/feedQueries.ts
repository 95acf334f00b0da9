import { limit, orderBy, query, where, type Query, type QueryConstraint } from "firebase/firestore";
import type { ActivityFilter } from "./activityTypes";
import { getInteractionCollection, type MemberContext } from "../runtime/memberContext";

/** With one page and the exclusions, these stay within 100 reads at a cold start. */
export const PAGE_SIZE = 40;
const MAX_HELD_COUNT = 20;
const MAX_RETURNED_COUNT = 20;

const queryOwnInteractions = (context: MemberContext, ...constraints: QueryConstraint[]): Query =>
  query(
    getInteractionCollection(context),
    where("memberId", "==", context.getMembership().member.id),
    ...constraints,
  );

const getFilterConstraints = (filter: ActivityFilter): QueryConstraint[] => {
  if (filter === "all") return [];
  return [filter === "unmatched" ? where("matchState", "==", filter) : where("kind", "==", filter)];
};

/** `horizon` keeps the meetings of the coming weeks from filling the page. */
export const createPageQuery = (
  context: MemberContext,
  filter: ActivityFilter,
  horizon: number,
  rowCount: number,
): Query =>
  queryOwnInteractions(
    context,
    ...getFilterConstraints(filter),
    where("startedAt", "<=", horizon),
    orderBy("startedAt", "desc"),
    limit(rowCount),
  );

/** Calls that wait for a summary, however old. */
export const createHeldQuery = (context: MemberContext): Query =>
  queryOwnInteractions(
    context,
    where("isHeldForSummary", "==", true),
    where("syncState", "==", "pending"),
    limit(MAX_HELD_COUNT),
  );

/** Uploads that the server could not match. The result drains as the phone reclaims them. */
export const createReturnedQuery = (context: MemberContext): Query =>
  queryOwnInteractions(
    context,
    where("matchState", "==", "unmatched"),
    where("source", "in", ["device", "manual"]),
    limit(MAX_RETURNED_COUNT),
  );
