import { getConnectionId } from "@ringnote/domains/connections/connection";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { MemberDataDeleter } from "../../core/feature";
import { getCursorCollection } from "../connections/connectionDocuments";

/** The next poll then stores again only the meetings that start after `captureAfter`. */
export const resetCalendarCursor: MemberDataDeleter = async (context, { id, workspaceId }) => {
  const reference = getCursorCollection(context, workspaceId).doc(getConnectionId(id, "calendar"));
  await tryConditionalWrite(reference.update({ cursorJson: "null" }));
};
