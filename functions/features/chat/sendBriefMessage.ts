import { readBrief } from "../briefings/readBrief";
import type { ReminderChannel } from "../briefings/sendReminders";
import { readRecipient } from "./answerCommand";
import { callSlack } from "./callSlack";
import { buildMeetingBrief } from "./messages/briefMessages";
import { reportFailure } from "./reportFailure";

/** Sends the pre-meeting brief as a direct message. It never throws, so the push is unaffected. */
export const sendBriefMessage: ReminderChannel = async (context, member, meeting) => {
  const { workspaceId, chatUserId, mutedNotifications } = member;
  if (!chatUserId || mutedNotifications.includes("meeting_brief")) return;
  try {
    const brief = await readBrief(context, member, meeting.id);
    const message = buildMeetingBrief(brief, await readRecipient(context, member));
    await callSlack(context, workspaceId, (client) =>
      client.sendDirectMessage(chatUserId, message),
    );
  } catch (error) {
    reportFailure(context, error);
  }
};
