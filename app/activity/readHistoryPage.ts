import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getDocsFromServer } from "firebase/firestore";
import type { HistoryPage } from "./activityTypes";
import { createPageQuery } from "./feedQueries";
import type { MemberContext } from "../runtime/memberContext";
import { createRowMerger } from "./mergeRows";
import { selectPastRows } from "./selectRows";

const HISTORY_PAGE_SIZE = 200;

/** Reads the member's newest interactions that started at `until` or earlier, without a listener. */
export const readHistoryPage = async (
  context: MemberContext,
  until: number,
): Promise<HistoryPage> => {
  const snapshot = await getDocsFromServer(
    createPageQuery(context, "all", until, HISTORY_PAGE_SIZE),
  );
  const documents = snapshot.docs.map((document) => document.data() as Interaction);
  const documentsById = new Map(documents.map((document) => [document.id, document]));
  const rowsById = createRowMerger()([], documentsById);
  return {
    rows: selectPastRows(rowsById.values(), context.adapters.getTime()),
    boundary: documents[HISTORY_PAGE_SIZE - 1]?.startedAt ?? null,
  };
};
