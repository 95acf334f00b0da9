import { isTeamVisible } from "../crmSync/syncRules";
import { DUE_IMMEDIATELY, type Interaction } from "../interactions/interaction";
import type { MeetingClassification } from "./classifyMeeting";
import { getEndedAt } from "../interactions/getEndedAt";

/** False only when Salesforce neither has nor is about to receive an Event for `interaction`. */
export const involvesCrm = (interaction: Interaction): boolean =>
  interaction.matchState !== "unmatched" ||
  interaction.crmActivityId !== null ||
  interaction.chosenRecordId !== null;

const requestCrmSync = (interaction: Interaction): Interaction => ({
  ...interaction,
  syncState: "pending",
  attempts: 0,
  lastError: null,
  nextAttemptAt: DUE_IMMEDIATELY,
});

/** Applies the calendar's `changes`. The member's summary, choices and Ignore stay as they are. */
export const reviseMeeting = (
  stored: Interaction,
  changes: Partial<Interaction>,
  now: number,
): Interaction => {
  const revised = { ...stored, ...changes, revision: stored.revision + 1, updatedAt: now };
  if (stored.syncState === "ignored") return revised;

  const teamVisible = isTeamVisible(revised);
  return involvesCrm(stored) || involvesCrm(revised)
    ? requestCrmSync({ ...revised, teamVisible })
    : revised;
};

/** Erases the content at once, since the CRM sync waits while Salesforce is disconnected. */
const withdrawMeeting = (stored: Interaction, now: number): Interaction | null => {
  if (!stored.meeting || stored.meeting.status === "withdrawn") return stored;
  const isIgnored = stored.syncState === "ignored";
  if (!isIgnored && !involvesCrm(stored)) return null;

  const withdrawn: Interaction = {
    ...stored,
    subject: null,
    summary: null,
    counterpartEmail: null,
    counterpartName: null,
    participants: [],
    unmatchedEmails: [],
    meeting: { ...stored.meeting, status: "withdrawn", location: null, joinUrl: null },
    teamVisible: false,
    revision: stored.revision + 1,
    updatedAt: now,
  };
  if (!isIgnored) return requestCrmSync(withdrawn);
  // Ignore leaves an Event in Salesforce, and privacy outranks that.
  return stored.crmActivityId ? { ...withdrawn, nextAttemptAt: DUE_IMMEDIATELY } : withdrawn;
};

const cancelMeeting = (stored: Interaction, now: number): Interaction | null => {
  if (stored.meeting?.status !== "confirmed") return stored;
  if (stored.syncState !== "ignored" && !involvesCrm(stored) && !stored.summary) return null;
  return reviseMeeting(stored, { meeting: { ...stored.meeting, status: "cancelled" } }, now);
};

/**
 * Returns what becomes of a stored meeting that the member no longer attends: `stored` itself when
 * nothing changes, or null when it can be deleted without the CRM sync.
 */
export const removeMeeting = (
  stored: Interaction,
  reason: Exclude<MeetingClassification["type"], "attended">,
  now: number,
): Interaction | null => {
  if (reason === "private") return withdrawMeeting(stored, now);
  // A new exclusion or internal domain does not rewrite the history that Salesforce already has.
  if (reason === "internal" && getEndedAt(stored) <= now && involvesCrm(stored)) return stored;
  return cancelMeeting(stored, now);
};
