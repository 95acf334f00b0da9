import type { Member } from "@ringnote/domains/accounts/member";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { readWorkspace } from "../../core/documents";
import { readIndexState } from "./indexDocuments";

/** Returns the member's Salesforce user id, or refuses with the reason that they have none. */
export const getCrmUserId = async (context: ServerContext, member: Member): Promise<string> => {
  if (member.crmUserId) return member.crmUserId;
  const { crmConnected } = await readWorkspace(context, member.workspaceId);
  throw new OperationError(crmConnected ? "crm_user_unlinked" : "crm_disconnected");
};

/** Refuses while the index cannot answer, so that an empty result always means "no such record". */
export const assertIndexComplete = async (
  context: ServerContext,
  workspaceId: string,
): Promise<void> => {
  if ((await readIndexState(context, workspaceId)).isComplete) return;
  const { crmConnected } = await readWorkspace(context, workspaceId);
  throw new OperationError(crmConnected ? "crm_index_incomplete" : "crm_disconnected");
};
