import { randomUUID } from "node:crypto";
import { canViewDataOf } from "@ringnote/domains/accounts/member";
import {
  getCompetitor,
  mergeCompetitors,
  removeCompetitor,
  saveCompetitor,
} from "@ringnote/domains/competitors/editCompetitors";
import {
  getCompetitorDetailOperation,
  getCompetitorReportOperation,
  listQuotesOperation,
  listUntrackedNamesOperation,
  markMentionOperation,
  mergeCompetitorsOperation,
  removeCompetitorOperation,
  saveCompetitorOperation,
} from "@ringnote/domains/competitors/operations";
import { OperationError } from "@ringnote/domains/shared/operation";
import { readDocument } from "../../core/documents";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { listUntrackedNames } from "./listUntrackedNames";
import { markMention } from "./markMention";
import { getMentionCollection } from "./mentionStore";
import { listQuotes, readCompetitorDetail } from "./readCompetitorDetail";
import { readCompetitorReport } from "./readCompetitorReport";
import { changeCompetitors, resumeRecounts } from "./recount";

export const competitorsFeature: Feature = {
  jobs: [{ name: "resumeRecounts", run: resumeRecounts }],
  operations: [
    implementOperation(getCompetitorReportOperation, readCompetitorReport),
    implementOperation(getCompetitorDetailOperation, readCompetitorDetail),
    implementOperation(listQuotesOperation, listQuotes),
    implementOperation(listUntrackedNamesOperation, listUntrackedNames),

    implementOperation(markMentionOperation, async (context, member, { mentionId, isWrong }) => {
      const { workspaceId } = member;
      const mention = await readDocument(getMentionCollection(context, workspaceId).doc(mentionId));
      if (!mention || !canViewDataOf(member, mention.memberId)) {
        throw new OperationError("mention_not_found");
      }
      await markMention(context, workspaceId, mention, isWrong);
      return null;
    }),

    implementOperation(saveCompetitorOperation, (context, { workspaceId }, { id, name, aliases }) =>
      changeCompetitors(context, workspaceId, (competitors) =>
        saveCompetitor(competitors, {
          id: id === null ? randomUUID() : getCompetitor(competitors, id).id,
          name,
          aliases,
        }),
      ),
    ),
    implementOperation(mergeCompetitorsOperation, (context, { workspaceId }, input) =>
      changeCompetitors(context, workspaceId, (competitors) =>
        mergeCompetitors(competitors, input.sourceId, input.targetId),
      ),
    ),
    implementOperation(removeCompetitorOperation, (context, { workspaceId }, { id }) =>
      changeCompetitors(context, workspaceId, (competitors) => removeCompetitor(competitors, id)),
    ),
  ],
};
