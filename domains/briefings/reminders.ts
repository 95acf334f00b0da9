import type { Interaction } from "../interactions/interaction";
import { getEndedAt } from "../interactions/getEndedAt";
import { HOUR_MS, MINUTE_MS } from "../shared/durations";

const BRIEF_LEAD_TIME_MS = 15 * MINUTE_MS;
const SUMMARY_PROMPT_LIFETIME_MS = HOUR_MS;

export type ReminderKind = "meeting_brief" | "meeting_summary";

/** A reminder is sent once between `sendAt` and `expiresAt`. */
export type ReminderTime = { kind: ReminderKind; sendAt: number; expiresAt: number };

/** Returns the reminders of a meeting's current time. An all-day meeting has none. */
export const getReminderTimes = (interaction: Interaction): ReminderTime[] => {
  const { meeting, startedAt } = interaction;
  if (meeting?.status !== "confirmed" || meeting.allDay) return [];
  const endAt = getEndedAt(interaction);
  return [
    { kind: "meeting_brief", sendAt: startedAt - BRIEF_LEAD_TIME_MS, expiresAt: startedAt },
    { kind: "meeting_summary", sendAt: endAt, expiresAt: endAt + SUMMARY_PROMPT_LIFETIME_MS },
  ];
};

/** Tests at delivery whether `reminder` still fits the meeting, which may have changed since. */
export const isReminderNeeded = (
  reminder: ReminderTime,
  interaction: Interaction,
  now: number,
): boolean => {
  const isCurrent = getReminderTimes(interaction).some(
    ({ kind, sendAt }) => kind === reminder.kind && sendAt === reminder.sendAt,
  );
  if (!isCurrent || now >= reminder.expiresAt) return false;
  if (interaction.matchState !== "matched" || interaction.syncState === "ignored") return false;
  if (reminder.kind === "meeting_brief") return true;
  const isImportedHistory = interaction.isImported && reminder.sendAt < interaction.capturedAt;
  return !interaction.summary && !isImportedHistory;
};
