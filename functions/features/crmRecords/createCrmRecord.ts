import type { Member } from "@ringnote/domains/accounts/member";
import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import type { NewRecord } from "@ringnote/domains/crm/newRecord";
import type { CreateRecordInput, CreateRecordResult } from "@ringnote/domains/crm/operations";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { defineMemberCollection, readDocument, readDocumentsById } from "../../core/documents";
import { waitForLease } from "../../core/lease";
import type { SalesforceClient } from "../../providers/salesforce/client";
import { createPerson } from "../../providers/salesforce/createPerson";
import { isRefusal, SalesforceRefusalError } from "../../providers/salesforce/errors";
import {
  queryPeopleByEmail,
  queryPeopleById,
  queryPeopleCreatedSince,
} from "../../providers/salesforce/recordQueries";
import type { SalesforcePerson } from "../../providers/salesforce/recordRows";
import { readCrmDefaults } from "../crmOrg/crmDefaults";
import { getSalesforceClient } from "../crmOrg/salesforceClient";
import { throwCrmOperationError } from "../crmOrg/throwCrmOperationError";
import { getAccountCollection, toCrmRecord } from "./indexDocuments";
import { getCrmUserId } from "./preconditions";
import { filterReadable } from "./recordAccess";
import { rematchInteractions } from "./rematchInteractions";
import { markIndexChanged, storePeople } from "./storePeople";

const CREATE_LEASE = { durationMs: 2 * MINUTE_MS, timeoutMs: 30 * SECOND_MS };
const MAX_CLOCK_SKEW_MS = MINUTE_MS;
const REQUEST_LIFETIME_MS = 30 * DAY_MS;

/** `members/{memberId}/crmCreateRequests/{requestId}`. It is written before Salesforce is called. */
type CreateRequest = { expiresAt: number } & (
  { recordId: null; sentAt: number; firstName: string; lastName: string } | { recordId: string }
);

type Creation = { context: ServerContext; member: Member; client: SalesforceClient };

export const getCreateRequestCollection =
  defineMemberCollection<CreateRequest>("crmCreateRequests");

/** Adds `people` to the index ahead of the next pull, and returns those that the member may read. */
const indexPeople = async (
  { context, member }: Creation,
  people: SalesforcePerson[],
): Promise<CrmRecord[]> => {
  const { records, hasChanged } = await storePeople(context, member.workspaceId, people);
  if (hasChanged) await markIndexChanged(context, member.workspaceId);
  await rematchInteractions(context, member.workspaceId, records);
  return filterReadable(context, member, records.map(toCrmRecord));
};

const toCreatedResult = async (creation: Creation, id: string): Promise<CreateRecordResult> => {
  const [record] = await indexPeople(creation, await queryPeopleById(creation.client, [id]));
  if (!record) throw new OperationError("record_not_found");
  return { status: "created", record };
};

/** Leads and contacts have no external id, so a write without a response is found by its name. */
const findEarlierRecordId = async (
  { member, client }: Creation,
  request: CreateRequest | null,
): Promise<string | null> => {
  if (request?.recordId !== null) return request?.recordId ?? null;
  const people = await queryPeopleCreatedSince(client, request.sentAt - MAX_CLOCK_SKEW_MS, request);
  return people.find(({ ownerCrmUserId }) => ownerCrmUserId === member.crmUserId)?.id ?? null;
};

const assertAccountReadable = async (
  { context, member }: Creation,
  { type, accountId }: NewRecord,
): Promise<void> => {
  if (type === "lead" || !accountId) return;
  const collection = getAccountCollection(context, member.workspaceId);
  const accounts = await readDocumentsById(collection, [accountId]);
  const [account] = await filterReadable(context, member, accounts);
  if (!account) throw new OperationError("account_not_found");
};

const createOnce = async (
  creation: Creation,
  ownerCrmUserId: string,
  { requestId, record, allowDuplicate }: CreateRecordInput,
): Promise<CreateRecordResult> => {
  const { context, member, client } = creation;
  const reference = getCreateRequestCollection(context, member.id).doc(requestId);
  const earlierRecordId = await findEarlierRecordId(creation, await readDocument(reference));
  if (earlierRecordId) return toCreatedResult(creation, earlierRecordId);

  const existing =
    record.email && !allowDuplicate ? await queryPeopleByEmail(client, record.email) : [];
  if (existing.length > 0) {
    return { status: "duplicate", records: await indexPeople(creation, existing) };
  }
  await assertAccountReadable(creation, record);

  const defaults = (await readCrmDefaults(context, member.workspaceId))[record.type];
  const { firstName, lastName } = record;
  const sentAt = context.getTime();
  const expiresAt = sentAt + REQUEST_LIFETIME_MS;
  await reference.set({ recordId: null, sentAt, firstName, lastName, expiresAt });
  let recordId: string;
  try {
    recordId = await createPerson(client, record, { ownerCrmUserId, defaults, allowDuplicate });
  } catch (error) {
    if (error instanceof SalesforceRefusalError) await reference.delete();
    // With `allowDuplicate` the rule is one that blocks, and its message is the only explanation.
    if (allowDuplicate || !isRefusal(error, "DUPLICATES_DETECTED")) throw error;
    const ids = error.duplicateRecordIds;
    const duplicates = ids.length > 0 ? await queryPeopleById(client, ids) : [];
    return { status: "duplicate", records: await indexPeople(creation, duplicates) };
  }
  await reference.set({ recordId, expiresAt });
  return toCreatedResult(creation, recordId);
};

/** Creates a contact or a lead that `member` owns, at most once for each `input.requestId`. */
export const createCrmRecord = async (
  context: ServerContext,
  member: Member,
  input: CreateRecordInput,
): Promise<CreateRecordResult> => {
  const { workspaceId } = member;
  const ownerCrmUserId = await getCrmUserId(context, member);
  const creation = { context, member, client: getSalesforceClient(context, workspaceId) };
  // A lease on the address also orders two members who add one person at the same moment.
  const name = `createRecord_${deriveId(input.record.email || input.requestId)}`;
  const result = await waitForLease(context, { ...CREATE_LEASE, workspaceId, name }, () =>
    createOnce(creation, ownerCrmUserId, input).catch(throwCrmOperationError),
  );
  if (!result.isAcquired) throw new OperationError("crm_unavailable");
  return result.value;
};
