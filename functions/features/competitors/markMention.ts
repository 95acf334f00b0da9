import type { Mention } from "@ringnote/domains/competitors/mention";
import { FieldValue } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { readDocument } from "../../core/documents";
import { getAnalysisCollection, isSameCompetitor } from "../signals/analysis";
import { requestAnalysis } from "../signals/processAnalysis";
import { readCompetitorSettings } from "./competitorSettings";

/** Stores the correction with the analysis, so that it holds for every member and every recount. */
export const markMention = async (
  context: ServerContext,
  workspaceId: string,
  mention: Mention,
  isWrong: boolean,
): Promise<void> => {
  const { activityKey, competitorId, competitorName } = mention;
  const reference = getAnalysisCollection(context, workspaceId).doc(activityKey);
  if (isWrong) {
    await reference.update({
      corrections: FieldValue.arrayUnion({ competitorId, competitorName }),
    });
  } else {
    const { competitors } = await readCompetitorSettings(context, workspaceId);
    const corrections = ((await readDocument(reference))?.corrections ?? []).filter(
      (correction) => !isSameCompetitor(correction, mention, competitors),
    );
    await reference.update({ corrections });
  }
  await requestAnalysis(context, workspaceId, activityKey);
};
