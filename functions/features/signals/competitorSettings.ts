import type { CompetitorSettings } from "@ringnote/domains/competitors/competitor";
import { getCompetitorSettingsPath } from "@ringnote/domains/shared/paths";
import type { DocumentReference } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { readDocument } from "../../core/documents";

export const getCompetitorSettingsReference = (
  context: ServerContext,
  workspaceId: string,
): DocumentReference<CompetitorSettings> =>
  context.firestore.doc(
    getCompetitorSettingsPath(workspaceId),
  ) as DocumentReference<CompetitorSettings>;

export const readCompetitorSettings = async (
  context: ServerContext,
  workspaceId: string,
): Promise<CompetitorSettings> =>
  (await readDocument(getCompetitorSettingsReference(context, workspaceId))) ?? {
    competitors: [],
    recount: null,
  };
