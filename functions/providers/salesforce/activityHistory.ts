import type { Direction } from "@ringnote/domains/interactions/interaction";
import type { SalesforceClient } from "./client";
import { runQueries } from "./compositeQuery";
import { formatSoqlDateTime, formatSoqlList } from "./soql";

/** A completed Task or a past Event. */
export type SalesforceActivity = {
  id: string;
  recordId: string;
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

type ActivityRow = {
  Id: string;
  WhoId: string;
  Subject: string | null;
  Description: string | null;
  ActivityDate: string | null;
  Owner: { Name: string } | null;
};
type TaskRow = ActivityRow & {
  TaskSubtype: string;
  CallType: string | null;
  CallDurationInSeconds: number | null;
  CompletedDateTime: string | null;
  CreatedDate: string;
};
type EventRow = ActivityRow & {
  StartDateTime: string;
  DurationInMinutes: number | null;
  IsAllDayEvent: boolean;
};

const COMMON_FIELDS = "Id, WhoId, Subject, Description, ActivityDate, Owner.Name";
const TASK_KINDS: Record<string, SalesforceActivity["kind"]> = { Call: "call", Email: "email" };
const DIRECTIONS: Record<string, Direction> = { Inbound: "inbound", Outbound: "outbound" };

const parseActivity = (
  row: ActivityRow,
): Pick<SalesforceActivity, "id" | "recordId" | "subject" | "description" | "ownerName"> => ({
  id: row.Id,
  recordId: row.WhoId,
  subject: row.Subject,
  description: row.Description,
  ownerName: row.Owner?.Name ?? null,
});

const parseTask = (row: TaskRow): SalesforceActivity => ({
  ...parseActivity(row),
  kind: TASK_KINDS[row.TaskSubtype] ?? "task",
  direction: DIRECTIONS[row.CallType ?? ""] ?? null,
  date: row.ActivityDate,
  instant: Date.parse(row.CompletedDateTime ?? row.CreatedDate),
  durationSec: row.CallDurationInSeconds ?? 0,
});

const parseEvent = (row: EventRow): SalesforceActivity => ({
  ...parseActivity(row),
  kind: "meeting",
  direction: null,
  date: row.IsAllDayEvent ? row.ActivityDate : null,
  instant: Date.parse(row.StartDateTime),
  durationSec: (row.DurationInMinutes ?? 0) * 60,
});

/** Returns the newest `limit` Tasks and `limit` Events whose main person is among `recordIds`. */
export const queryActivityHistory = async (
  client: SalesforceClient,
  recordIds: string[],
  { limit, now }: { limit: number; now: number },
): Promise<SalesforceActivity[]> => {
  const condition = `WhoId IN ${formatSoqlList(recordIds)}`;
  const [tasks, events] = await runQueries<[TaskRow, EventRow]>(client, [
    `SELECT ${COMMON_FIELDS}, TaskSubtype, CallType, CallDurationInSeconds, CompletedDateTime, CreatedDate
      FROM Task WHERE ${condition} AND IsClosed = true
      ORDER BY ActivityDate DESC NULLS LAST, CreatedDate DESC LIMIT ${limit}`,
    `SELECT ${COMMON_FIELDS}, StartDateTime, DurationInMinutes, IsAllDayEvent
      FROM Event WHERE ${condition} AND StartDateTime <= ${formatSoqlDateTime(now)}
      ORDER BY StartDateTime DESC LIMIT ${limit}`,
  ]);
  return [...tasks.map(parseTask), ...events.map(parseEvent)];
};
