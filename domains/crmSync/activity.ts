import type { DateRange } from "../shared/dateRange";

type ActivityBase = {
  subject: string;
  description: string | null;
  /** One lead, or contacts with the primary one first. */
  recordIds: string[];
  /** The opportunity or account. Always null for a lead. */
  relatedToId: string | null;
  /** Null keeps the current owner. */
  ownerCrmUserId: string | null;
};

/** `date` is `yyyy-MM-dd` in the member's time zone. */
export type TaskActivity = ActivityBase & { date: string } & (
    | { kind: "call"; isInbound: boolean; durationSec: number; disposition: string | null }
    | { kind: "text" | "email" | "followUp" }
  );

export type MeetingActivity = ActivityBase & {
  kind: "meeting";
  location: string | null;
  startAt: number;
  endAt: number;
  /** The inclusive dates of an all-day meeting, which replace `startAt` and `endAt`. */
  allDay: DateRange | null;
};

/** What the CRM must hold for one external key. */
export type Activity = TaskActivity | MeetingActivity;

/** The intended state of one external key. A null `activity` removes it from the CRM. */
export type ActivityChange = { key: string; kind: Activity["kind"]; activity: Activity | null };

/** The changes of one activity and its follow-ups. */
export type ActivityPlan = {
  changes: ActivityChange[];
  /** False lets the first write skip the lookup. A wrong false costs requests, not correctness. */
  mayExist: boolean;
};

export const getFollowUpKey = (interactionId: string): string => `${interactionId}:follow-up`;
