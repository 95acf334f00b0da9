import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getBriefPushText, getSummaryPromptPushText } from "../push/pushStrings";
import { sendPush } from "../push/sendPush";
import type { ReminderChannel } from "./sendReminders";

export const pushBriefReminder: ReminderChannel = (context, member, meeting) =>
  sendPush(context, member, {
    ...getBriefPushText(meeting, Math.ceil((meeting.startedAt - context.getTime()) / MINUTE_MS)),
    kind: "meeting_brief",
    key: `brief_${meeting.id}_${meeting.startedAt}`,
    path: `briefs/${meeting.id}`,
  });

export const pushSummaryPrompt: ReminderChannel = (context, member, meeting) =>
  sendPush(context, member, {
    ...getSummaryPromptPushText(meeting),
    kind: "meeting_summary",
    key: `summary_${meeting.id}_${getEndedAt(meeting)}`,
    path: `interactions/${meeting.id}`,
  });
