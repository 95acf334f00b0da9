import type { Member } from "../accounts/member";
import type { Workspace } from "../accounts/workspace";
import { DUE_IMMEDIATELY, type Interaction, type PendingReason } from "../interactions/interaction";

export const isFromPhone = ({ kind }: Interaction): boolean => kind === "call" || kind === "text";

/** False only for a meeting that was cancelled, declined or made private. */
export const isAttended = ({ meeting }: Interaction): boolean =>
  meeting === null || meeting.status === "confirmed";

/** False for an item that the member ignored and for a meeting that does not take place. */
export const isLoggable = (interaction: Interaction): boolean =>
  interaction.syncState !== "ignored" && isAttended(interaction);

/** True for a meeting of which nothing is kept, in the CRM or in Ringnote. */
export const isDiscarded = ({ meeting, summary }: Interaction): boolean =>
  meeting?.status === "withdrawn" || (meeting?.status === "cancelled" && !summary);

export const belongsInCrm = (interaction: Interaction): boolean =>
  interaction.matchState === "matched" &&
  interaction.syncState !== "ignored" &&
  !isDiscarded(interaction);

export const isTeamVisible = (interaction: Interaction): boolean =>
  belongsInCrm(interaction) && isAttended(interaction);

export const isDue = (interaction: Interaction | null, now: number): boolean =>
  (interaction?.nextAttemptAt ?? Infinity) <= now;

/** True when a write made `after` due. The sync's own writes never do. */
export const hasBecomeDue = (
  before: Interaction | null,
  after: Interaction | null,
  now: number,
): boolean =>
  after !== null &&
  isDue(after, now) &&
  (before?.revision !== after.revision || before.nextAttemptAt !== after.nextAttemptAt);

/** Imported history is due at the current time, which sorts it behind members' saves. */
export const getReleaseTime = ({ isImported }: Interaction, now: number): number =>
  isImported ? now : DUE_IMMEDIATELY;

/** A stored match is kept until the member chooses another record or opportunity. */
export const needsMatch = (interaction: Interaction): boolean => {
  const { matchState, chosenRecordId, chosenOpportunityId } = interaction;
  if (interaction.syncState === "ignored" || isDiscarded(interaction)) return false;
  return (
    matchState === "unresolved" ||
    (matchState === "unmatched" && isFromPhone(interaction)) ||
    (chosenRecordId !== null && chosenRecordId !== interaction.matchedRecordId) ||
    (chosenOpportunityId !== null && chosenOpportunityId !== interaction.opportunityId)
  );
};

export const getWorkspacePendingReason = (workspace: Workspace): PendingReason | null => {
  if (!workspace.crmConnected) return "crm_disconnected";
  return workspace.crmProblem ? "crm_setup_incomplete" : null;
};

/** Returns why the member's interactions cannot be logged now, or null when they can. */
export const getPendingReason = (
  workspace: Workspace,
  member: Member | null,
): PendingReason | null =>
  getWorkspacePendingReason(workspace) ?? (member?.crmUserId ? null : "crm_user_unlinked");
