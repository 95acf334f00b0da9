import { canViewTeam, type Member } from "@ringnote/domains/accounts/member";
import {
  countMentions,
  rankItems,
  removeSharedDuplicates,
  selectSide,
  type CompetitorDetail,
  type Quote,
} from "@ringnote/domains/competitors/competitorReport";
import { getCompetitor } from "@ringnote/domains/competitors/editCompetitors";
import type { MentionEntry } from "@ringnote/domains/competitors/mention";
import type { CompetitorScope, QuoteQuery } from "@ringnote/domains/competitors/operations";
import { splitRange } from "@ringnote/domains/shared/dateRange";
import { compareAmounts, sumAmounts } from "@ringnote/domains/shared/money";
import { readByValues } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { getOpportunityCollection, readDocumentsById, readMembers } from "../../core/documents";
import { readCompetitorSettings } from "../signals/competitorSettings";
import { getMentionCollection } from "../signals/mentionStore";
import { readPeriodEntries, selectCompetitor, selectRange } from "./periodEntries";

const DAYS_PER_WEEK = 7;

/** A lead has no account, so its company name identifies it. */
const getAccountKey = ({ accountId, company }: MentionEntry): string => accountId ?? company ?? "";

const readMemberNames = async (
  context: ServerContext,
  caller: Member,
): Promise<Map<string, string>> => {
  const members = canViewTeam(caller) ? await readMembers(context, caller.workspaceId) : [caller];
  return new Map(members.map(({ id, displayName }) => [id, displayName]));
};

const readPipeline = async (
  context: ServerContext,
  caller: Member,
  accountIds: string[],
): Promise<CompetitorDetail["pipeline"]> => {
  const collection = getOpportunityCollection(context, caller.workspaceId);
  const accountOpportunities = await readByValues(collection, "accountId", "in", accountIds);
  const opportunities = accountOpportunities
    .filter(({ ownerCrmUserId }) => canViewTeam(caller) || ownerCrmUserId === caller.crmUserId)
    .sort((first, second) => compareAmounts(second.corporateAmount, first.corporateAmount));
  if (!opportunities[0]) return null;
  return {
    amount: sumAmounts(opportunities.map(({ corporateAmount }) => corporateAmount)),
    currencyCode: opportunities[0].corporateCurrencyCode,
    opportunities: opportunities.map(({ id, name, accountName, stage, amount, currencyCode }) => ({
      id,
      name,
      accountName,
      stage,
      amount,
      currencyCode,
    })),
  };
};

export const readCompetitorDetail = async (
  context: ServerContext,
  caller: Member,
  scope: CompetitorScope,
): Promise<CompetitorDetail> => {
  const [entries, { competitors }, memberNames] = await Promise.all([
    readPeriodEntries(context, caller, scope),
    readCompetitorSettings(context, caller.workspaceId),
    readMemberNames(context, caller),
  ]);
  const { id, name } = getCompetitor(competitors, scope.competitorId);
  const { range, current, previous } = selectCompetitor(entries, id);
  const raised = selectSide(current, "customer");
  const bucketDayCount = scope.periodDays > DAYS_PER_WEEK ? DAYS_PER_WEEK : 1;

  return {
    id,
    name,
    range,
    ...countMentions(current, previous),
    trend: splitRange(range, bucketDayCount).map((bucket) => ({
      ...bucket,
      count: selectRange(raised, bucket, caller.timezone).length,
    })),
    accounts: rankItems(
      raised.flatMap((entry) =>
        entry.company === null ? [] : { id: getAccountKey(entry), name: entry.company },
      ),
    ),
    members: rankItems(
      current
        .filter(({ side }) => side === "customer")
        .map(({ memberId }) => ({ id: memberId, name: memberNames.get(memberId) ?? "" })),
    ),
    pipeline: await readPipeline(
      context,
      caller,
      raised.flatMap(({ accountId }) => accountId ?? []),
    ),
  };
};

export const listQuotes = async (
  context: ServerContext,
  caller: Member,
  query: QuoteQuery,
): Promise<{ quotes: Quote[]; totalCount: number }> => {
  const [entries, memberNames] = await Promise.all([
    readPeriodEntries(context, caller, query),
    readMemberNames(context, caller),
  ]);
  const { side, accountKey, dates } = query;
  const { range, current } = selectCompetitor(entries, query.competitorId);
  const counted = side ? selectSide(current, side) : removeSharedDuplicates(current);
  const selected = selectRange(counted, dates ?? range, caller.timezone).filter(
    (entry) => accountKey === undefined || getAccountKey(entry) === accountKey,
  );
  const mentions = await readDocumentsById(
    getMentionCollection(context, caller.workspaceId),
    selected.slice(0, query.limit).map(({ id }) => id),
  );
  const quotes = mentions.map((mention) => ({
    ...mention,
    memberName: memberNames.get(mention.memberId) ?? "",
  }));
  return { quotes, totalCount: selected.length };
};
