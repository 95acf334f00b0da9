import type { Member } from "@ringnote/domains/accounts/member";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { ServerContext } from "../../core/context";
import { readBrief } from "../briefings/readBrief";
import { readRecipient } from "./answerCommand";
import { callSlack } from "./callSlack";
import { buildMeetingBrief } from "./messages/briefMessages";
import { reportFailure } from "./reportFailure";

/** Sends the pre-meeting brief as a direct message. It never throws, so the push is unaffected. */
export const sendBriefMessage = async (
  context: ServerContext,
  member: Member,
  meeting: Interaction,
): Promise<void> => {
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
