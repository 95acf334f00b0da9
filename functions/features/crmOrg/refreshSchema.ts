import type { Workspace } from "@ringnote/domains/accounts/workspace";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { getWorkspaceCollection } from "../../core/documents";
import {
  describeActivitySchema,
  listMissingFields,
  type ActivitySchema,
} from "../../providers/salesforce/orgSchema";
import { getCrmOrgReference, PROBLEM_CHECK_INTERVAL_MS } from "./crmOrg";
import { getSalesforceClient } from "./salesforceClient";

const HEALTHY_CHECK_INTERVAL_MS = HOUR_MS;

/** Skips a workspace that was disconnected while the org was being described. */
const storeProblem = (
  context: ServerContext,
  workspaceId: string,
  crmProblem: Workspace["crmProblem"],
): Promise<void> =>
  context.firestore.runTransaction(async (transaction) => {
    const reference = getWorkspaceCollection(context).doc(workspaceId);
    const workspace = (await transaction.get(reference)).data();
    if (workspace?.crmConnected && workspace.crmProblem !== crmProblem) {
      transaction.update(reference, { crmProblem });
    }
  });

export const getSchemaProblem = (schema: ActivitySchema): Workspace["crmProblem"] =>
  listMissingFields(schema).length > 0 ? "external_id_missing" : null;

/** Describes the org again, stores its schema and problem, and schedules the next setup check. */
export const refreshSchema = async (context: ServerContext, workspaceId: string): Promise<void> => {
  const schema = await describeActivitySchema(getSalesforceClient(context, workspaceId));
  const problem = getSchemaProblem(schema);
  const intervalMs = problem ? PROBLEM_CHECK_INTERVAL_MS : HEALTHY_CHECK_INTERVAL_MS;
  const nextCheckAt = context.getTime() + intervalMs;
  await getCrmOrgReference(context, workspaceId).update({ schema, nextCheckAt });
  await storeProblem(context, workspaceId, problem);
};
