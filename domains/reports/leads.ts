import { countBy, orderBy } from "es-toolkit";
import { getEarliestStart } from "../shared/dateRange";
import { DAY_MS } from "../shared/durations";
import { getLastContactTimes, selectEntriesSince } from "./ledger";
import type { LeadFigures } from "./report";
import { createRangeTest, toReportMember, type ReportInput } from "./reportInput";

/** A Salesforce Lead that is neither converted nor closed, with the member who owns it. */
export type OpenLead = {
  id: string;
  memberId: string;
  name: string;
  company: string | null;
  createdAt: number;
  /** The `yyyy-MM-dd` date of the latest activity in Salesforce that is not in the future. */
  lastActivityDate: string | null;
};

const NEW_LEAD_GRACE_MS = 2 * DAY_MS;
const NEW_LEAD_MAX_AGE_MS = 30 * DAY_MS;

/** Returns the leads without activity in the period, by any member or in Salesforce. */
export const selectUntouchedLeads = (input: ReportInput, leads: OpenLead[]): OpenLead[] => {
  const lastContactTimes = getLastContactTimes(
    selectEntriesSince(input.entries, getEarliestStart(input.period.current)),
  );
  const isInPeriod = createRangeTest(input.members, input.period.current);
  return leads.filter(
    ({ id, memberId, lastActivityDate }) =>
      (lastActivityDate ?? "") < input.period.current.firstDate &&
      !isInPeriod(memberId, lastContactTimes.get(id) ?? 0),
  );
};

/** Returns the leads created 2 to 30 days ago that have had no activity at all. */
export const selectNeglectedNewLeads = (
  { now, entries }: ReportInput,
  leads: OpenLead[],
): OpenLead[] => {
  const newLeads = leads.filter(({ createdAt, lastActivityDate }) => {
    const ageMs = now - createdAt;
    return ageMs >= NEW_LEAD_GRACE_MS && ageMs <= NEW_LEAD_MAX_AGE_MS && lastActivityDate === null;
  });
  const neglectedIds = new Set(newLeads.map(({ id }) => id));
  for (const { party } of entries) party.recordIds.forEach((id) => neglectedIds.delete(id));
  return newLeads.filter(({ id }) => neglectedIds.has(id));
};

export const computeLeadFigures = (input: ReportInput, leads: OpenLead[]): LeadFigures => {
  const untouchedLeads = selectUntouchedLeads(input, leads);
  const counts = countBy(untouchedLeads, ({ memberId }) => memberId);
  const members = input.members
    .map((member) => ({ ...toReportMember(member), untouchedCount: counts[member.id] ?? 0 }))
    .filter(({ untouchedCount }) => untouchedCount > 0);
  return {
    openCount: leads.length,
    untouchedCount: untouchedLeads.length,
    members: orderBy(members, ["untouchedCount", "displayName"], ["desc", "asc"]),
  };
};
