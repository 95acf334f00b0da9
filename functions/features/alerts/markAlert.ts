import { canViewTeam, type Member } from "@ringnote/domains/accounts/member";
import type { AlertState } from "@ringnote/domains/alerts/alert";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { getAlertCollection, readDocument, readDocuments } from "../../core/documents";
import { markMention } from "../competitors/markMention";
import { getMentionCollection } from "../competitors/mentionStore";

/** Moves an alert into or out of the state `wrong`, together with the mention that it shows. */
export const markAlert = async (
  context: ServerContext,
  member: Member,
  alertId: string,
  state: AlertState,
): Promise<null> => {
  const reference = getAlertCollection(context, member.workspaceId).doc(alertId);
  const alert = await readDocument(reference);
  if (!alert || (alert.memberId !== member.id && !canViewTeam(member))) {
    throw new OperationError("alert_not_found");
  }

  const isWrong = state === "wrong";
  if (isWrong || alert.state === "wrong") await reference.update({ state });
  if (alert.competitor === null) return null;

  const [mention] = await readDocuments(
    getMentionCollection(context, member.workspaceId)
      .where("interactionId", "==", alert.interactionId)
      .where("competitorName", "==", alert.competitor),
  );
  if (mention) await markMention(context, member.workspaceId, mention, isWrong);
  return null;
};
