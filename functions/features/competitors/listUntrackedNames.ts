import type { Member } from "@ringnote/domains/accounts/member";
import { findCompetitor } from "@ringnote/domains/competitors/competitor";
import {
  rankItems,
  removeSharedDuplicates,
  type RankedItem,
} from "@ringnote/domains/competitors/competitorReport";
import { foldSearchText } from "@ringnote/domains/shared/searchText";
import type { ServerContext } from "../../core/context";
import { readCompetitorSettings } from "../signals/competitorSettings";
import { readPeriodEntries, selectCompetitor } from "./periodEntries";

const MAX_UNTRACKED_NAME_COUNT = 10;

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
