import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getMeetingEnd } from "@ringnote/domains/meetings/meetingTime";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { sendPush } from "../push/sendPush";
import type { ReminderChannel } from "./sendReminders";

const getTitle = ({ subject }: Interaction): string => subject ?? "Meeting";

const describeCounterpart = ({ matchedRecordName, matchedCompany }: Interaction): string =>
  [matchedRecordName, matchedCompany].filter(Boolean).join(" · ");

export const pushBriefReminder: ReminderChannel = (context, member, meeting) => {
  const minuteCount = Math.ceil((meeting.startedAt - context.getTime()) / MINUTE_MS);
  return sendPush(context, member, {
    kind: "meeting_brief",
    key: `brief_${meeting.id}_${meeting.startedAt}`,
    title: `In ${minuteCount} min: ${getTitle(meeting)}`,
    body: `${describeCounterpart(meeting)}. Your brief is ready.`,
    path: `briefs/${meeting.id}`,
  });
};

export const pushSummaryPrompt: ReminderChannel = (context, member, meeting) =>
  sendPush(context, member, {
    kind: "meeting_summary",
    key: `summary_${meeting.id}_${getMeetingEnd(meeting)}`,
    title: `How did “${getTitle(meeting)}” go?`,
    body: `${describeCounterpart(meeting)}. Add a summary while it’s fresh.`,
    path: `interactions/${meeting.id}`,
  });
