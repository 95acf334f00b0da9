import { EXTERNAL_ID_FIELD } from "@ringnote/domains/crmConnection/crmStatus";
import type { Activity, MeetingActivity, TaskActivity } from "@ringnote/domains/crmSync/activity";
import { MAX_PARTICIPANT_COUNT } from "@ringnote/domains/interactions/participants";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { truncateText } from "@ringnote/domains/shared/truncateText";
import type { FieldValues, RecordWrite } from "./client";
import { mergeEventDescription } from "./eventDescription";
import type { ActivitySchema, ActivityType } from "./orgSchema";
import { getTaskContentFields, type StoredTaskContent } from "./taskContent";

/** The longest Event of an org that allows multi-day events. Other orgs allow one day. */
export const MAX_EVENT_DAY_COUNT = 14;

const TASK_SUBTYPES = { call: "Call", email: "Email", text: "Task", followUp: "Task" };

export type ExistingActivity = StoredTaskContent & { Id: string; IsClosed?: boolean };

export type ActivityWrite = {
  key: string;
  activity: Activity;
  existing: ExistingActivity | undefined;
  maxEventDayCount: number;
};

export const getActivityType = (kind: Activity["kind"]): ActivityType =>
  kind === "meeting" ? "Event" : "Task";

const formatDateTime = (instant: number): string => new Date(instant).toISOString();

const floorToMinute = (instant: number): number => Math.floor(instant / MINUTE_MS) * MINUTE_MS;

/** An all-day Event's instants are midnight UTC of its first and its last date. */
const getEventTimeFields = (meeting: MeetingActivity, maxDayCount: number): FieldValues => {
  const { allDay } = meeting;
  const startAt = allDay ? Date.parse(allDay.firstDate) : floorToMinute(meeting.startAt);
  const endAt = allDay ? Date.parse(allDay.lastDate) : floorToMinute(meeting.endAt);
  const latestEndAt = startAt + (allDay ? maxDayCount - 1 : maxDayCount) * DAY_MS;
  return {
    IsAllDayEvent: allDay !== null,
    ...(allDay && { ActivityDate: allDay.firstDate }),
    StartDateTime: formatDateTime(startAt),
    EndDateTime: formatDateTime(Math.min(endAt, latestEndAt)),
  };
};

const getEventFields = (
  schema: ActivitySchema,
  meeting: MeetingActivity,
  { existing, maxEventDayCount }: ActivityWrite,
): FieldValues => {
  const current = existing?.Description ?? null;
  const maxLength = schema.fields.Event.Description?.length ?? 0;
  const description = mergeEventDescription(current, meeting.description, maxLength);
  return {
    ...getEventTimeFields(meeting, maxEventDayCount),
    Location: meeting.location,
    ...(description !== current && { Description: description }),
  };
};

const getTaskFields = (
  schema: ActivitySchema,
  task: TaskActivity,
  existing: ExistingActivity | undefined,
): FieldValues => ({
  ...getTaskContentFields(task, existing, schema.fields.Task.Description?.length ?? 0),
  // An update leaves the status alone: the rep may have completed the follow-up.
  ...(!existing && {
    TaskSubtype: TASK_SUBTYPES[task.kind],
    Status: task.kind === "followUp" ? schema.openTaskStatus : schema.closedTaskStatus,
  }),
  ...(task.kind === "call" && {
    CallType: task.isInbound ? "Inbound" : "Outbound",
    CallDurationInSeconds: task.durationSec,
    CallDisposition: task.disposition,
  }),
});

/** `TaskWhoIds` and `EventWhoIds` exist only in an org with Shared Activities. */
const getPeopleFields = (schema: ActivitySchema, { kind, recordIds }: Activity): FieldValues => {
  const type = getActivityType(kind);
  const listField = `${type}WhoIds`;
  return (kind === "meeting" || kind === "email") && schema.fields[type][listField]
    ? { [listField]: recordIds.slice(0, MAX_PARTICIPANT_COUNT) }
    : { WhoId: recordIds[0] ?? null };
};

/** Returns the record to send, with only the fields that the org accepts and within their lengths. */
export const toRecordWrite = (schema: ActivitySchema, write: ActivityWrite): RecordWrite => {
  const { key, activity, existing } = write;
  const type = getActivityType(activity.kind);
  const values: FieldValues = {
    Subject: activity.subject,
    WhatId: activity.relatedToId,
    ...(activity.ownerCrmUserId && { OwnerId: activity.ownerCrmUserId }),
    ...getPeopleFields(schema, activity),
    ...(activity.kind === "meeting"
      ? getEventFields(schema, activity, write)
      : getTaskFields(schema, activity, existing)),
  };

  const fields: FieldValues = existing ? { Id: existing.Id } : { [EXTERNAL_ID_FIELD]: key };
  for (const [name, value] of Object.entries(values)) {
    const field = schema.fields[type][name];
    if (!field || (existing && !field.isUpdateable)) continue;
    const isText = typeof value === "string" && field.length > 0;
    fields[name] = isText ? truncateText(value, field.length) : value;
  }
  return { type, fields };
};
