import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { getWorkspaceCollection, readDocument, readMembers } from "../../core/documents";
import { getCrmOrgCollection, PROBLEM_CHECK_INTERVAL_MS } from "../crmOrg/crmOrg";
import { refreshSchema } from "../crmOrg/refreshSchema";
import { releasePendingInteractions } from "../crmSync/releaseInteractions";
import { linkCrmUsersByEmail } from "./linkCrmUsers";

const MAX_CHECKS_PER_RUN = 50;

/** Describes the org again, links new users, and releases what no longer has to wait. */
export const checkCrmSetup = async (context: ServerContext, workspaceId: string): Promise<void> => {
  await refreshSchema(context, workspaceId);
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
