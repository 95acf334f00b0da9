import { orderBy, pick, sortBy, uniqBy } from "es-toolkit";
import type { OpportunitySnapshot } from "../crm/opportunity";
import { compareAmounts } from "../shared/money";
import { selectWaitingMessages } from "./attention";
import { computeAccountScores } from "./engagement";
import type { OpenLead } from "./leads";
import type { LedgerEntry } from "./ledger";
import type { ReportRowsQuery } from "./operations";
import type { InteractionRowFields, ReportRow } from "./report";
import { selectEntries, type ReportInput, type ScopeMember } from "./reportInput";
import { dropSharedResponses, selectResponses } from "./responseFigures";
import { traceResponses } from "./responses";

const getMemberName = (members: ScopeMember[], memberId: string): string =>
  members.find(({ id }) => id === memberId)?.displayName ?? "";

const toRowFields = (members: ScopeMember[], entry: LedgerEntry): InteractionRowFields => ({
  interactionId: entry.id,
  kind: entry.kind,
  direction: entry.direction,
  startedAt: entry.startedAt,
  name: entry.party.name,
  company: entry.party.company,
  memberName: getMemberName(members, entry.memberId),
});

/** Newest first. An account's rows hold shared activity once, as its score does. */
export const listActivityRows = (
  input: ReportInput,
  { dates, accountId }: ReportRowsQuery,
): ReportRow[] => {
  const entries = selectEntries(input, dates ?? input.period.current);
  const selected = accountId
    ? uniqBy(
        entries.filter(({ party }) => party.accountId === accountId),
        ({ activityKey }) => activityKey,
      )
    : entries;
  return selected
    .reverse()
    .map((entry) => ({ type: "activity", ...toRowFields(input.members, entry) }));
};

/** Slowest first. */
export const listResponseRows = (input: ReportInput): ReportRow[] => {
  const responses = selectResponses(
    input,
    traceResponses(input.entries).responses,
    input.period.current,
  );
  return orderBy(dropSharedResponses(responses), ["durationMs"], ["desc"]).map(
    ({ reply, durationMs }) => ({
      type: "response",
      durationMs,
      ...toRowFields(input.members, reply),
    }),
  );
};

/** Longest wait first. */
export const listWaitingRows = (input: ReportInput): ReportRow[] =>
  selectWaitingMessages(input, traceResponses(input.entries)).map((entry) => ({
    type: "waiting",
    durationMs: input.now - entry.startedAt,
    ...toRowFields(input.members, entry),
  }));

export const listAccountRows = (input: ReportInput): ReportRow[] =>
  computeAccountScores(input).map((account) => ({ type: "account", ...account }));

/** Oldest first. */
export const listLeadRows = (members: ScopeMember[], leads: OpenLead[]): ReportRow[] =>
  sortBy(leads, ["createdAt"]).map(({ id, memberId, ...lead }) => ({
    type: "lead",
    recordId: id,
    memberName: getMemberName(members, memberId),
    ...lead,
  }));

/** Largest first. Opportunities of anyone outside `members` are left out. */
export const listOpportunityRows = (
  members: ScopeMember[],
  opportunities: OpportunitySnapshot[],
): ReportRow[] =>
  [...opportunities]
    .sort((first, second) => compareAmounts(second.corporateAmount, first.corporateAmount))
    .flatMap((opportunity): ReportRow[] => {
      const owner = members.find(({ crmUserId }) => crmUserId === opportunity.ownerCrmUserId);
      if (!owner) return [];
      return [
        {
          type: "opportunity",
          opportunityId: opportunity.id,
          company: opportunity.accountName,
          memberName: owner.displayName,
          ...pick(opportunity, ["name", "stage", "amount", "currencyCode", "closeDate"]),
        },
      ];
    });
