import type { Member } from "@ringnote/domains/accounts/member";
import { isReminderNeeded, type ReminderKind } from "@ringnote/domains/briefings/reminders";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import pLimit from "p-limit";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import {
  getCollectionGroup,
  getInteractionCollection,
  readDocument,
  readMember,
} from "../../core/documents";
import { sendBriefMessage } from "../chat/sendBriefMessage";
import { pushBriefReminder, pushSummaryPrompt } from "./reminderPushes";
import type { MeetingReminder } from "./scheduleReminders";

const MAX_REMINDERS_PER_RUN = 5000;
const MAX_CONCURRENT_REMINDER_COUNT = 50;

/** Delivers one reminder over one channel. It is called at most once for each reminder. */
export type ReminderChannel = (
  context: ServerContext,
  member: Member,
  meeting: Interaction,
) => Promise<void>;

const REMINDER_CHANNELS: Record<ReminderKind, ReminderChannel[]> = {
  meeting_brief: [pushBriefReminder, sendBriefMessage],
  meeting_summary: [pushSummaryPrompt],
};

const processReminder = async (
  context: ServerContext,
  snapshot: QueryDocumentSnapshot<MeetingReminder>,
): Promise<void> => {
  const reminder = snapshot.data();
  const { workspaceId, memberId, interactionId, kind, isSent, expiresAt } = reminder;
  const [member, meeting] = isSent
    ? []
    : await Promise.all([
        readMember(context, memberId),
        readDocument(getInteractionCollection(context, workspaceId).doc(interactionId)),
      ]);
  const precondition = { lastUpdateTime: snapshot.updateTime };
  if (!member || !meeting || !isReminderNeeded(reminder, meeting, context.getTime())) {
    await tryConditionalWrite(snapshot.ref.delete(precondition));
    return;
  }

  // Schedule runs can overlap. The sent reminder stays until it expires, so none is recreated.
  const claim = snapshot.ref.update({ isSent: true, dueAt: expiresAt }, precondition);
  if (!(await tryConditionalWrite(claim))) return;
  await Promise.all(REMINDER_CHANNELS[kind].map((deliver) => deliver(context, member, meeting)));
};

export const sendDueReminders = async (context: ServerContext): Promise<void> => {
  const { docs } = await getCollectionGroup<MeetingReminder>(context, "meetingReminders")
    .where("dueAt", "<=", context.getTime())
    .limit(MAX_REMINDERS_PER_RUN)
    .get();
  const limit = pLimit(MAX_CONCURRENT_REMINDER_COUNT);
  await Promise.all(
    docs.map((snapshot) =>
      limit(processReminder, context, snapshot).catch((error: unknown) =>
        context.logger.error("Reminder failed", {
          reminderId: snapshot.id,
          ...describeError(error),
        }),
      ),
    ),
  );
};
