import { canViewDataOf } from "@ringnote/domains/accounts/member";
import type { Alert } from "@ringnote/domains/alerts/alert";
import { getSignalKey } from "@ringnote/domains/alerts/sharedAlerts";
import type { ServerContext } from "../../core/context";
import { readMember, readMembers } from "../../core/documents";
import { getAlertPushText } from "../push/pushStrings";
import { cancelPushes, sendPush } from "../push/sendPush";

const getAlertPath = (alertId: string): string => `alerts/${alertId}`;

/** Notifies the owner, and for high severity the managers. The push holds no message text. */
export const pushAlert = async (context: ServerContext, alert: Alert): Promise<void> => {
  const members =
    alert.severity === "high"
      ? await readMembers(context, alert.workspaceId)
      : [await readMember(context, alert.memberId)];
  const push = {
    kind: alert.kind,
    key: `alert_${getSignalKey(alert)}`,
    ...getAlertPushText(alert),
    path: getAlertPath(alert.id),
  };
  await Promise.all(
    members
      .filter((member) => member !== null)
      .filter((member) => canViewDataOf(member, alert.memberId))
      .map((member) => sendPush(context, member, push)),
  );
};

/** Cancels the pushes of an alert that still wait, for the end of quiet hours or for a retry. */
export const cancelAlertPushes = (
  context: ServerContext,
  workspaceId: string,
  alertId: string,
): Promise<void> => cancelPushes(context, workspaceId, getAlertPath(alertId));
