import type { CompetitorSettings } from "@ringnote/domains/competitors/competitor";
import { getCompetitorSettingsPath } from "@ringnote/domains/shared/paths";
import { useLiveDocument } from "./useLiveQuery";
import { useMembership } from "./useSession";

const EMPTY_SETTINGS: CompetitorSettings = { competitors: [], recount: null };

/** Returns undefined until the settings have loaded. */
export const useCompetitorSettings = (): CompetitorSettings | undefined => {
  const { workspace } = useMembership();
  const settings = useLiveDocument<CompetitorSettings>(getCompetitorSettingsPath(workspace.id));
  return settings === null ? EMPTY_SETTINGS : settings;
};
