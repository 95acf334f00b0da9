import type { Workspace } from "@ringnote/domains/accounts/workspace";
import type { ServerContext } from "../../core/context";
import { getWorkspaceCollection } from "../../core/documents";
import { getUnreadableName } from "../../providers/salesforce/errors";

/** Awaits `refresh`, and keeps `crmUnreadableName` of `workspace` equal to what stopped it. */
export const trackReadAccess = async <Result>(
  context: ServerContext,
  workspace: Workspace,
  refresh: Promise<Result>,
): Promise<Result> => {
  const storeName = async (crmUnreadableName: string | null): Promise<void> => {
    if (crmUnreadableName === workspace.crmUnreadableName) return;
    await getWorkspaceCollection(context).doc(workspace.id).update({ crmUnreadableName });
  };

  try {
    const result = await refresh;
    await storeName(null);
    return result;
  } catch (error) {
    const name = getUnreadableName(error);
    if (name !== null) await storeName(name);
    throw error;
  }
};
