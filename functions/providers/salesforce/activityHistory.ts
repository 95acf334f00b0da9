import type { Direction } from "@ringnote/domains/interactions/interaction";
import type { SalesforceClient } from "./client";
import { runQueries } from "./compositeQuery";
import type { ActivityType } from "./orgSchema";
import { formatSoqlDateTime, formatSoqlList } from "./soql";

/** A completed Task or a past Event. */
export type SalesforceActivity = {
  id: string;
  /** The contacts, or the lead, that it is related to. */
  recordIds: string[];
  /** The account, opportunity or other record that it is related to. */
  relatedRecordId: string | null;
  ownerCrmUserId: string;
  kind: "call" | "email" | "meeting" | "task";
  direction: Direction | null;
  subject: string | null;
  description: string | null;
  /** The day that the activity belongs to, unless `instant` is its exact start. */
  date: string | null;
  instant: number;
  durationSec: number;
  ownerName: string | null;
};

type Relations = { records: { RelationId: string }[] } | null;

type ActivityRow = {
  Id: string;
  WhoId: string;
  WhatId: string | null;
  OwnerId: string;
  Subject: string | null;
  Description: string | null;
  ActivityDate: string | null;
  Owner: { Name: string } | null;
};
type TaskRow = ActivityRow & {
  TaskRelations?: Relations;
  TaskSubtype: string;
  CallType: string | null;
  CallDurationInSeconds: number | null;
  CompletedDateTime: string | null;
  CreatedDate: string;
};
type EventRow = ActivityRow & {
  EventRelations?: Relations;
  StartDateTime: string;
  DurationInMinutes: number | null;
  IsAllDayEvent: boolean;
};

const COMMON_FIELDS = "Id, WhoId, WhatId, OwnerId, Subject, Description, ActivityDate, Owner.Name";
const TASK_FIELDS = `${COMMON_FIELDS}, TaskSubtype, CallType, CallDurationInSeconds, CompletedDateTime, CreatedDate`;
const EVENT_FIELDS = `${COMMON_FIELDS}, StartDateTime, DurationInMinutes, IsAllDayEvent`;
const TASK_KINDS: Record<string, SalesforceActivity["kind"]> = { Call: "call", Email: "email" };
const DIRECTIONS: Record<string, Direction> = { Inbound: "inbound", Outbound: "outbound" };

const parseActivity = (
  row: ActivityRow,
  relations: Relations | undefined,
): Omit<SalesforceActivity, "kind" | "direction" | "date" | "instant" | "durationSec"> => ({
  id: row.Id,
  recordIds: relations?.records.map(({ RelationId }) => RelationId) ?? [row.WhoId],
  relatedRecordId: row.WhatId,
  ownerCrmUserId: row.OwnerId,
  subject: row.Subject,
  description: row.Description,
  ownerName: row.Owner?.Name ?? null,
});

const parseTask = (row: TaskRow): SalesforceActivity => ({
  ...parseActivity(row, row.TaskRelations),
  kind: TASK_KINDS[row.TaskSubtype] ?? "task",
  direction: DIRECTIONS[row.CallType ?? ""] ?? null,
  date: row.ActivityDate,
  instant: Date.parse(row.CompletedDateTime ?? row.CreatedDate),
  durationSec: row.CallDurationInSeconds ?? 0,
});

const parseEvent = (row: EventRow): SalesforceActivity => ({
  ...parseActivity(row, row.EventRelations),
  kind: "meeting",
  direction: null,
  date: row.IsAllDayEvent ? row.ActivityDate : null,
  instant: Date.parse(row.StartDateTime),
  durationSec: (row.DurationInMinutes ?? 0) * 60,
});

type HistoryOptions = { limit: number; now: number; hasSharedActivities: boolean };

/** With Shared Activities, `WhoId` names only the first of an activity's contacts. */
const getSelection = (
  type: ActivityType,
  fields: string,
  recordIds: string[],
  hasSharedActivities: boolean,
): string => {
  const idList = formatSoqlList(recordIds);
  if (!hasSharedActivities) return `SELECT ${fields} FROM ${type} WHERE WhoId IN ${idList}`;

  // An `EventRelation` that is not a parent is only an invitee.
  const condition = `RelationId IN ${idList}${type === "Event" ? " AND IsParent = true" : ""}`;
  return `SELECT ${fields}, (SELECT RelationId FROM ${type}Relations WHERE ${condition})
    FROM ${type} WHERE Id IN (SELECT ${type}Id FROM ${type}Relation WHERE ${condition})`;
};

/** Returns the newest `limit` Tasks and `limit` Events that are related to any of `recordIds`. */
export const queryActivityHistory = async (
  client: SalesforceClient,
  recordIds: string[],
  { limit, now, hasSharedActivities }: HistoryOptions,
): Promise<SalesforceActivity[]> => {
  const [tasks, events] = await runQueries<[TaskRow, EventRow]>(client, [
    `${getSelection("Task", TASK_FIELDS, recordIds, hasSharedActivities)} AND IsClosed = true
      ORDER BY ActivityDate DESC NULLS LAST, CreatedDate DESC LIMIT ${limit}`,
    `${getSelection("Event", EVENT_FIELDS, recordIds, hasSharedActivities)}
      AND StartDateTime <= ${formatSoqlDateTime(now)} ORDER BY StartDateTime DESC LIMIT ${limit}`,
  ]);
  return [...tasks.map(parseTask), ...events.map(parseEvent)];
};
