import type { Workspace } from "@ringnote/domains/accounts/workspace";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { getWorkspaceCollection, readDocument, readMembers } from "../../core/documents";
import {
  describeActivitySchema,
  listMissingFields,
  type ActivitySchema,
} from "../../providers/salesforce/orgSchema";
import { releasePendingInteractions } from "../crmSync/releaseInteractions";
import { getCrmOrgCollection, getCrmOrgReference, PROBLEM_CHECK_INTERVAL_MS } from "./crmOrg";
import { linkCrmUsersByEmail } from "./linkCrmUsers";
import { getSalesforceClient } from "./salesforceClient";

const HEALTHY_CHECK_INTERVAL_MS = HOUR_MS;
const MAX_CHECKS_PER_RUN = 50;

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

/** Describes the org again, links new users, and releases what no longer has to wait. */
export const checkCrmSetup = async (context: ServerContext, workspaceId: string): Promise<void> => {
  const schema = await describeActivitySchema(getSalesforceClient(context, workspaceId));
  const problem = getSchemaProblem(schema);
  const intervalMs = problem ? PROBLEM_CHECK_INTERVAL_MS : HEALTHY_CHECK_INTERVAL_MS;
  const nextCheckAt = context.getTime() + intervalMs;
  await getCrmOrgReference(context, workspaceId).update({ schema, nextCheckAt });
  await storeProblem(context, workspaceId, problem);
  await linkCrmUsersByEmail(context, workspaceId, await readMembers(context, workspaceId));
  await releasePendingInteractions(context, workspaceId);
};

export const checkDueOrgs = async (context: ServerContext): Promise<void> => {
  const now = context.getTime();
  const { docs } = await getCrmOrgCollection(context)
    .where("nextCheckAt", "<=", now)
    .limit(MAX_CHECKS_PER_RUN)
    .get();
  await Promise.all(
    docs.map(async ({ id: workspaceId, ref, updateTime }) => {
      const workspace = await readDocument(getWorkspaceCollection(context).doc(workspaceId));
      const nextCheckAt = workspace?.crmConnected ? now + PROBLEM_CHECK_INTERVAL_MS : null;
      const claim = ref.update({ nextCheckAt }, { lastUpdateTime: updateTime });
      if (!(await tryConditionalWrite(claim)) || nextCheckAt === null) return;
      await checkCrmSetup(context, workspaceId).catch((error: unknown) =>
        context.logger.warn("CRM setup check failed", { workspaceId, ...describeError(error) }),
      );
    }),
  );
};
