import { canViewTeam, type Member } from "@ringnote/domains/accounts/member";
import type { HistoryEntry } from "@ringnote/domains/crm/recordDetail";
import { isLoggable } from "@ringnote/domains/crmSync/syncRules";
import { MAX_SUMMARY_LENGTH, type Interaction } from "@ringnote/domains/interactions/interaction";
import { getActivityKey } from "@ringnote/domains/interactions/interactionId";
import { getLocalDate, getStartOfDate } from "@ringnote/domains/shared/localTime";
import { truncateText } from "@ringnote/domains/shared/truncateText";
import { uniqBy } from "es-toolkit";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection, readDocuments } from "../../core/documents";
import type { SalesforceActivity } from "../../providers/salesforce/activityHistory";

const MAX_EMAIL_PREVIEW_LENGTH = 200;

/** Returns the newest past interactions with a record that the security rules let `member` read. */
export const readVisibleInteractions = async (
  context: ServerContext,
  member: Member,
  recordId: string,
  limit: number,
): Promise<Interaction[]> => {
  const query = getInteractionCollection(context, member.workspaceId)
    .where("recordIds", "array-contains", recordId)
    .where("startedAt", "<=", context.getTime())
    .orderBy("startedAt", "desc")
    // Twice the limit, since ignored items and colleagues' copies of one item are dropped later.
    .limit(2 * limit);
  const interactions = await readDocuments(
    canViewTeam(member)
      ? query.where("teamVisible", "==", true)
      : query.where("memberId", "==", member.id),
  );
  return interactions.filter(isLoggable);
};

type HistorySources = {
  interactions: Interaction[];
  activities: SalesforceActivity[];
  members: Member[];
};

const getEmailPreview = ({ email }: Interaction): string | null =>
  email?.text ? truncateText(email.text.replace(/\s+/g, " "), MAX_EMAIL_PREVIEW_LENGTH) : null;

const toInteractionEntry = (interaction: Interaction, members: Member[]): HistoryEntry => ({
  id: interaction.id,
  source: "ringnote",
  kind: interaction.kind,
  direction: interaction.kind === "meeting" ? null : interaction.direction,
  subject: interaction.subject,
  summary: interaction.summary ?? getEmailPreview(interaction),
  occurredAt: interaction.startedAt,
  durationSec: interaction.durationSec,
  ownerName: members.find(({ id }) => id === interaction.memberId)?.displayName ?? null,
  interactionId: interaction.id,
});

/** A Task has a date and no time. Its completion time is used when it is on that date. */
const getOccurredAt = ({ date, instant }: SalesforceActivity, timezone: string): number =>
  date && date < getLocalDate(instant, timezone) ? getStartOfDate(date, timezone) : instant;

const toActivityEntry = (activity: SalesforceActivity, timezone: string): HistoryEntry => ({
  id: activity.id,
  source: "salesforce",
  kind: activity.kind,
  direction: activity.direction,
  subject: activity.subject,
  summary: activity.description && truncateText(activity.description, MAX_SUMMARY_LENGTH),
  occurredAt: getOccurredAt(activity, timezone),
  durationSec: activity.durationSec,
  ownerName: activity.ownerName,
  interactionId: null,
});

/** Returns one entry for each activity, newest first. Of a shared one, the member's own copy wins. */
export const mergeHistory = (
  member: Member,
  { interactions, activities, members }: HistorySources,
): HistoryEntry[] => {
  const ownInteractions = interactions.filter(({ memberId }) => memberId === member.id);
  const loggedIds = new Set(interactions.map(({ crmActivityId }) => crmActivityId));
  return [
    ...uniqBy([...ownInteractions, ...interactions], getActivityKey).map((interaction) =>
      toInteractionEntry(interaction, members),
    ),
    ...activities
      .filter(({ id }) => !loggedIds.has(id))
      .map((activity) => toActivityEntry(activity, member.timezone)),
  ].sort((first, second) => second.occurredAt - first.occurredAt);
};
