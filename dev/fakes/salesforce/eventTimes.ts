import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { formatDateTime } from "./formatDateTime";
import type { OrgState, RecordFields } from "./orgState";
import { SalesforceApiError } from "./SalesforceApiError";

const MAX_MULTIDAY_DURATION_MS = 14 * DAY_MS;

const createTimeError = (field: string, message: string): SalesforceApiError =>
  new SalesforceApiError("FIELD_INTEGRITY_EXCEPTION", message, { fields: [field] });

const parseInstant = (value: unknown): number | null =>
  typeof value === "string" ? Date.parse(value) : null;

const truncateToDay = (instant: number): number => Math.floor(instant / DAY_MS) * DAY_MS;

const getStart = (record: RecordFields, changes: RecordFields): number => {
  const isAllDay = !!record.IsAllDayEvent;
  const aliasField = isAllDay ? "ActivityDate" : "ActivityDateTime";
  const start = parseInstant(changes.StartDateTime);
  const alias = parseInstant(changes[aliasField]);
  if (start !== null && alias !== null && alias !== (isAllDay ? truncateToDay(start) : start)) {
    throw createTimeError(aliasField, `${aliasField} must match StartDateTime`);
  }
  const instant = start ?? alias ?? parseInstant(record.StartDateTime);
  if (instant === null) {
    const message = `Required fields are missing: [${aliasField}]`;
    throw new SalesforceApiError("REQUIRED_FIELD_MISSING", message, { fields: [aliasField] });
  }
  return isAllDay ? truncateToDay(instant) : instant;
};

const getDurationMs = (record: RecordFields, changes: RecordFields, start: number): number => {
  const end = parseInstant(changes.EndDateTime);
  const minutes = record.DurationInMinutes;
  if (end === null) {
    if (record.IsAllDayEvent)
      return Math.ceil((Number(minutes) * MINUTE_MS) / DAY_MS || 1) * DAY_MS;
    if (typeof minutes === "number") return minutes * MINUTE_MS;
    const message = "Required fields are missing: [DurationInMinutes]";
    throw new SalesforceApiError("REQUIRED_FIELD_MISSING", message);
  }
  // The end date of an all-day event is inclusive.
  const durationMs = record.IsAllDayEvent ? truncateToDay(end) + DAY_MS - start : end - start;
  if (typeof changes.DurationInMinutes === "number" && Number(minutes) * MINUTE_MS !== durationMs) {
    throw createTimeError("DurationInMinutes", "DurationInMinutes must match EndDateTime");
  }
  return durationMs;
};

/** Returns all time fields of the Event `record` after a write that sent `changes`. */
export const deriveEventTimes = (
  org: OrgState,
  record: RecordFields,
  changes: RecordFields,
): RecordFields => {
  const start = getStart(record, changes);
  const durationMs = getDurationMs(record, changes, start);
  const end = start + durationMs - (record.IsAllDayEvent ? DAY_MS : 0);
  if (end < start) throw createTimeError("EndDateTime", "Event duration cannot be negative");
  if (durationMs > (org.options.allowsMultidayEvents ? MAX_MULTIDAY_DURATION_MS : DAY_MS)) {
    const limit = org.options.allowsMultidayEvents ? "14 days" : "1440 minutes";
    throw createTimeError("DurationInMinutes", `Event duration cannot be longer than ${limit}`);
  }
  return {
    StartDateTime: formatDateTime(start),
    EndDateTime: formatDateTime(end),
    ActivityDate: formatDateTime(start).slice(0, 10),
    ActivityDateTime: record.IsAllDayEvent ? null : formatDateTime(start),
    DurationInMinutes: Math.round(durationMs / MINUTE_MS),
  };
};
