import { canViewTeam } from "@ringnote/domains/accounts/member";
import type { Alert } from "@ringnote/domains/alerts/alert";
import type { ServerContext } from "../../core/context";
import { readMember, readMembers } from "../../core/documents";
import { getAlertPushText } from "../push/pushStrings";
import { sendPush } from "../push/sendPush";

/** Notifies the owner, and for high severity the managers. The push holds no message text. */
export const pushAlert = async (context: ServerContext, alert: Alert): Promise<void> => {
  const members =
    alert.severity === "high"
      ? await readMembers(context, alert.workspaceId)
      : [await readMember(context, alert.memberId)];
  const push = {
    kind: alert.kind,
    key: `alert_${alert.id}`,
    ...getAlertPushText(alert),
    path: `alerts/${alert.id}`,
  };
  await Promise.all(
    members
      .filter((member) => member !== null)
      .filter((member) => member.id === alert.memberId || canViewTeam(member))
      .map((member) => sendPush(context, member, push)),
  );
};
