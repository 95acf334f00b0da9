import type { Exclusion } from "@ringnote/domains/capture/exclusion";
import { getConnectionId } from "@ringnote/domains/connections/connection";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { getConnectionCollection, readMember } from "../../core/documents";
import type { MemberDocumentTrigger } from "../../core/feature";

const markConnection = async (
  context: ServerContext,
  workspaceId: string,
  connectionId: string,
): Promise<void> => {
  const reference = getConnectionCollection(context, workspaceId).doc(connectionId);
  await tryConditionalWrite(reference.update({ settingsChangedAt: context.getTime() }));
};

/** Makes the workspace's calendars apply the capture settings to meetings that have not changed. */
export const markSettingsChanged = async (
  context: ServerContext,
  workspaceId: string,
): Promise<void> => {
  const { docs } = await getConnectionCollection(context, workspaceId)
    .where("service", "==", "calendar")
    .select()
    .get();
  await Promise.all(docs.map(({ id }) => markConnection(context, workspaceId, id)));
};

/** Does the same for one member, whose phone writes exclusions directly. */
export const processExclusionTrigger: MemberDocumentTrigger<Exclusion> = {
  functionName: "processExclusion",
  collection: "exclusions",
  handle: async (context, { memberId, before, after }) => {
    if ((after ?? before)?.type === "phone") return;
    const member = await readMember(context, memberId);
    if (!member) return;
    await markConnection(context, member.workspaceId, getConnectionId(memberId, "calendar"));
  },
};
