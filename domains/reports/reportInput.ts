import { memoize } from "es-toolkit";
import type { Member } from "../accounts/member";
import { type DateRange, toTimeRange } from "../shared/dateRange";
import type { LedgerEntry } from "./ledger";
import type { Period } from "./period";
import type { ReportMember } from "./report";

export type ScopeMember = Pick<Member, "id" | "displayName" | "timezone" | "crmUserId">;

/** What every figure is computed from. */
export type ReportInput = {
  now: number;
  period: Period;
  /** Whose figures are reported. */
  members: ScopeMember[];
  /** The whole team's interactions that have happened, oldest first: a teammate's reply counts. */
  entries: LedgerEntry[];
};

export const toReportMember = ({ id, displayName }: ScopeMember): ReportMember => ({
  memberId: id,
  displayName,
});

/** Returns a test of whether an instant falls within `range` in the local days of a member in `members`. */
export const createRangeTest = (
  members: ScopeMember[],
  range: DateRange,
): ((memberId: string, instant: number) => boolean) => {
  const getTimeRange = memoize((timezone: string) => toTimeRange(range, timezone));
  const timeRanges = new Map(members.map(({ id, timezone }) => [id, getTimeRange(timezone)]));
  return (memberId, instant) => {
    const timeRange = timeRanges.get(memberId);
    return timeRange !== undefined && instant >= timeRange.startAt && instant < timeRange.endAt;
  };
};

/** Returns the reported members' entries in `range`, oldest first. */
export const selectEntries = (
  { members, entries }: ReportInput,
  range: DateRange,
): LedgerEntry[] => {
  const isInRange = createRangeTest(members, range);
  return entries.filter(({ memberId, startedAt }) => isInRange(memberId, startedAt));
};
