import { getMemberCollectionPath } from "@ringnote/domains/shared/paths";
import pLimit from "p-limit";
import { deleteDocuments } from "../../core/batches";
import type { MemberDataDeleter } from "../../core/feature";
import { getAnalysisCollection } from "./analysis";
import { getMentionCollection, replaceMentions } from "./mentionStore";
import { requestAnalysis } from "./processAnalysis";

const CONCURRENCY = 10;

/** Runs after the member's interactions are deleted. A shared message stays for the other members. */
export const deleteSignalData: MemberDataDeleter = async (context, { id, workspaceId }) => {
  const mentions = getMentionCollection(context, workspaceId).where("memberId", "==", id);
  await replaceMentions(context, workspaceId, mentions, []);

  const { docs } = await getAnalysisCollection(context, workspaceId)
    .where("memberIds", "array-contains", id)
    .select()
    .get();
  const limit = pLimit(CONCURRENCY);
  await Promise.all(docs.map(({ ref }) => limit(requestAnalysis, context, workspaceId, ref.id)));

  const views = context.firestore.collection(getMemberCollectionPath(id, "alertViews"));
  await deleteDocuments(context, views);
};
