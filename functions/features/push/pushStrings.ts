import type { Alert, AlertKind } from "@ringnote/domains/alerts/alert";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { formatCount } from "../../core/formatCount";
import type { PushMessage } from "./pushDocuments";

/** A lock screen can show this text, so it never quotes a message or a summary. */
type PushText = Pick<PushMessage, "title" | "body">;

export const ALERT_TITLES: Record<AlertKind, string> = {
  intent_to_buy: "Intent to buy",
  termination_risk: "Termination risk",
  ready_to_sign: "Ready to sign",
  opportunity_at_risk: "Opportunity at risk",
  competitor_mention: "Competitor mention",
};

export const getAlertSubject = (alert: Alert): string | null =>
  alert.risk ? alert.opportunityName : alert.recordName;

export const getAlertPushText = (alert: Alert): PushText => ({
  title: ALERT_TITLES[alert.kind],
  body: joinDetails(getAlertSubject(alert), alert.company),
});

const getMeetingTitle = ({ subject }: Interaction): string => subject ?? "Meeting";

const describeCounterpart = ({ matchedRecordName, matchedCompany }: Interaction): string =>
  joinDetails(matchedRecordName, matchedCompany);

export const getBriefPushText = (meeting: Interaction, minuteCount: number): PushText => ({
  title: `In ${minuteCount} min: ${getMeetingTitle(meeting)}`,
  body: `${describeCounterpart(meeting)}. Your brief is ready.`,
});

export const getSummaryPromptPushText = (meeting: Interaction): PushText => ({
  title: `How did “${getMeetingTitle(meeting)}” go?`,
  body: `${describeCounterpart(meeting)}. Add a summary while it’s fresh.`,
});

export const getRiskSummaryPushText = (opportunityCount: number): PushText => ({
  title: `${formatCount(opportunityCount, "opportunity is", "opportunities are")} at risk`,
  body: "Ringnote has checked your open pipeline in Salesforce.",
});

export const getDailySummaryPushText = (attentionPhrases: string[]): PushText => ({
  title: "Needs attention today",
  body: joinDetails(...attentionPhrases),
});
