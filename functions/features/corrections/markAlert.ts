import { canViewDataOf, type Member } from "@ringnote/domains/accounts/member";
import type { Alert, AlertState } from "@ringnote/domains/alerts/alert";
import { OperationError } from "@ringnote/domains/shared/operation";
import { writeInBatches } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { getAlertCollection, readDocument, readDocuments } from "../../core/documents";
import { cancelAlertPushes } from "../alerts/pushAlert";
import { getMentionCollection } from "../signals/mentionStore";
import { storeCorrection } from "./markMention";

/** Returns `alert` and the alerts of the other members who share its message. */
const readSharedAlerts = async (context: ServerContext, alert: Alert): Promise<Alert[]> => {
  if (alert.activityKey === null) return [alert];
  const query = getAlertCollection(context, alert.workspaceId).where(
    "activityKey",
    "==",
    alert.activityKey,
  );
  return (await readDocuments(query)).filter(({ kind }) => kind === alert.kind);
};

/** Moves an alert into or out of the state `wrong` for the team, with the mention that it shows. */
export const markAlert = async (
  context: ServerContext,
  member: Member,
  alertId: string,
  state: AlertState,
): Promise<null> => {
  const collection = getAlertCollection(context, member.workspaceId);
  const alert = await readDocument(collection.doc(alertId));
  if (!alert || !canViewDataOf(member, alert.memberId)) {
    throw new OperationError("alert_not_found");
  }

  // Undo would reopen a resolved alert, and no later check would resolve it again.
  if (alert.state === "resolved") return null;

  const isWrong = state === "wrong";
  const changed = (await readSharedAlerts(context, alert)).filter(
    (shared) => isWrong !== (shared.state === "wrong"),
  );
  await writeInBatches(context, changed, (batch, { id }) =>
    batch.update(collection.doc(id), { state: isWrong || id === alertId ? state : "new" }),
  );
  if (isWrong) {
    await Promise.all(changed.map(({ id }) => cancelAlertPushes(context, member.workspaceId, id)));
  }
  if (alert.competitor === null) return null;

  const [mention] = await readDocuments(
    getMentionCollection(context, member.workspaceId)
      .where("interactionId", "==", alert.interactionId)
      .where("competitorName", "==", alert.competitor),
  );
  if (mention) await storeCorrection(context, member.workspaceId, mention, isWrong);
  return null;
};
