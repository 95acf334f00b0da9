import type { Member } from "@ringnote/domains/accounts/member";
import {
  UNRESOLVED_MATCH,
  type CounterpartMatch,
  type MatchRequest,
} from "@ringnote/domains/crm/counterpartMatch";
import type { ServerContext } from "../../core/context";
import { readIndexState } from "./indexDocuments";
import {
  findRequestedRecords,
  getLookupKeys,
  matchFoundRecords,
  type MemberMatchRequest,
  type RecordsByKey,
} from "./matchFromIndex";
import { pullIndexOnMiss } from "./pullIndex";

type Lookup = {
  recordsByKey: RecordsByKey;
  /** False when the pull after a miss could not run: an absent key may yet have a record. */
  areMissesFinal: boolean;
};

/** Finds the records of `requests` in the index, and pulls it once if any of them is missing. */
export const lookUpRecords = async (
  context: ServerContext,
  workspaceId: string,
  requests: MatchRequest[],
): Promise<Lookup> => {
  const [{ isComplete }, foundRecords] = await Promise.all([
    readIndexState(context, workspaceId),
    findRequestedRecords(context, workspaceId, requests),
  ]);
  // An incomplete index could hold only one of several records that share a number.
  const recordsByKey: RecordsByKey = isComplete ? foundRecords : new Map();
  const hasMiss = requests.flatMap(getLookupKeys).some((key) => !recordsByKey.has(key));
  const pullResult = hasMiss ? await pullIndexOnMiss(context, workspaceId) : "recent";
  if (pullResult !== "pulled") return { recordsByKey, areMissesFinal: pullResult === "recent" };
  return {
    recordsByKey: await findRequestedRecords(context, workspaceId, requests),
    areMissesFinal: true,
  };
};

/** Matches the requests of several members at once, which shares the API calls among them. */
export const matchTeamCounterparts = async (
  context: ServerContext,
  workspaceId: string,
  requests: MemberMatchRequest[],
): Promise<CounterpartMatch[]> => {
  if (requests.length === 0) return [];
  const { recordsByKey, areMissesFinal } = await lookUpRecords(context, workspaceId, requests);
  const matches = await matchFoundRecords(context, workspaceId, requests, recordsByKey);
  return matches.map((match) => {
    const { matchState, candidates } = match.fields;
    const isMiss = matchState === "unmatched" && candidates.length === 0;
    return isMiss && !areMissesFinal ? UNRESOLVED_MATCH : match;
  });
};

/**
 * Returns one match for each of `requests`, in order, among the records that `member` may read.
 * A Salesforce failure is no error: `matchState` is `unresolved` where it leaves the result open.
 */
export const matchCounterparts = (
  context: ServerContext,
  member: Member,
  requests: MatchRequest[],
): Promise<CounterpartMatch[]> =>
  matchTeamCounterparts(
    context,
    member.workspaceId,
    requests.map((request) => ({ ...request, member })),
  );
