import { randomUUID } from "node:crypto";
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
  mergeCompetitorsOperation,
  removeCompetitorOperation,
  saveCompetitorOperation,
} from "@ringnote/domains/competitors/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { listUntrackedNames } from "./listUntrackedNames";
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
