import type { Member } from "@ringnote/domains/accounts/member";
import {
  buildCounterpartMatch,
  getCounterpartKeys,
  UNRESOLVED_MATCH,
  type CounterpartMatch,
  type MatchRequest,
} from "@ringnote/domains/crm/counterpartMatch";
import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { listFittingOpportunities } from "@ringnote/domains/crm/matching";
import type { ServerContext } from "../../core/context";
import { findOpportunities, findRecordsById, findRecordsByKey } from "./findRecords";
import { checkRecordAccess } from "./recordAccess";

export type MemberMatchRequest = MatchRequest & { member: Member };

/** Records by number, address or chosen record id. A key without a record is absent. */
export type RecordsByKey = Map<string, CrmRecord[]>;

export const getLookupKeys = (request: MatchRequest): string[] => [
  ...getCounterpartKeys(request),
  ...(request.chosenRecordId ? [request.chosenRecordId] : []),
];

export const findRequestedRecords = async (
  context: ServerContext,
  workspaceId: string,
  requests: MatchRequest[],
): Promise<RecordsByKey> => {
  const phones = requests.flatMap(({ phoneE164 }) => phoneE164 ?? []);
  const emails = requests.flatMap((request) => request.emails ?? []);
  const chosenIds = requests.flatMap(({ chosenRecordId }) => chosenRecordId ?? []);
  const [byPhone, byEmail, byId] = await Promise.all([
    findRecordsByKey(context, workspaceId, "phonesE164", phones),
    findRecordsByKey(context, workspaceId, "emails", emails),
    findRecordsById(context, workspaceId, chosenIds),
  ]);
  const chosen = [...byId].map(([id, record]): [string, CrmRecord[]] => [id, [record]]);
  return new Map([...byPhone, ...byEmail, ...chosen]);
};

/** Matches each request among the records of `recordsByKey` that its member may read. */
export const matchFoundRecords = async (
  context: ServerContext,
  workspaceId: string,
  requests: MemberMatchRequest[],
  recordsByKey: RecordsByKey,
): Promise<CounterpartMatch[]> => {
  const foundRecords = [...recordsByKey.values()].flat();
  const foundOpportunities = await findOpportunities(context, workspaceId, foundRecords);
  const lookups = requests.map((request) => {
    const people = getLookupKeys(request).flatMap((key) => recordsByKey.get(key) ?? []);
    const opportunities = [
      ...new Set(people.flatMap((record) => listFittingOpportunities(record, foundOpportunities))),
    ];
    return {
      request,
      member: request.member,
      opportunities,
      records: [...people, ...opportunities],
    };
  });
  const canRead = await checkRecordAccess(context, workspaceId, lookups);

  return lookups.map(({ request, member, opportunities, records }) => {
    if (records.some((record) => canRead(member, record) === null)) return UNRESOLVED_MATCH;
    const listReadable = (key: string): CrmRecord[] =>
      (recordsByKey.get(key) ?? []).filter((record) => canRead(member, record));
    return buildCounterpartMatch(request, {
      recordsByKey: new Map(getLookupKeys(request).map((key) => [key, listReadable(key)])),
      opportunities: opportunities.filter((opportunity) => canRead(member, opportunity)),
    });
  });
};
