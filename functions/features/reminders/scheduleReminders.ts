import { getReminderTimes, type ReminderTime } from "@ringnote/domains/briefings/reminders";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { defineWorkspaceCollection } from "../../core/documents";
import type { DocumentChange } from "../../core/feature";

/** `workspaces/{workspaceId}/meetingReminders/{id}`. No client reads it. */
export type MeetingReminder = ReminderTime & {
  id: string;
  workspaceId: string;
  memberId: string;
  interactionId: string;
  isSent: boolean;
  /** When the schedule next reads the reminder: to send it, or once sent to delete it. */
  dueAt: number;
};

const getReminderCollection = defineWorkspaceCollection<MeetingReminder>("meetingReminders");

const listReminders = (workspaceId: string, interaction: Interaction | null): MeetingReminder[] =>
  interaction
    ? getReminderTimes(interaction).map((time) => ({
        ...time,
        id: deriveId("reminder", interaction.id, time.kind, time.sendAt),
        workspaceId,
        memberId: interaction.memberId,
        interactionId: interaction.id,
        isSent: false,
        dueAt: time.sendAt,
      }))
    : [];

/**
 * Creates the reminders of a new or rescheduled meeting. It never updates or deletes one, so
 * duplicate and reordered triggers are harmless: delivery drops a reminder that no longer fits.
 */
export const scheduleReminders = async (
  context: ServerContext,
  { workspaceId, before, after }: DocumentChange<Interaction>,
): Promise<void> => {
  const previousIds = listReminders(workspaceId, before).map(({ id }) => id);
  const reminders = listReminders(workspaceId, after).filter(
    ({ id, expiresAt }) => !previousIds.includes(id) && expiresAt > context.getTime(),
  );
  const collection = getReminderCollection(context, workspaceId);
  await Promise.all(
    reminders.map((reminder) => tryConditionalWrite(collection.doc(reminder.id).create(reminder))),
  );
};
