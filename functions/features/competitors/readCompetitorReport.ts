import type { Member } from "@ringnote/domains/accounts/member";
import { findCompetitor } from "@ringnote/domains/competitors/competitor";
import {
  countMentions,
  rankItems,
  removeSharedDuplicates,
  type CompetitorReport,
  type RankedItem,
} from "@ringnote/domains/competitors/competitorReport";
import { foldSearchText } from "@ringnote/domains/crm/searchText";
import type { ReportScope } from "@ringnote/domains/reports/period";
import type { ServerContext } from "../../core/context";
import { readCompetitorSettings } from "./competitorSettings";
import { readPeriodEntries, selectCompetitor } from "./periodEntries";

const MAX_UNTRACKED_NAME_COUNT = 10;

/** Reads the settings and one document for each week of both periods, whatever the team's size. */
export const readCompetitorReport = async (
  context: ServerContext,
  caller: Member,
  scope: ReportScope,
): Promise<CompetitorReport> => {
  const entries = await readPeriodEntries(context, caller, scope);
  const settings = await readCompetitorSettings(context, caller.workspaceId);
  const competitors = settings.competitors.map(({ id, name }) => {
    const { current, previous } = selectCompetitor(entries, id);
    return { id, name, ...countMentions(current, previous) };
  });
  competitors.sort(
    (first, second) =>
      second.customerCount - first.customerCount || second.teamCount - first.teamCount,
  );
  return { range: entries.range, competitors };
};

export const listUntrackedNames = async (
  context: ServerContext,
  admin: Member,
): Promise<RankedItem[]> => {
  const [entries, { competitors }] = await Promise.all([
    readPeriodEntries(context, admin, { periodDays: 90, memberId: null }),
    readCompetitorSettings(context, admin.workspaceId),
  ]);
  const names = removeSharedDuplicates(selectCompetitor(entries, null).current).map(
    ({ competitorName: name }) => ({ id: foldSearchText(name), name }),
  );
  return rankItems(names)
    .filter(({ name }) => !findCompetitor(competitors, name))
    .slice(0, MAX_UNTRACKED_NAME_COUNT);
};
