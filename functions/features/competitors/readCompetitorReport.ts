import type { Member } from "@ringnote/domains/accounts/member";
import {
  countMentions,
  type CompetitorReport,
} from "@ringnote/domains/competitors/competitorReport";
import type { ReportScope } from "@ringnote/domains/reports/period";
import type { ServerContext } from "../../core/context";
import { readCompetitorSettings } from "../signals/competitorSettings";
import { readPeriodEntries, selectCompetitor } from "./periodEntries";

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
