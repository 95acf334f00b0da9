import { canViewDataOf, type Member } from "@ringnote/domains/accounts/member";
import { ATTENTION_HISTORY_MS, computeAttentionFigures } from "@ringnote/domains/reports/attention";
import { isBusinessDay } from "@ringnote/domains/reports/businessDays";
import { getPeriod } from "@ringnote/domains/reports/period";
import { traceResponses } from "@ringnote/domains/reports/responses";
import { getLocalDate, getLocalTime, isTimeInRange } from "@ringnote/domains/shared/localTime";
import { FieldValue } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { defineWorkspaceCollection, readDocument } from "../../core/documents";
import type { MemberDataDeleter } from "../../core/feature";
import { getDailySummaryPushText } from "../push/pushStrings";
import { sendPush } from "../push/sendPush";
import { describeAttention } from "./describeAttention";
import { readOpenLeads } from "./leadStore";
import { readLedgerEntries } from "./readLedgerEntries";

const EARLIEST_TIME = "08:00";
const LATEST_TIME = "12:00";

/** `reportState/dailySummary`: the local date of each member's last summary, by member id. */
const getStateCollection = defineWorkspaceCollection<Record<string, string>>("reportState");

/** Sends "Needs attention" once each weekday morning, to each member for whom it is not empty. */
export const sendDailySummaries = async (
  context: ServerContext,
  workspaceId: string,
  members: Member[],
): Promise<void> => {
  const now = context.getTime();
  const stateReference = getStateCollection(context, workspaceId).doc("dailySummary");
  const lastDates = (await readDocument(stateReference)) ?? {};
  const dueMembers = members.filter(
    ({ id, timezone }) =>
      isBusinessDay(now, timezone) &&
      isTimeInRange(getLocalTime(now, timezone), EARLIEST_TIME, LATEST_TIME) &&
      lastDates[id] !== getLocalDate(now, timezone),
  );
  if (dueMembers.length === 0) return;

  const entries = await readLedgerEntries(context, workspaceId, now - ATTENTION_HISTORY_MS);
  const leads = await readOpenLeads(context, workspaceId, members);
  const history = traceResponses(entries);

  for (const member of dueMembers) {
    const isVisible = (memberId: string): boolean => canViewDataOf(member, memberId);
    const period = getPeriod(7, now, member.timezone);
    const attention = computeAttentionFigures(
      { now, period, entries, members: members.filter(({ id }) => isVisible(id)) },
      history,
      leads.filter(({ memberId }) => isVisible(memberId)),
    );
    const today = period.current.lastDate;
    const phrases = describeAttention(attention, member.id);
    if (phrases.length > 0) {
      await sendPush(context, member, {
        kind: "daily_summary",
        key: `dailySummary_${today}`,
        path: "reports",
        ...getDailySummaryPushText(phrases),
      });
    }
    await stateReference.set({ [member.id]: today }, { merge: true });
  }
};

export const deleteDailySummaryDate: MemberDataDeleter = async (context, { id, workspaceId }) => {
  const reference = getStateCollection(context, workspaceId).doc("dailySummary");
  await tryConditionalWrite(reference.update({ [id]: FieldValue.delete() }));
};
