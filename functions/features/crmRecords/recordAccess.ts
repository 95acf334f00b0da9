import type { Member } from "@ringnote/domains/accounts/member";
import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { writeInBatches } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { defineMemberCollection, readDocumentsById } from "../../core/documents";
import { queryReadableIds } from "../../providers/salesforce/queryReadableIds";
import { getSalesforceClient } from "../crmOrg/salesforceClient";
import { tryCrmRequest } from "../crmOrg/tryCrmRequest";

const GRANT_LIFETIME_MS = HOUR_MS;
const DENIAL_LIFETIME_MS = 5 * MINUTE_MS;

/** A contact, lead, account or opportunity. */
export type OwnedRecord = { id: string; ownerCrmUserId: string };

export type AccessRequest = { member: Member; records: OwnedRecord[] };

/** Returns null when the access could not be checked. */
export type AccessChecker = (member: Member, record: OwnedRecord) => boolean | null;

/** `members/{memberId}/crmAccess/{id}`. A new owner or another linked user invalidates it. */
type CachedAccess = OwnedRecord & { crmUserId: string; canRead: boolean; expiresAt: number };

export const getAccessCollection = defineMemberCollection<CachedAccess>("crmAccess");

type Check = { memberId: string; crmUserId: string; record: OwnedRecord };

const getAccessKey = (crmUserId: string | null, { id, ownerCrmUserId }: OwnedRecord): string =>
  `${crmUserId}:${id}:${ownerCrmUserId}`;

const groupChecks = (checks: Check[], field: "memberId" | "crmUserId"): Map<string, string[]> => {
  const groups = new Map<string, string[]>(checks.map((check) => [check[field], []]));
  for (const check of checks) groups.get(check[field])?.push(check.record.id);
  return groups;
};

/** Returns one check for each distinct pair of a linked member and a record of another owner. */
const listChecks = (requests: AccessRequest[]): Check[] => {
  const checks = new Map<string, Check>();
  for (const { member, records } of requests) {
    const { id: memberId, crmUserId } = member;
    for (const record of records) {
      if (!crmUserId || record.ownerCrmUserId === crmUserId) continue;
      checks.set(getAccessKey(crmUserId, record), { memberId, crmUserId, record });
    }
  }
  return [...checks.values()];
};

const readCachedAccess = async (
  context: ServerContext,
  checks: Check[],
): Promise<CachedAccess[]> => {
  const entries = await Promise.all(
    [...groupChecks(checks, "memberId")].map(([memberId, recordIds]) =>
      readDocumentsById(getAccessCollection(context, memberId), recordIds),
    ),
  );
  return entries.flat().filter(({ expiresAt }) => expiresAt > context.getTime());
};

const fetchAccess = async (
  context: ServerContext,
  workspaceId: string,
  checks: Check[],
): Promise<CachedAccess[]> => {
  if (checks.length === 0) return [];
  const client = getSalesforceClient(context, workspaceId);
  const readableIds = await tryCrmRequest(
    context,
    queryReadableIds(client, groupChecks(checks, "crmUserId")),
  );
  if (!readableIds) return [];
  const results = checks.map(({ memberId, crmUserId, record: { id, ownerCrmUserId } }) => {
    const canRead = !!readableIds.get(crmUserId)?.has(id);
    const expiresAt = context.getTime() + (canRead ? GRANT_LIFETIME_MS : DENIAL_LIFETIME_MS);
    return { memberId, access: { id, ownerCrmUserId, crmUserId, canRead, expiresAt } };
  });
  await writeInBatches(context, results, (batch, { memberId, access }) =>
    batch.set(getAccessCollection(context, memberId).doc(access.id), access),
  );
  return results.map(({ access }) => access);
};

/** Checks `UserRecordAccess` for all `requests` together. A member's own records need no check. */
export const checkRecordAccess = async (
  context: ServerContext,
  workspaceId: string,
  requests: AccessRequest[],
): Promise<AccessChecker> => {
  const results = new Map<string, boolean>();
  const addResults = (entries: CachedAccess[]): void =>
    entries.forEach((entry) => results.set(getAccessKey(entry.crmUserId, entry), entry.canRead));

  const checks = listChecks(requests);
  addResults(await readCachedAccess(context, checks));
  const uncached = checks.filter(
    (check) => !results.has(getAccessKey(check.crmUserId, check.record)),
  );
  addResults(await fetchAccess(context, workspaceId, uncached));

  return ({ crmUserId }, record) =>
    record.ownerCrmUserId === crmUserId || (results.get(getAccessKey(crmUserId, record)) ?? null);
};

/** Leaves out the records that `member` may not read, and those whose check could not run. */
export const filterReadable = async <Item extends OwnedRecord>(
  context: ServerContext,
  member: Member,
  records: Item[],
): Promise<Item[]> => {
  const canRead = await checkRecordAccess(context, member.workspaceId, [{ member, records }]);
  return records.filter((record) => canRead(member, record));
};
