import { countBy, sortBy } from "es-toolkit";
import { DAY_MS, WEEK_MS } from "../shared/durations";
import { addOneBusinessDay } from "./businessDays";
import { selectNeglectedNewLeads, type OpenLead } from "./leads";
import { getLastContactTimes, selectEntriesSince, type LedgerEntry } from "./ledger";
import type { AttentionFigures } from "./report";
import { toReportMember, type ReportInput } from "./reportInput";
import { MAX_WAIT_MS, type ResponseHistory } from "./responses";

const BASELINE_WEEK_COUNT = 4;

/** One business day is over after this long, whatever the weekday and time zone. */
const LONGEST_BUSINESS_DAY_MS = 4 * DAY_MS;

/** How far back `computeAttentionFigures` needs entries. */
export const ATTENTION_HISTORY_MS = Math.max(MAX_WAIT_MS, (BASELINE_WEEK_COUNT + 1) * WEEK_MS);

/** An answered call or a meeting is no outbound reply, but the customer has stopped waiting. */
const isConversation = ({ kind, direction }: LedgerEntry): boolean =>
  kind === "meeting" || (kind === "call" && direction === "inbound");

/** Returns the first unanswered message of each customer who has waited over one business day. */
export const selectWaitingMessages = (
  { now, members, entries }: ReportInput,
  { unansweredByRecord }: ResponseHistory,
): LedgerEntry[] => {
  const timezones = new Map(members.map(({ id, timezone }) => [id, timezone]));
  const lastConversationTimes = getLastContactTimes(
    selectEntriesSince(entries, now - MAX_WAIT_MS).filter(isConversation),
  );

  const isOverdue = ({ memberId, startedAt }: LedgerEntry): boolean => {
    const timezone = timezones.get(memberId);
    if (!timezone || now - startedAt > MAX_WAIT_MS) return false;
    return (
      now - startedAt > LONGEST_BUSINESS_DAY_MS || now > addOneBusinessDay(startedAt, timezone)
    );
  };

  const messages = [...unansweredByRecord].flatMap(([recordId, unanswered]) => {
    const lastConversationAt = lastConversationTimes.get(recordId) ?? 0;
    return (
      unanswered.find((entry) => entry.startedAt > lastConversationAt && isOverdue(entry)) ?? []
    );
  });
  return sortBy(messages, ["startedAt"]);
};

/** Returns the members whose last 7 days are under half of the weekly average of the 28 before. */
const selectSlowMembers = ({
  now,
  members,
  entries,
}: ReportInput): AttentionFigures["slowMembers"] => {
  const countBetween = (start: number, end: number): Record<string, number> =>
    countBy(
      selectEntriesSince(entries, start + 1).filter(({ startedAt }) => startedAt <= end),
      ({ memberId }) => memberId,
    );
  const weekStart = now - WEEK_MS;
  const weekCounts = countBetween(weekStart, now);
  const baselineCounts = countBetween(weekStart - BASELINE_WEEK_COUNT * WEEK_MS, weekStart);

  return members
    .map((member) => ({
      ...toReportMember(member),
      weekCount: weekCounts[member.id] ?? 0,
      weeklyAverage: (baselineCounts[member.id] ?? 0) / BASELINE_WEEK_COUNT,
    }))
    .filter(({ weekCount, weeklyAverage }) => weekCount < weeklyAverage / 2);
};

export const computeAttentionFigures = (
  input: ReportInput,
  history: ResponseHistory,
  leads: OpenLead[],
): AttentionFigures => ({
  waitingCount: selectWaitingMessages(input, history).length,
  newLeadCount: selectNeglectedNewLeads(input, leads).length,
  slowMembers: selectSlowMembers(input),
});
