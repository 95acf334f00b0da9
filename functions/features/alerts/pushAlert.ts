import { canViewTeam } from "@ringnote/domains/accounts/member";
import type { Alert, AlertKind } from "@ringnote/domains/alerts/alert";
import type { ServerContext } from "../../core/context";
import { readMember, readMembers } from "../../core/documents";
import { sendPush } from "../push/sendPush";

const TITLES: Record<AlertKind, string> = {
  intent_to_buy: "Intent to buy",
  termination_risk: "Termination risk",
  ready_to_sign: "Ready to sign",
  opportunity_at_risk: "Opportunity at risk",
  competitor_mention: "Competitor mention",
};

/** Notifies the owner, and for high severity the managers. The push holds no message text. */
export const pushAlert = async (context: ServerContext, alert: Alert): Promise<void> => {
  const members =
    alert.severity === "high"
      ? await readMembers(context, alert.workspaceId)
      : [await readMember(context, alert.memberId)];
  const subject = alert.risk ? alert.opportunityName : alert.recordName;
  const push = {
    kind: alert.kind,
    key: `alert_${alert.id}`,
    title: TITLES[alert.kind],
    body: [subject, alert.company].filter(Boolean).join(" · "),
    path: `alerts/${alert.id}`,
  };
  await Promise.all(
    members
      .filter((member) => member !== null)
      .filter((member) => member.id === alert.memberId || canViewTeam(member))
      .map((member) => sendPush(context, member, push)),
  );
};
