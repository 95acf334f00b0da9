import { formatDateTime } from "./formatDateTime";
import { EXTERNAL_ID_FIELD } from "./objectSchema";
import { findRecord, type OrgState, type RecordFields, type StoredRecord } from "./orgState";
import { SalesforceApiError } from "./SalesforceApiError";

const MAX_RELATED_CONTACT_COUNT = 50;

const createIntegrityError = (field: string, message: string): SalesforceApiError =>
  new SalesforceApiError("FIELD_INTEGRITY_EXCEPTION", message, { fields: [field] });

export const getWhoIds = ({ type, fields }: StoredRecord): string[] => {
  const whoIds = fields[`${type}WhoIds`];
  if (Array.isArray(whoIds)) return whoIds;
  return typeof fields.WhoId === "string" ? [fields.WhoId] : [];
};

/** Returns the relation fields of `activity` after a write that sent `changes`. */
export const deriveRelations = (
  org: OrgState,
  activity: StoredRecord,
  changes: RecordFields,
): RecordFields => {
  const listField = `${activity.type}WhoIds`;
  const replacesWhoId = "WhoId" in changes && !(listField in changes);
  const whoIds = replacesWhoId
    ? [changes.WhoId].filter((id) => typeof id === "string")
    : getWhoIds(activity);
  const people = whoIds.map((id) => findRecord(org, id));
  const hasLead = people.some((person) => person?.type === "Lead");
  if (whoIds.length > (hasLead ? 1 : MAX_RELATED_CONTACT_COUNT)) {
    throw createIntegrityError(listField, "An activity relates to one lead or up to 50 contacts");
  }
  if (hasLead && activity.fields.WhatId) {
    throw createIntegrityError("WhatId", "Related To ID: cannot specify whatID with lead whoID");
  }
  if (activity.fields.IsPrivate && (whoIds.length > 0 || activity.fields.WhatId)) {
    throw createIntegrityError("IsPrivate", "A private event cannot be related to a record");
  }
  const what = findRecord(org, activity.fields.WhatId);
  const whatAccountId = what?.type === "Account" ? what.fields.Id : what?.fields.AccountId;
  return {
    WhoId: whoIds[0] ?? null,
    AccountId: whatAccountId ?? people[0]?.fields.AccountId ?? null,
    ...(org.options.hasSharedActivities && { [listField]: whoIds }),
  };
};

const getExternalId = ({ fields }: StoredRecord): string | undefined =>
  fields[EXTERNAL_ID_FIELD]?.toString().toLowerCase();

export const assertUniqueExternalId = (org: OrgState, activity: StoredRecord): void => {
  const existingId = org.activitiesByExternalId.get(getExternalId(activity) ?? "")?.fields.Id;
  if (org.options.enforcesUniqueExternalId && existingId && existingId !== activity.fields.Id) {
    throw new SalesforceApiError(
      "DUPLICATE_VALUE",
      `duplicate value found: ${EXTERNAL_ID_FIELD} duplicates value on record with id: ${existingId}`,
    );
  }
};

const getRelatedIds = (activity: StoredRecord): string[] =>
  [...getWhoIds(activity), activity.fields.WhatId, activity.fields.AccountId].filter(
    (id) => typeof id === "string",
  );

const updateLastActivityDate = (org: OrgState, recordId: string): void => {
  const record = findRecord(org, recordId);
  const lastActivityDate = [...(org.activitiesByRelatedId.get(recordId) ?? [])]
    .filter(({ type, fields }) => fields.ActivityDate && (type === "Event" || fields.IsClosed))
    .map(({ fields }) => String(fields.ActivityDate))
    .reduce<string | null>((latest, date) => (latest && latest > date ? latest : date), null);
  if (!record || (record.fields.LastActivityDate ?? null) === lastActivityDate) return;
  record.fields.LastActivityDate = lastActivityDate;
  record.fields.SystemModstamp = formatDateTime(org.getTime());
};

export const removeActivityFromIndexes = (org: OrgState, activity: StoredRecord): void => {
  org.activitiesByExternalId.delete(getExternalId(activity) ?? "");
  for (const id of getRelatedIds(activity)) {
    org.activitiesByRelatedId.get(id)?.delete(activity);
    updateLastActivityDate(org, id);
  }
};

export const addActivityToIndexes = (org: OrgState, activity: StoredRecord): void => {
  const externalId = getExternalId(activity);
  if (externalId) org.activitiesByExternalId.set(externalId, activity);
  for (const id of getRelatedIds(activity)) {
    org.activitiesByRelatedId.set(
      id,
      (org.activitiesByRelatedId.get(id) ?? new Set()).add(activity),
    );
    updateLastActivityDate(org, id);
  }
};

/** Returns the changes that move `activity` from one person to another. */
export const getReparentingChanges = (
  activity: StoredRecord,
  fromId: string,
  toId: string,
): RecordFields => {
  const listField = `${activity.type}WhoIds`;
  const whoIds = [...new Set(getWhoIds(activity).map((id) => (id === fromId ? toId : id)))];
  return listField in activity.fields ? { [listField]: whoIds } : { WhoId: toId };
};
