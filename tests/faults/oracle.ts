import type { SalesforceRecord } from "@ringnote/dev/fakes/salesforce/orgState";
import type { Interaction, InteractionKind } from "@ringnote/domains/interactions/interaction";

/** `tag` is unique to one version of a summary. Null: no summary. */
export type Summary = { tag: string | null; followUpDate: string | null };

/** What the workload did. It uses none of the product's ids and rules. */
export type Expectation = {
  serial: number;
  kind: InteractionKind;
  /** `personal` never leaves the phone. A `cancelled` meeting has no Event at the end. */
  state: "logged" | "personal" | "cancelled";
  recordId: string | null;
  /** A save that failed or was interrupted leaves both the old and the new summary acceptable. */
  summariesByMemberId: Map<string, Summary[]>;
  meeting: { title: string; startAt: number } | null;
};

export const NO_SUMMARY: Summary = { tag: null, followUpDate: null };

/** A call has no text, so its duration carries its serial number. */
export const CALL_DURATION_OFFSET_SEC = 100;

/** Every subject, body and summary of the run contains this word. */
export const CONTENT_MARKER = "confidential";

export const EMAIL_TEXT = `Please send the ${CONTENT_MARKER} quote.`;

export const formatContent = (serial: number) => `${CONTENT_MARKER}-${serial}`;

export const formatSummaryTag = (memberId: string, version: number) => `[${memberId}/${version}]`;

const parseSerial = (durationSec: unknown, ...texts: unknown[]) =>
  durationSec
    ? Number(durationSec) - CALL_DURATION_OFFSET_SEC
    : Number(new RegExp(`${CONTENT_MARKER}-(\\d+)`).exec(texts.join(" "))?.[1]);

export const getInteractionSerial = ({ kind, durationSec, subject, summary }: Interaction) =>
  parseSerial(kind === "call" && durationSec, subject, summary);

const getActivitySerial = ({ CallDurationInSeconds, Subject, Description }: SalesforceRecord) =>
  parseSerial(CallDurationInSeconds, Subject, Description);

const isFollowUp = (activity: SalesforceRecord) => activity.IsClosed === false;

const listTags = (activity: SalesforceRecord, memberId: string) =>
  String(activity.Description).match(new RegExp(`\\[${memberId}/\\d+\\]`, "g")) ?? [];

const hasSummary = (activities: SalesforceRecord[], memberId: string, summary: Summary) => {
  const [main, followUp] = [
    activities.find((activity) => !isFollowUp(activity)),
    activities.find((activity) => isFollowUp(activity) && listTags(activity, memberId).length > 0),
  ];
  const hasTag = (activity: SalesforceRecord | undefined) =>
    !activity || listTags(activity, memberId).join() === (summary.tag ?? "");
  return (
    hasTag(main) && hasTag(followUp) && (followUp?.ActivityDate ?? null) === summary.followUpDate
  );
};

const isCurrent = ({ summariesByMemberId, meeting }: Expectation, activities: SalesforceRecord[]) =>
  [...summariesByMemberId].every(([memberId, summaries]) =>
    summaries.some((summary) => hasSummary(activities, memberId, summary)),
  ) &&
  (!meeting ||
    activities.some(
      ({ Subject, StartDateTime }) =>
        Subject === meeting.title && Date.parse(String(StartDateTime)) === meeting.startAt,
    ));

const isLogged = ({ kind, recordId }: Expectation, activities: SalesforceRecord[]) =>
  activities.some(
    (activity) =>
      !isFollowUp(activity) &&
      activity.WhoId === recordId &&
      (kind !== "email" || String(activity.Description).includes(EMAIL_TEXT)),
  );

const hasDuplicate = (activities: SalesforceRecord[]) => {
  // Each member of a shared meeting can have a follow-up of their own.
  const roles = activities.map((activity) => (isFollowUp(activity) ? activity.OwnerId : "main"));
  return new Set(roles).size < roles.length;
};

/** Compares the CRM's Tasks and Events with `expectations`. Each violation names an interaction. */
export const findViolations = (expectations: Expectation[], activities: SalesforceRecord[]) => {
  const violations = { lost: [] as string[], duplicated: [] as string[], stale: [] as string[] };
  const activitiesBySerial = new Map<number, SalesforceRecord[]>();
  for (const activity of activities) {
    const serial = getActivitySerial(activity);
    activitiesBySerial.set(serial, [...(activitiesBySerial.get(serial) ?? []), activity]);
  }

  for (const expectation of expectations) {
    const { serial, kind, state } = expectation;
    const name = `${state} ${kind} ${serial}`;
    const found = activitiesBySerial.get(serial) ?? [];
    activitiesBySerial.delete(serial);

    if (hasDuplicate(found)) violations.duplicated.push(name);
    else if (state === "cancelled" && found.length > 0) violations.stale.push(name);
    else if (state !== "logged") continue;
    else if (!isLogged(expectation, found)) violations.lost.push(name);
    else if (!isCurrent(expectation, found)) violations.stale.push(name);
  }
  // An activity that belongs to no expectation is a surplus too.
  for (const serial of activitiesBySerial.keys()) violations.duplicated.push(`unknown ${serial}`);
  return violations;
};
