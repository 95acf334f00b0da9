import { canViewDataOf, type Member } from "@ringnote/domains/accounts/member";
import type { Alert } from "@ringnote/domains/alerts/alert";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { needsNewAlert, type RiskFinding } from "@ringnote/domains/risk/riskChanges";
import { isEqual } from "es-toolkit";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { defineWorkspaceCollection, getAlertCollection, readDocument } from "../../core/documents";
import { cancelAlertPushes } from "../alerts/pushAlert";
import { raiseAlert } from "../alerts/raiseAlert";
import { getRiskSummaryPushText } from "../push/pushStrings";
import { sendPush } from "../push/sendPush";
import { findRisks, type OpportunityFinding } from "./findRisks";

type OpenAlert = { alertId: string; finding: RiskFinding };

/** `reportState/risk`. One read of it replaces a query of all open alerts every five minutes. */
type RiskState = {
  /** Part of each new alert's id, so that a repeated run raises the same alerts and no others. */
  revision: number;
  /** Members whose opportunities have been checked before. */
  checkedMemberIds: string[];
  /** By opportunity id. */
  openAlerts: Record<string, OpenAlert>;
};

const INITIAL_STATE: RiskState = { revision: 0, checkedMemberIds: [], openAlerts: {} };

const getStateCollection = defineWorkspaceCollection<RiskState>("reportState");

/** Does nothing when the alert no longer exists, as after its owner deleted their data. */
const updateAlert = (
  context: ServerContext,
  workspaceId: string,
  alertId: string,
  fields: Partial<Alert>,
): Promise<unknown> =>
  tryConditionalWrite(getAlertCollection(context, workspaceId).doc(alertId).update(fields));

const keepOrRaiseAlert = async (
  context: ServerContext,
  state: RiskState,
  { opportunity, finding }: OpportunityFinding,
): Promise<OpenAlert> => {
  const { workspaceId } = opportunity;
  const open = state.openAlerts[opportunity.id];
  if (open && !needsNewAlert(open.finding, finding)) {
    if (!isEqual(open.finding, finding))
      await updateAlert(context, workspaceId, open.alertId, finding);
    return { alertId: open.alertId, finding };
  }

  const alertId = deriveId("risk", workspaceId, opportunity.id, finding.memberId, state.revision);
  await raiseAlert(
    context,
    {
      ...finding,
      id: alertId,
      workspaceId,
      kind: "opportunity_at_risk",
      opportunityId: opportunity.id,
      opportunityName: opportunity.name,
      accountId: opportunity.accountId,
      company: opportunity.accountName,
    },
    { isSilent: !state.checkedMemberIds.includes(finding.memberId) },
  );
  return { alertId, finding };
};

/** A member's first check finds all existing risks at once, and sends one push for them. */
const pushFirstSummary = async (
  context: ServerContext,
  member: Member,
  findings: OpportunityFinding[],
): Promise<void> => {
  const count = findings.filter(({ finding }) => canViewDataOf(member, finding.memberId)).length;
  if (count === 0) return;
  await sendPush(context, member, {
    kind: "opportunity_at_risk",
    key: `riskSummary_${member.workspaceId}`,
    path: "alerts",
    ...getRiskSummaryPushText(count),
  });
};

/** Keeps exactly one open alert for each at-risk opportunity, and resolves the others. */
export const updateRiskAlerts = async (
  context: ServerContext,
  workspaceId: string,
  members: Member[],
  opportunities: OpportunitySnapshot[],
): Promise<void> => {
  const stateReference = getStateCollection(context, workspaceId).doc("risk");
  const state = (await readDocument(stateReference)) ?? INITIAL_STATE;
  const findings = await findRisks(context, workspaceId, members, opportunities);

  const openAlerts: RiskState["openAlerts"] = {};
  for (const item of findings)
    openAlerts[item.opportunity.id] = await keepOrRaiseAlert(context, state, item);

  for (const [opportunityId, { alertId }] of Object.entries(state.openAlerts)) {
    if (openAlerts[opportunityId]?.alertId === alertId) continue;
    await cancelAlertPushes(context, workspaceId, alertId);
    await updateAlert(context, workspaceId, alertId, { state: "resolved", snoozeUntil: null });
  }

  const linkedMembers = members.filter(({ crmUserId }) => crmUserId !== null);
  for (const member of linkedMembers) {
    if (!state.checkedMemberIds.includes(member.id))
      await pushFirstSummary(context, member, findings);
  }

  const nextState = { ...state, checkedMemberIds: linkedMembers.map(({ id }) => id), openAlerts };
  if (!isEqual(nextState, state))
    await stateReference.set({ ...nextState, revision: state.revision + 1 });
};
