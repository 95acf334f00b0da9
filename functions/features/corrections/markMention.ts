import { canViewDataOf, type Member } from "@ringnote/domains/accounts/member";
import type { Mention } from "@ringnote/domains/competitors/mention";
import { OperationError } from "@ringnote/domains/shared/operation";
import { FieldValue } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { readDocument } from "../../core/documents";
import { getAnalysisCollection, isSameCompetitor } from "../signals/analysis";
import { readCompetitorSettings } from "../signals/competitorSettings";
import { getMentionCollection } from "../signals/mentionStore";
import { requestAnalysis } from "../signals/processAnalysis";

/** Stores the correction with the analysis, so that it holds for every member and every recount. */
export const storeCorrection = async (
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
    const undone = ((await readDocument(reference))?.corrections ?? []).filter((correction) =>
      isSameCompetitor(correction, mention, competitors),
    );
    // Writing the filtered list would drop a correction that another member has added meanwhile.
    if (undone.length > 0)
      await reference.update({ corrections: FieldValue.arrayRemove(...undone) });
  }
  await requestAnalysis(context, workspaceId, activityKey);
};

export const markMention = async (
  context: ServerContext,
  member: Member,
  mentionId: string,
  isWrong: boolean,
): Promise<null> => {
  const { workspaceId } = member;
  const mention = await readDocument(getMentionCollection(context, workspaceId).doc(mentionId));
  if (!mention || !canViewDataOf(member, mention.memberId)) {
    throw new OperationError("mention_not_found");
  }
  await storeCorrection(context, workspaceId, mention, isWrong);
  return null;
};
