import { countBy, groupBy, orderBy } from "es-toolkit";
import { listDates } from "../shared/dateRange";
import { getStartOfDate } from "../shared/localTime";
import type { LedgerEntry } from "./ledger";
import type { ActivityFigures } from "./report";
import { selectEntries, toReportMember, type ReportInput } from "./reportInput";

/** Distributes `entries`, which are in order and within the days, over the days of `dayStarts`. */
const splitByDay = (entries: LedgerEntry[], dayStarts: number[]): LedgerEntry[][] => {
  const days = dayStarts.map((): LedgerEntry[] => []);
  let dayIndex = 0;
  for (const entry of entries) {
    while (entry.startedAt >= (dayStarts[dayIndex + 1] ?? Infinity)) dayIndex += 1;
    days[dayIndex]?.push(entry);
  }
  return days;
};

/** An email or meeting counts once for each member on it, so the members add up to the total. */
export const computeActivityFigures = (input: ReportInput): ActivityFigures => {
  const dates = listDates(input.period.current);
  const entries = selectEntries(input, input.period.current);
  const previousEntries = selectEntries(input, input.period.previous);
  const entriesByMember = groupBy(entries, ({ memberId }) => memberId);
  const previousCounts = countBy(previousEntries, ({ memberId }) => memberId);

  const timezones = new Set(input.members.map(({ timezone }) => timezone));
  const dayStartsByTimezone = new Map(
    [...timezones].map((timezone) => [
      timezone,
      dates.map((date) => getStartOfDate(date, timezone)),
    ]),
  );

  const memberDays = input.members.map((member) => ({
    member,
    days: splitByDay(
      entriesByMember[member.id] ?? [],
      dayStartsByTimezone.get(member.timezone) ?? [],
    ),
  }));

  const members = memberDays.map(({ member, days }) => ({
    ...toReportMember(member),
    count: entriesByMember[member.id]?.length ?? 0,
    previousCount: previousCounts[member.id] ?? 0,
    dailyCounts: days.map((day) => day.length),
  }));

  return {
    count: entries.length,
    previousCount: previousEntries.length,
    days: dates.map((date, dayIndex) => {
      const counts = { call: 0, text: 0, email: 0, meeting: 0 };
      for (const { days } of memberDays) days[dayIndex]?.forEach(({ kind }) => (counts[kind] += 1));
      return { date, counts };
    }),
    members: orderBy(members, ["count", "displayName"], ["desc", "asc"]),
  };
};
