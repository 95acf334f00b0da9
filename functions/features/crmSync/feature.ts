import {
  getSyncHealthOperation,
  removeFromCrmOperation,
  retryAllFailedOperation,
} from "@ringnote/domains/crmConnection/operations";
import { hasBecomeDue, isDue, isFromPhone } from "@ringnote/domains/crmSync/syncRules";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getInteractionCollection, readDocument } from "../../core/documents";
import type { DocumentTrigger, Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { retryFailedInteractions } from "./releaseInteractions";
import { removeFromCrm } from "./removeFromCrm";
import { readSyncHealth } from "./syncHealth";
import { syncDueWorkspaces, syncWorkspace } from "./syncWorkspace";

export const crmLogActivity: DocumentTrigger<Interaction> = {
  functionName: "crmLogActivity",
  collection: "interactions",
  handle: async (context, { workspaceId, documentId, before, after }) => {
    if (!hasBecomeDue(before, after, context.getTime())) return;
    // Most events of a backlog arrive after a batch has synced their document, and need no lease.
    const current = await readDocument(
      getInteractionCollection(context, workspaceId).doc(documentId),
    );
    if (!current || !isDue(current, context.getTime())) return;
    // An edit is one member's Save. New documents can be a backlog, which is cheaper in full batches.
    const isSave = before !== null && isFromPhone(current);
    await syncWorkspace(context, workspaceId, isSave ? documentId : null);
  },
};

export const crmSyncFeature: Feature = {
  triggers: [crmLogActivity],
  jobs: [{ name: "syncDueInteractions", run: syncDueWorkspaces }],
  operations: [
    implementOperation(getSyncHealthOperation, (context, { workspaceId }) =>
      readSyncHealth(context, workspaceId),
    ),

    implementOperation(retryAllFailedOperation, async (context, { workspaceId }) => ({
      retriedCount: await retryFailedInteractions(context, workspaceId),
    })),

    implementOperation(removeFromCrmOperation, async (context, member, { interactionId }) => {
      await removeFromCrm(context, member, interactionId);
      return null;
    }),
  ],
};
