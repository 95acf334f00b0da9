import type { RequiredCrmField } from "@ringnote/domains/crmConnection/crmDefaults";
import { EXTERNAL_ID_FIELD } from "@ringnote/domains/crmConnection/crmStatus";
import type { FieldDescription, SalesforceClient } from "./client";

const ACTIVITY_TYPES = ["Task", "Event"] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

/** `length` is 0 for a field that is not text. */
type CreateableField = { length: number; isUpdateable: boolean };

/** What the connected user may write on activities. */
export type ActivitySchema = {
  fields: Record<ActivityType, Record<string, CreateableField>>;
  openTaskStatus: string;
  closedTaskStatus: string;
};

/** The schema of an org that has not been described: nothing is writable. */
export const UNDESCRIBED_SCHEMA: ActivitySchema = {
  fields: { Task: {}, Event: {} },
  openTaskStatus: "Not Started",
  closedTaskStatus: "Completed",
};

type TaskStatusRow = { ApiName: string; IsClosed: boolean };

/** Fields that Ringnote fills in itself when it creates a Lead or a Contact. */
const COLLECTED_FIELDS = ["FirstName", "LastName", "Company", "AccountId", "OwnerId"];

const describeCreateableFields = async (
  client: SalesforceClient,
  type: ActivityType,
): Promise<Record<string, CreateableField>> =>
  Object.fromEntries(
    (await client.describeFields(type))
      .filter(({ createable }) => createable)
      // Only its uniqueness stops the retry of a committed request from creating a duplicate.
      .filter(({ name, unique }) => name !== EXTERNAL_ID_FIELD || unique)
      .map(({ name, length, updateable }) => [name, { length, isUpdateable: updateable }]),
  );

/** Orgs rename statuses, and "Deferred" can also be closed, so the standard name is preferred. */
const selectStatus = (rows: TaskStatusRow[], isClosed: boolean, standardName: string): string => {
  const names = rows.filter((row) => row.IsClosed === isClosed).map((row) => row.ApiName);
  return names.includes(standardName) ? standardName : (names[0] ?? standardName);
};

export const describeActivitySchema = async (client: SalesforceClient): Promise<ActivitySchema> => {
  const [Task, Event, statuses] = await Promise.all([
    describeCreateableFields(client, "Task"),
    describeCreateableFields(client, "Event"),
    client.query<TaskStatusRow>("SELECT ApiName, IsClosed FROM TaskStatus ORDER BY SortOrder"),
  ]);
  return {
    fields: { Task, Event },
    openTaskStatus: selectStatus(statuses, false, "Not Started"),
    closedTaskStatus: selectStatus(statuses, true, "Completed"),
  };
};

export const listMissingFields = ({ fields }: ActivitySchema): string[] =>
  ACTIVITY_TYPES.filter((type) => !fields[type][EXTERNAL_ID_FIELD]).map(
    (type) => `${type}.${EXTERNAL_ID_FIELD}`,
  );

const needsDefault = (field: FieldDescription): boolean =>
  field.createable &&
  !field.nillable &&
  !field.defaultedOnCreate &&
  field.type !== "boolean" &&
  !COLLECTED_FIELDS.includes(field.name);

export const describeRequiredFields = async (
  client: SalesforceClient,
  type: "Lead" | "Contact",
): Promise<RequiredCrmField[]> =>
  (await client.describeFields(type)).filter(needsDefault).map((field) => ({
    name: field.name,
    label: field.label,
    type: field.type,
    options: (field.picklistValues ?? [])
      .filter(({ active }) => active)
      .map(({ value, label }) => ({ value, label: label ?? value })),
  }));
