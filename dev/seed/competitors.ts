import type { TrackedCompetitor } from "@ringnote/domains/competitors/competitor";
import { getCompetitorSettingsReference } from "@ringnote/functions/features/signals/competitorSettings";
import type { DevServer } from "../stack/devServer";
import type { Team } from "./createTeam";

const COMPETITORS: TrackedCompetitor[] = [
  { id: "brightpath", name: "Brightpath", aliases: ["BP Suite"] },
  { id: "corvane", name: "Corvane", aliases: [] },
  { id: "dealwright", name: "Dealwright", aliases: ["DW Cloud"] },
];

/** Tracks Brightpath, Corvane and Dealwright. It runs before any interaction is stored. */
export const seedCompetitors = async ({ context }: DevServer, team: Team): Promise<void> => {
  await getCompetitorSettingsReference(context, team.workspaceId).set({
    competitors: COMPETITORS,
    recount: null,
  });
};
